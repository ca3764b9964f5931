"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.models.rate_limits import RateLimitWindow


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: UUID | str) -> None:
    """Count one request by subject (a user id or a client address). Call it outside any transaction."""
    timestamp = get_utc_now().timestamp()
    window_seconds = limit.window.total_seconds()
    end_timestamp = (timestamp // window_seconds + 1) * window_seconds
    async with context.database.open_session() as session:
        result = await session.exec(
            insert(RateLimitWindow)
            .values(
                key=f"{limit.name}:{subject}",
                ends_at=datetime.fromtimestamp(end_timestamp, UTC),
                request_count=1,
            )
            .on_conflict_do_update(
                index_elements=["key", "ends_at"],
                set_={"request_count": col(RateLimitWindow.request_count) + 1},
            )
            .returning(col(RateLimitWindow.request_count))
        )
    if result.scalar_one() > limit.max_request_count:
        raise RateLimitedError(
            f"The {limit.name} limit is {limit.max_request_count} requests in {window_seconds:.0f} seconds.",
            retry_after_seconds=math.ceil(end_timestamp - timestamp),
        )


async def prune_rate_limit_windows(context: AppContext) -> None:
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            delete(RateLimitWindow).where(col(RateLimitWindow.ends_at) < get_utc_now())
        )
