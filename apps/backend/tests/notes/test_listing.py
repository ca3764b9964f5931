import json
from base64 import urlsafe_b64encode
from uuid import uuid4

from app.services.notes import listing
from tests.notes.helpers import create_conversation, create_note, edit_note, list_bodies, list_notes


async def test_most_recently_edited_note_is_first(client):
    older_note = await create_note(client, "A")
    await create_note(client, "B")

    await edit_note(client, older_note, "A again")

    assert await list_bodies(client) == ["<p>A again</p>", "<p>B</p>"]


async def test_cursor_continues_after_the_page(client, monkeypatch):
    monkeypatch.setattr(listing, "PAGE_SIZE", 2)
    notes = [await create_note(client) for _ in range(3)]
    first_page = (await client.get("/notes")).json()

    second_page = await list_notes(client, cursor=first_page["nextCursor"])

    assert [note["id"] for note in second_page] == [notes[0]["id"]]


async def test_conversation_filter_omits_other_notes(client):
    conversation_id = await create_conversation(client)
    linked_note = await create_note(client, conversationId=conversation_id)
    await create_note(client)

    notes = await list_notes(client, conversationId=conversation_id)

    assert [note["id"] for note in notes] == [linked_note["id"]]


async def test_cursor_without_a_time_zone_is_refused(client):
    cursor = json.dumps({"updated_at": "2027-01-11T09:00:00", "id": str(uuid4())})

    response = await client.get("/notes", params={"cursor": urlsafe_b64encode(cursor.encode()).decode()})

    assert response.status_code == 422
