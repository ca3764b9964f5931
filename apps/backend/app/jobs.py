"""Background jobs, independent of the broker that carries them."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

# A job is an idempotent async function of the AppContext and ids.
JobFunction = Callable[..., Awaitable[object]]
JobArgument = UUID | str | int


class JobQueueName(StrEnum):
    DEFAULT = "default"
    BACKFILL = "backfill"


@dataclass(frozen=True)
class JobDefinition:
    function: JobFunction
    queue: JobQueueName = JobQueueName.DEFAULT
    interval: timedelta | None = None


@dataclass(frozen=True)
class JobRequest:
    function: JobFunction
    arguments: tuple[JobArgument, ...] = ()
    delay_seconds: float = 0


class JobQueue(Protocol):
    async def enqueue_job(self, request: JobRequest) -> None:
        """Never raises: PostgreSQL holds the job's state, and a periodic job re-enqueues overdue rows."""
