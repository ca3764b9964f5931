import pytest

from app.services.chat.titles import build_title
from tests.chat.helpers import create_note, list_feed_rows


@pytest.mark.parametrize(
    ("first_message", "expected_title"),
    [
        ("  Plan   my day\nI have three meetings", "Plan my day"),
        ("word " * 20, "word " * 11 + "word…"),
        ("x" * 100, "x" * 59 + "…"),
    ],
)
def test_title_is_shortened_first_line(first_message, expected_title):
    assert build_title(first_message) == expected_title


async def test_renamed_title_survives_later_messages(chat, client):
    await chat.send_message("Hello")
    await client.patch(f"/chats/{chat.id}", json={"title": " Lisbon status "})

    response = await chat.post_message("Hello again")

    assert response.json()["title"] == "Lisbon status"


async def test_title_over_limit_is_refused(chat, client):
    await chat.send_message("Hello")

    assert (await client.patch(f"/chats/{chat.id}", json={"title": "x" * 121})).status_code == 422


async def test_deletion_erases_messages(chat, client):
    await chat.send_message("Hello")

    await client.delete(f"/chats/{chat.id}")

    assert await list_feed_rows(client, "messages") == []


async def test_deletion_keeps_linked_note_without_link(chat, client):
    await chat.send_message("Hello")
    await create_note(client, "Plan", "Phase one", conversationId=chat.id)

    await client.delete(f"/chats/{chat.id}")

    assert [note["conversationId"] for note in await list_feed_rows(client, "notes")] == [None]


async def test_replayed_deletion_succeeds(chat, client):
    await chat.send_message("Hello")
    await client.delete(f"/chats/{chat.id}")

    assert (await client.delete(f"/chats/{chat.id}")).status_code == 204


async def test_replayed_message_does_not_restore_deleted_conversation(chat, client):
    reply = await chat.send_message("Hello")
    await client.delete(f"/chats/{chat.id}")

    await chat.post_message("Hello", id=reply["replyToId"])

    assert await list_feed_rows(client, "conversations") == []


async def test_new_message_in_deleted_conversation_is_kept(chat, client):
    await chat.send_message("Hello")
    await client.delete(f"/chats/{chat.id}")

    await chat.send_message("Written offline on another device")

    titles = [row["title"] for row in await list_feed_rows(client, "conversations")]
    assert titles == ["Written offline on another device"]


async def test_replayed_message_does_not_return_to_a_restarted_conversation(chat, client):
    reply = await chat.send_message("Erased text")
    await client.delete(f"/chats/{chat.id}")
    await chat.send_message("Written offline on another device")

    await chat.post_message("Erased text", id=reply["replyToId"])

    assert "Erased text" not in [row["content"] for row in await list_feed_rows(client, "messages")]
