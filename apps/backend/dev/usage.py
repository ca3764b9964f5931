"""Backdated activity, for the seed and for flows that check analytics."""

from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import NonNegativeInt

from app.context import AppContext
from app.models.activity import ActivityEvent, ActivityType
from app.models.users import User
from app.services.activity import increment_daily_usage
from dev.fakes.schema import CamelCaseModel


class UsageDay(CamelCaseModel):
    days_ago: NonNegativeInt
    conversation_count: NonNegativeInt = 0
    user_message_count: NonNegativeInt = 0
    """Each message also counts one reply."""
    triaged_email_count: NonNegativeInt = 0
    ai_draft_count: NonNegativeInt = 0
    note_count: NonNegativeInt = 0


async def record_usage(context: AppContext, user: User, days: list[UsageDay]) -> None:
    now = datetime.now(ZoneInfo(user.timezone))
    async with context.database.write_for_user(user.id) as transaction:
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
            transaction.session.add_all(
                ActivityEvent(user_id=user.id, type=activity_type, id=str(uuid4()), at=local_time)
                for activity_type, event_count in event_counts.items()
                for _ in range(event_count)
            )
