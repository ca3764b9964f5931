"""The app's one WebSocket, which forwards its user's events."""

import asyncio
from collections import Counter
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError

from app.context import AppContext
from app.database.events import ACCESS_CHANGED, Event
from app.errors import AppError
from app.routes.dependencies import Context
from app.schemas.base import RequestModel
from app.services.sessions import InvalidTokenError, authenticate_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_USER = 10
FORWARDED_EVENT_TYPES = ("changes_available", "reply_delta")
# An application close code is this offset plus the HTTP status, such as 4401.
CLOSE_CODE_OFFSET = 4000

router = APIRouter()
socket_counts: Counter[UUID] = Counter()


class TooManySocketsError(AppError):
    status_code = 429
    code = "too_many_sockets"
    message = f"The limit is {MAX_SOCKETS_PER_USER} sockets per user."


class AuthenticationFrame(RequestModel):
    token: str


@router.websocket("/ws")
async def stream_updates(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        with suppress(WebSocketDisconnect):
            await _serve_socket(websocket, context, await _receive_token(websocket))
    except AppError as error:
        raise WebSocketException(CLOSE_CODE_OFFSET + error.status_code, error.code) from error


async def _receive_token(websocket: WebSocket) -> str:
    """The token travels in the first frame, because proxies log URLs."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationFrame.model_validate_json(frame.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


async def _serve_socket(websocket: WebSocket, context: AppContext, token: str) -> None:
    user_id = (await authenticate_token(context, token)).user.id
    if socket_counts[user_id] >= MAX_SOCKETS_PER_USER:
        raise TooManySocketsError
    socket_counts[user_id] += 1
    with context.events.subscribe_to_user(user_id) as events:
        tasks = [
            asyncio.create_task(_forward_events(websocket, context, token, events)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            socket_counts[user_id] -= 1
            for task in tasks:
                task.cancel()


async def _forward_events(
    websocket: WebSocket, context: AppContext, token: str, events: asyncio.Queue[Event]
) -> None:
    # Access that ended between the first check and the subscription has no event.
    await authenticate_token(context, token)
    await websocket.send_json({"type": "ready"})
    while True:
        event = await events.get()
        if event == ACCESS_CHANGED:
            await authenticate_token(context, token)
        elif event["type"] in FORWARDED_EVENT_TYPES:
            await websocket.send_json(event)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
