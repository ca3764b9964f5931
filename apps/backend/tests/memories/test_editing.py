import pytest

from app.models.memories import Memory
from tests.chat.helpers import create_id, create_memory, list_facts


async def test_created_memory_is_listed_without_outer_whitespace(client):
    await create_memory(client, "  Prefers short answers\n")

    assert await list_facts(client) == ["Prefers short answers"]


@pytest.mark.parametrize("fact", [" ", "x" * 301], ids=["blank", "over"])
async def test_fact_of_invalid_length_is_refused(client, fact):
    assert (await client.post("/memories", json={"id": create_id(), "fact": fact})).status_code == 422


async def test_replayed_creation_keeps_later_edit(client):
    memory = await create_memory(client, "Works in Porto")
    await client.patch(f"/memories/{memory['id']}", json={"fact": "Works in Lisbon"})

    await client.post("/memories", json={"id": memory["id"], "fact": "Works in Porto"})

    assert await list_facts(client) == ["Works in Lisbon"]


async def test_replayed_creation_does_not_restore_deleted_memory(client):
    memory = await create_memory(client, "Works in Porto")
    await client.delete(f"/memories/{memory['id']}")

    await client.post("/memories", json={"id": memory["id"], "fact": "Works in Porto"})

    assert await list_facts(client) == []


async def test_deleted_fact_can_be_added_by_hand(client):
    memory = await create_memory(client, "Works in Porto")
    await client.delete(f"/memories/{memory['id']}")

    await create_memory(client, "Works in Porto")

    assert await list_facts(client) == ["Works in Porto"]


async def test_duplicate_text_leaves_one_memory(client):
    await create_memory(client, "Works with Tomás")

    await create_memory(client, "works  with tomas.")

    assert await list_facts(client) == ["works  with tomas."]


async def test_facts_that_differ_in_symbols_are_distinct(client):
    await create_memory(client, "Writes C#")

    await create_memory(client, "Writes C++")

    assert len(await list_facts(client)) == 2


async def test_oldest_memory_is_dropped_over_cap(client, context, member):
    await create_memory(client, "Oldest")
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        for index in range(499):
            transaction.save_row(Memory(user_id=member.user_id, fact=f"Fact {index}"))

    await create_memory(client, "Newest")

    assert set(await list_facts(client)) == {"Newest", *(f"Fact {index}" for index in range(499))}


async def test_another_users_memory_is_not_found(client, create_member):
    memory = await create_memory((await create_member()).client, "Works in Porto")

    assert (await client.delete(f"/memories/{memory['id']}")).status_code == 404
