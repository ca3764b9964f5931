import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from fault_tests.support.polling import TIMEOUT_SECONDS


@asynccontextmanager
async def open_socket(api, member):
    async with connect(f"{api.url.replace('http', 'ws', 1)}/ws", proxy=None) as socket:
        await socket.send(json.dumps({"token": member.token}))
        await receive_event(socket, "ready")
        yield socket


async def receive_event(socket, event_type):
    """Skips events of other types."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            event = json.loads(await socket.recv())
            if event["type"] == event_type:
                return event
