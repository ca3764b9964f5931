from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlmodel import select

from app.clock import get_utc_now
from app.models.notes import MAX_BODY_HTML_LENGTH, MAX_TITLE_LENGTH, NoteSaveReceipt
from app.services.notes.saving import prune_save_receipts
from tests.notes.helpers import create_conversation, create_note, edit_note, list_bodies, list_notes, put_note


async def test_save_from_the_current_version_replaces_the_text(client):
    note = await create_note(client)

    await edit_note(client, note, "Second draft")

    assert await list_bodies(client) == ["<p>Second draft</p>"]


async def test_saved_note_is_in_the_change_feed(client):
    note = await create_note(client)

    response = await client.get("/changes")

    assert [row["id"] for row in response.json()["notes"]] == [note["id"]]


async def test_save_removes_scripts_and_images(client):
    note = await create_note(client, '<b>Hi</b><script>steal()</script><img src="x" onerror="steal()">')

    assert note["bodyHtml"] == "<p><b>Hi</b></p>"


async def test_save_puts_the_title_on_one_line(client):
    note = await create_note(client, title="  Rollout\n plan ")

    assert note["title"] == "Rollout plan"


async def test_title_limit_counts_an_emoji_once(client):
    response = await put_note(client, uuid4(), "Text", title="🙂" * MAX_TITLE_LENGTH)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "limit"), [("title", MAX_TITLE_LENGTH), ("bodyHtml", MAX_BODY_HTML_LENGTH)]
)
async def test_field_over_its_limit_is_refused(client, field, limit):
    response = await put_note(client, uuid4(), "Text", **{field: "a" * (limit + 1)})

    assert response.status_code == 422


async def test_only_the_creation_counts_as_time_saved(client):
    note_id = uuid4()
    await put_note(client, note_id, "First draft")
    note = (await put_note(client, note_id, "First draft")).json()
    await edit_note(client, note, "Second draft")
    await edit_note(client, note, "Conflicting draft")

    response = await client.get("/analytics")

    assert response.json()["minutesSavedAllTime"] == 1


async def test_same_id_from_another_member_is_a_separate_note(client, create_member):
    note = await create_note(client, "Mine")
    colleague = await create_member(is_connected=False)

    await edit_note(colleague.client, note, "Theirs")

    assert await list_bodies(client) == ["<p>Mine</p>"]


async def test_save_without_a_conversation_id_keeps_the_link(client):
    conversation_id = await create_conversation(client)
    note = await create_note(client, conversationId=conversation_id)

    edited_note = await edit_note(client, note, "Second draft")

    assert edited_note["conversationId"] == conversation_id


async def test_save_does_not_link_a_deleted_conversation(client):
    conversation_id = await create_conversation(client)
    await client.delete(f"/chats/{conversation_id}")

    note = await create_note(client, conversationId=conversation_id)

    assert note["conversationId"] is None


async def test_deleting_the_conversation_does_not_make_a_save_stale(client):
    conversation_id = await create_conversation(client)
    note = await create_note(client, conversationId=conversation_id)
    await client.delete(f"/chats/{conversation_id}")

    await edit_note(client, note, "Second draft", conversationId=conversation_id)

    assert [row["id"] for row in await list_notes(client)] == [note["id"]]


async def test_old_receipts_are_pruned(client, context):
    await create_note(client)

    with time_machine.travel(get_utc_now() + timedelta(days=61)):
        await prune_save_receipts(context)

    async with context.database.open_session() as session:
        assert (await session.exec(select(NoteSaveReceipt))).all() == []
