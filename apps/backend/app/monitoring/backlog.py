"""Measures how far the workers are behind. Synchronous, because scrapes run in a thread."""

import json
import time

from redis import Redis
from sqlalchemy import NullPool, create_engine
from sqlmodel import func, select

from app.clock import get_utc_now
from app.database.engine import build_engine_url
from app.jobs import JobQueueName
from app.models.mail_connections import MailConnection, MailConnectionStatus

ENQUEUE_TIME_HEADER = "enqueued_at"
TIMEOUT_SECONDS = 5


def measure_queue_ages(broker_url: str) -> dict[str, float]:
    with Redis.from_url(broker_url, socket_timeout=TIMEOUT_SECONDS) as redis:
        # Celery pushes on the left of each queue's list, so the oldest message is last.
        oldest_messages = {queue.value: redis.lindex(queue.value, -1) for queue in JobQueueName}
    return {
        queue_name: time.time() - json.loads(message)["headers"][ENQUEUE_TIME_HEADER] if message else 0
        for queue_name, message in oldest_messages.items()
    }


def measure_sync_lag(database_url: str) -> float:
    query = select(func.min(func.coalesce(MailConnection.last_sync_at, MailConnection.connected_at))).where(
        MailConnection.status == MailConnectionStatus.CONNECTED
    )
    engine = create_engine(
        build_engine_url(database_url), poolclass=NullPool, connect_args={"connect_timeout": TIMEOUT_SECONDS}
    )
    with engine.connect() as connection:
        oldest_sync_at = connection.scalar(query)
    return (get_utc_now() - oldest_sync_at).total_seconds() if oldest_sync_at else 0
