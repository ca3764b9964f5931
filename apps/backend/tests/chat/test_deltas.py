import asyncio
import json
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from websockets.asyncio.client import connect

from app.models.conversations import Message, ReplyActivity
from app.services.chat.deltas import build_delta_events
from tests.chat.helpers import script_reply, script_tool_call, start_paused_reply

REPLY = Message(
    user_id=uuid4(),
    id=uuid4(),
    conversation_id=uuid4(),
    reply_to_id=uuid4(),
    role="assistant",
    content="",
    status="sending",
)


def apply_deltas(content: str, deltas) -> str:
    """Mirrors the app, whose strings are UTF-16."""
    encoded = content.encode("utf-16-le")
    for delta in deltas:
        assert 2 * delta["offset"] <= len(encoded), "offset leaves a gap"
        encoded = encoded[: 2 * delta["offset"]] + delta["text"].encode("utf-16-le")
    return encoded.decode("utf-16-le")


@pytest.fixture
async def socket(api_url, context, member):
    await context.events.is_listening.wait()
    async with connect(f"{api_url.replace('http', 'ws')}/ws", proxy=None) as socket:
        await socket.send(json.dumps({"token": member.token}))
        await socket.recv()
        yield socket


async def receive_deltas(socket, final_text: str) -> list[dict]:
    deltas = []
    async with asyncio.timeout(20):
        while apply_deltas("", deltas) != final_text:
            event = json.loads(await socket.recv())
            if event["type"] == "reply_delta":
                deltas.append(event)
    return deltas


@given(st.text(), st.text(), st.booleans())
def test_deltas_turn_published_text_into_new_text(published_text, other_text, is_appended):
    text = published_text + other_text if is_appended else other_text

    deltas = build_delta_events(REPLY, published_text, text, [])

    assert apply_deltas(published_text, deltas) == text


@pytest.mark.parametrize("character", ["😀", "\x01", '"'])
def test_delta_stays_under_4000_bytes(character):
    deltas = build_delta_events(REPLY, "", character * 5000, list(ReplyActivity))

    assert max(len(json.dumps(delta, ensure_ascii=False).encode()) for delta in deltas) < 3900


async def test_socket_receives_text_before_reply_ends(chat, fake_model, socket):
    paused = await start_paused_reply(chat, fake_model)

    deltas = await receive_deltas(socket, "First half")

    assert {(delta["replyToId"], delta["attempt"]) for delta in deltas} == {(paused.message_id, 1)}
    fake_model.resume_responses()
    await paused.request


async def test_socket_receives_repeated_text_beyond_notify_limit(chat, fake_model, socket):
    text = "😀" * 6000
    script_reply(fake_model, text)

    await chat.send_message("Hello")

    assert apply_deltas("", await receive_deltas(socket, text)) == text


async def test_socket_receives_tool_activity(chat, fake_model, socket):
    script_tool_call(fake_model, "search_notes", {"query": "survey"})
    script_reply(fake_model, "Nothing found.")

    await chat.send_message("Hello")

    assert (await receive_deltas(socket, "Nothing found."))[-1]["activities"] == ["search_notes"]
