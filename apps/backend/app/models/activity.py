from datetime import date, datetime
from enum import StrEnum

from sqlmodel import Field, Index

from app.clock import get_utc_now
from app.models.base import UserOwnedRow, build_enum_type


class ActivityType(StrEnum):
    CHAT_REPLY = "chat_reply"
    EMAIL_TRIAGED = "email_triaged"
    AI_DRAFT_SENT = "ai_draft_sent"
    NOTE_CREATED = "note_created"


class ActivityEvent(UserOwnedRow, table=True):
    __tablename__ = "activity_events"
    __table_args__ = (Index(None, "user_id", "type", "at"),)

    type: ActivityType = Field(primary_key=True, sa_type=build_enum_type(ActivityType))
    # The id of the reply, email, draft or note, which makes recording idempotent.
    id: str = Field(primary_key=True)
    at: datetime = Field(default_factory=get_utc_now)


class ActivityTotal(UserOwnedRow, table=True):
    """The number of a user's events of one type, so that analytics read only this week's events."""

    __tablename__ = "activity_totals"

    type: ActivityType = Field(primary_key=True, sa_type=build_enum_type(ActivityType))
    event_count: int


class DailyUsage(UserOwnedRow, table=True):
    """Counts that outlive the conversations they describe."""

    __tablename__ = "daily_usage"

    local_date: date = Field(primary_key=True)
    conversation_count: int = 0
    user_message_count: int = 0
    assistant_message_count: int = 0
