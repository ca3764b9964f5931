"""Per-user events that reach every API process through LISTEN/NOTIFY. Losing one loses no data."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from pydantic import JsonValue
from sqlalchemy import ColumnElement, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

Event = Mapping[str, JsonValue]

CHANNEL = "clearday_events"
CHANGES_AVAILABLE: Event = {"type": "changes_available"}
ACCESS_CHANGED: Event = {"type": "access_changed"}
MAX_QUEUED_EVENTS = 1_000
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


def build_notification(user_id: UUID, event: Event) -> ColumnElement[None]:
    payload = json.dumps({"userId": str(user_id), "event": event}, ensure_ascii=False)
    return func.pg_notify(CHANNEL, payload)


async def publish_event(session: AsyncSession, user_id: UUID, event: Event) -> None:
    """Deliver the event on commit, or at once outside a transaction. PostgreSQL refuses 8,000 bytes."""
    await session.exec(select(build_notification(user_id, event)))


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user_id: defaultdict[UUID, set[asyncio.Queue[Event]]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue(MAX_QUEUED_EVENTS)
        self._queues_by_user_id[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_user_id[user_id].discard(queue)
            if not self._queues_by_user_id[user_id]:
                del self._queues_by_user_id[user_id]

    async def forward_notifications(self) -> None:
        """Run until cancelled, reconnecting when PostgreSQL restarts."""
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError as error:
                logger.warning("event_listener_disconnected", exc_info=error)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(self._database_url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            # Either event may have been missed while the connection was down.
            for user_id in self._queues_by_user_id:
                self._deliver_event(user_id, ACCESS_CHANGED)
                self._deliver_event(user_id, CHANGES_AVAILABLE)
            async for notification in connection.notifies():
                payload = json.loads(notification.payload)
                self._deliver_event(UUID(payload["userId"]), payload["event"])

    def _deliver_event(self, user_id: UUID, event: Event) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event)
