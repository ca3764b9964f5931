"""Two API processes serve one member, and one of them is killed during a reply."""

from contextlib import suppress

import httpx
import pytest

from app.services.chat.leases import fail_interrupted_replies
from app.services.feedback import FEEDBACK_RATE_LIMIT
from fault_tests.support.injection import fast_forward
from fault_tests.support.sockets import open_socket, receive_event
from tests.chat.helpers import Chat, start_paused_reply


@pytest.fixture
def chat(member):
    """On the first API process."""
    return Chat(member.clients[0])


@pytest.fixture
def other_chat(member, chat):
    """The same conversation on the second API process."""
    return Chat(member.clients[1], chat.id)


@pytest.fixture
async def interrupted_message_id(context, deployment, fake_model, member, other_chat):
    paused_reply = await start_paused_reply(other_chat, fake_model)
    deployment.apis[1].kill()
    with suppress(httpx.TransportError):
        await paused_reply.request
    await fast_forward(context, fail_interrupted_replies, member)
    await member.wait_for_rows("messages", lambda message: message["status"] == "failed")
    return paused_reply.message_id


async def test_reply_of_a_killed_api_fails_and_keeps_its_text(chat, interrupted_message_id):
    reply = await chat.get_reply(interrupted_message_id)

    assert (reply["errorCode"], reply["content"]) == ("reply_interrupted", "First half")


async def test_retry_on_the_other_api_completes_an_interrupted_reply(chat, interrupted_message_id):
    reply = await chat.send_message("Hello", id=interrupted_message_id, attempt=2)

    assert (reply["status"], reply["attempt"]) == ("sent", 2)


async def test_stop_reaches_the_api_that_generates_the_reply(fake_model, chat, other_chat):
    paused_reply = await start_paused_reply(chat, fake_model)

    await other_chat.stop_reply(paused_reply.message_id)

    reply = (await paused_reply.request).json()["reply"]
    assert (reply["isStopped"], reply["content"]) == (True, "First half")


async def test_reply_streams_to_a_socket_on_the_other_api(deployment, member, chat):
    async with open_socket(deployment.apis[1], member) as socket:
        reply = await chat.send_message("Hello")

        event = await receive_event(socket, "reply_delta")

    assert event["messageId"] == reply["id"]


async def test_rate_limit_counts_the_requests_of_both_apis(member):
    limit = FEEDBACK_RATE_LIMIT.max_request_count
    body = {"type": "idea", "text": "Please add a widget."}

    # Each process sees only `limit` requests, which it would accept if it counted alone.
    responses = [await client.post("/feedback", json=body) for client in member.clients * limit]

    assert 429 in [response.status_code for response in responses]
