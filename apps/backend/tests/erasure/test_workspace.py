"""Deleting a conversation, note or memory leaves its text in no table."""

from dev.fakes.model import ScriptedResponse
from tests.chat.helpers import Chat, create_memory, script_reply, start_paused_reply
from tests.notes.helpers import create_note, edit_note
from tests.triage.helpers import hold_triage_call, script_triage, sync_one_email


async def extract_memory(context, member, statement):
    context.settings.memory_idle_seconds = 0
    chat = Chat(member.client)
    await chat.send_message(statement)
    await member.jobs.run_pending()
    [memory] = (await member.client.get("/memories")).json()["items"]
    return chat, memory


async def test_search_finds_stored_text(client, word, find_tables):
    await Chat(client).send_message(word)
    await create_note(client, word)

    assert await find_tables() == ["conversations", "messages", "notes"]


async def test_deleted_conversation_is_erased(client, fake_model, word, find_tables):
    chat = Chat(client)
    script_reply(fake_model, f"About {word}")
    await chat.send_message(f"What is {word}?")

    await client.delete(f"/chats/{chat.id}")

    assert await find_tables() == []


async def test_conversation_deleted_during_a_reply_is_erased(client, fake_model, word, find_tables):
    chat = Chat(client)
    await chat.send_message(word)
    paused_reply = await start_paused_reply(chat, fake_model)

    await client.delete(f"/chats/{chat.id}")
    fake_model.resume_responses()
    await paused_reply.request

    assert await find_tables() == []


async def test_deleted_conversation_leaves_no_quotation_in_its_memory(
    context, member, fake_model, word, find_tables
):
    statement = f"I manage the {word} rollout"
    facts = [{"fact": "Manages a rollout", "quotation": statement, "replaces": None}]
    fake_model.queue_responses(ScriptedResponse(task="memory_extraction", content={"facts": facts}))
    chat, _ = await extract_memory(context, member, statement)

    await member.client.delete(f"/chats/{chat.id}")

    assert await find_tables() == []


async def test_deleted_note_is_erased_with_its_earlier_text(client, word, find_tables):
    note = await create_note(client, word, title=word)
    await edit_note(client, note, f"{word}, edited")

    await client.delete(f"/notes/{note['id']}")

    assert await find_tables() == []


async def test_deleted_memory_is_erased_with_its_quotation(context, member, word, find_tables):
    _, memory = await extract_memory(context, member, f"I manage the {word} rollout")

    await member.client.delete(f"/memories/{memory['id']}")

    # The user's own message stays until its conversation is deleted.
    assert await find_tables() == ["conversations", "messages"]


async def test_deleted_memory_is_erased_from_triage_reasons(member, fake_model, word, find_tables):
    memory = await create_memory(member.client, f"Manages the {word} budget")
    script_triage(fake_model, reason=f"You manage {word}.", memory_numbers=[1])
    await sync_one_email(member, subject="Budget", text="Can you approve the budget?")

    await member.client.delete(f"/memories/{memory['id']}")

    assert await find_tables() == []


async def test_memory_deleted_during_triage_is_not_stored_in_the_reason(
    member, fake_model, word, find_tables
):
    memory = await create_memory(member.client, f"Manages the {word} budget")
    member.mailbox.deliver_message(subject="Budget", text="Can you approve the budget?")

    async with hold_triage_call(member, fake_model, reason=f"You manage {word}.", memory_numbers=[1]):
        await member.client.delete(f"/memories/{memory['id']}")

    assert await find_tables() == []
