"""Records the activity from which analytics are computed."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.clock import get_utc_now
from app.database.transactions import UserTransaction
from app.models.activity import ActivityEvent, ActivityTotal, ActivityType, DailyUsage


async def record_activity(
    transaction: UserTransaction,
    activity_type: ActivityType,
    *source_ids: UUID | str,
    at: datetime | None = None,
) -> None:
    """Record one event per source id; an id that was recorded before is ignored."""
    if not source_ids:
        return
    key = {"user_id": transaction.user_id, "type": activity_type}
    inserted_ids = await transaction.session.exec(
        insert(ActivityEvent).on_conflict_do_nothing().returning(col(ActivityEvent.id)),
        params=[{**key, "id": str(source_id), "at": at or get_utc_now()} for source_id in source_ids],
    )
    event_count = len(inserted_ids.all())
    await transaction.session.exec(
        insert(ActivityTotal)
        .values(**key, event_count=event_count)
        .on_conflict_do_update(
            index_elements=list(key), set_={"event_count": col(ActivityTotal.event_count) + event_count}
        )
    )


async def increment_daily_usage(
    transaction: UserTransaction,
    local_date: date,
    *,
    conversation_count: int = 0,
    user_message_count: int = 0,
    assistant_message_count: int = 0,
) -> None:
    increments = {
        "conversation_count": conversation_count,
        "user_message_count": user_message_count,
        "assistant_message_count": assistant_message_count,
    }
    statement = insert(DailyUsage).values(user_id=transaction.user_id, local_date=local_date, **increments)
    await transaction.session.exec(
        statement.on_conflict_do_update(
            index_elements=["user_id", "local_date"],
            set_={name: statement.table.c[name] + increment for name, increment in increments.items()},
        )
    )
