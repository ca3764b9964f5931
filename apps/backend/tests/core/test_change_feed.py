import asyncio
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlmodel import col, update

from app.clock import get_utc_now
from app.models.changes import ChangeCounter
from app.models.memories import Memory
from app.services.changes import DELETION_RETENTION, PAGE_SIZE, prune_deletions


async def save_memories(context, member, count=1):
    memories = [Memory(user_id=member.user_id, fact=f"Fact {uuid4()}") for _ in range(count)]
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        for memory in memories:
            transaction.save_row(memory)
    return memories


async def delete_memory(context, memory):
    async with context.database.begin_user_transaction(memory.user_id) as transaction:
        await transaction.delete_row(memory)


async def prune_after_retention(context):
    with time_machine.travel(get_utc_now() + DELETION_RETENTION + timedelta(days=1)):
        await prune_deletions(context)


async def get_page(member, cursor=""):
    return (await member.client.get("/changes", params={"cursor": cursor})).raise_for_status().json()


async def test_feed_returns_only_rows_changed_after_the_cursor(context, member):
    await save_memories(context, member)
    cursor = (await get_page(member))["nextCursor"]
    [memory] = await save_memories(context, member)

    page = await get_page(member, cursor)

    assert [row["id"] for row in page["memories"]] == [str(memory.id)]


async def test_transaction_larger_than_a_page_is_delivered_once(context, member):
    memories = await save_memories(context, member, PAGE_SIZE + 5)

    first_page = await get_page(member)
    second_page = await get_page(member, first_page["nextCursor"])

    delivered_ids = [row["id"] for row in first_page["memories"] + second_page["memories"]]
    assert sorted(delivered_ids) == sorted(str(memory.id) for memory in memories)


async def test_feed_reports_a_deletion(context, member):
    [memory] = await save_memories(context, member)
    cursor = (await get_page(member))["nextCursor"]
    await delete_memory(context, memory)

    page = await get_page(member, cursor)

    assert [(row["resource"], row["id"]) for row in page["deletions"]] == [("memories", str(memory.id))]


async def test_slow_transaction_is_not_skipped_by_a_later_one(context, member):
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        transaction.save_row(Memory(user_id=member.user_id, fact="Slow"))
        later_write = asyncio.create_task(save_memories(context, member))
        cursor = (await get_page(member))["nextCursor"]
    await later_write

    page = await get_page(member, cursor)

    assert len(page["memories"]) == 2


async def test_cursor_older_than_retained_deletions_is_gone(context, member):
    [memory] = await save_memories(context, member)
    cursor = (await get_page(member))["nextCursor"]
    await delete_memory(context, memory)
    await prune_after_retention(context)

    response = await member.client.get("/changes", params={"cursor": cursor})

    assert response.status_code == 410


async def test_new_device_pages_past_pruned_deletions(context, member):
    memories = await save_memories(context, member, PAGE_SIZE + 5)
    await delete_memory(context, memories[0])
    await prune_after_retention(context)
    cursor = (await get_page(member))["nextCursor"]

    response = await member.client.get("/changes", params={"cursor": cursor})

    assert response.status_code == 200


async def test_cursor_issued_before_a_restore_from_backup_is_gone(context, member):
    cursor = (await get_page(member))["nextCursor"]
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(update(ChangeCounter).values(version=col(ChangeCounter.version) - 1))

    response = await member.client.get("/changes", params={"cursor": cursor})

    assert response.status_code == 410


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/changes", params={"cursor": "not a cursor é"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
