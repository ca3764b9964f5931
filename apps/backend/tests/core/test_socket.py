import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from app.database.events import publish_event
from app.sockets.updates import MAX_SOCKETS_PER_USER


@pytest.fixture
async def open_socket(api_url):
    async def open_socket(token):
        socket = await sockets.enter_async_context(connect(f"{api_url.replace('http', 'ws')}/ws", proxy=None))
        await socket.send(json.dumps({"token": token}))
        return socket

    async with AsyncExitStack() as sockets:
        yield open_socket


@pytest.fixture
async def socket(member, open_socket):
    socket = await open_socket(member.token)
    await socket.recv()
    return socket


async def wait_for_close_code(socket):
    await socket.wait_closed()
    return socket.close_code


async def test_write_announces_changes(client, socket):
    await client.patch("/me", json={"timezone": "Europe/Lisbon"})

    assert json.loads(await socket.recv()) == {"type": "changes_available"}


async def test_another_users_event_is_not_forwarded(context, member, create_member, socket):
    other_member = await create_member()

    async with context.database.open_session() as session:
        await publish_event(session, other_member.user_id, {"type": "reply_delta", "text": "theirs"})
        await publish_event(session, member.user_id, {"type": "reply_delta", "text": "mine"})

    events = (json.loads(frame) async for frame in socket)
    assert await anext(event["text"] async for event in events if "text" in event) == "mine"


async def test_invalid_token_closes_the_socket(open_socket):
    assert await wait_for_close_code(await open_socket("invalid")) == 4401


async def test_sign_out_closes_the_socket(client, socket):
    await client.post("/auth/sign-out")

    assert await wait_for_close_code(socket) == 4401


async def test_socket_past_the_limit_is_refused(member, open_socket):
    for _ in range(MAX_SOCKETS_PER_USER):
        await (await open_socket(member.token)).recv()

    assert await wait_for_close_code(await open_socket(member.token)) == 4429


async def test_binary_first_frame_closes_the_socket(api_url):
    async with connect(f"{api_url.replace('http', 'ws')}/ws", proxy=None) as socket:
        await socket.send(b"token")

        assert await wait_for_close_code(socket) == 4401
