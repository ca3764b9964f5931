"""Backdated activity, for the seed and for flows that check analytics."""

from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import NonNegativeInt

from app.database.transactions import UserTransaction
from app.models.activity import ActivityType
from app.services.activity import increment_daily_usage, record_activity
from dev.fakes.schema import CamelCaseModel


class UsageDay(CamelCaseModel):
    days_ago: NonNegativeInt
    conversation_count: NonNegativeInt = 0
    user_message_count: NonNegativeInt = 0
    """Each message also counts one reply."""
    triaged_email_count: NonNegativeInt = 0
    ai_draft_count: NonNegativeInt = 0
    note_count: NonNegativeInt = 0


async def record_usage(transaction: UserTransaction, timezone: str, days: list[UsageDay]) -> None:
    now = datetime.now(ZoneInfo(timezone))
    for day in days:
        local_time = now - timedelta(days=day.days_ago)
        await increment_daily_usage(
            transaction,
            local_time.date(),
            conversation_count=day.conversation_count,
            user_message_count=day.user_message_count,
            assistant_message_count=day.user_message_count,
        )
        event_counts = {
            ActivityType.CHAT_REPLY: day.user_message_count,
            ActivityType.EMAIL_TRIAGED: day.triaged_email_count,
            ActivityType.AI_DRAFT_SENT: day.ai_draft_count,
            ActivityType.NOTE_CREATED: day.note_count,
        }
        for activity_type, event_count in event_counts.items():
            source_ids = [uuid4() for _ in range(event_count)]
            await record_activity(transaction, activity_type, *source_ids, at=local_time)
