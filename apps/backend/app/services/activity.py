"""Records the activity from which analytics are computed."""

from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from app.database.transactions import UserTransaction
from app.models.activity import ActivityEvent, ActivityType, DailyUsage


async def record_activity(
    transaction: UserTransaction, activity_type: ActivityType, *source_ids: UUID | str
) -> None:
    """Record one event per source id; an id that was recorded before is ignored."""
    events = [
        {"user_id": transaction.user_id, "type": activity_type, "id": str(source_id)}
        for source_id in source_ids
    ]
    if events:
        await transaction.session.exec(insert(ActivityEvent).on_conflict_do_nothing(), params=events)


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
