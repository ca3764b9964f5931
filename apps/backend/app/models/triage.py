from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type, build_feed_index
from app.models.emails import Triage


class SenderRule(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "sender_rules"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.SENDER_RULES

    # The sender's lower-case address, so that two devices cannot create two rules for one sender.
    id: str = Field(primary_key=True)
    sender_name: str
    triage: Triage = Field(sa_type=build_enum_type(Triage))
    updated_at: datetime = Field(default_factory=get_utc_now)


class ThreadSummary(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "thread_summaries"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.THREAD_SUMMARIES

    # The thread's id.
    id: str = Field(primary_key=True)
    summary: str
    # The summary is current while the thread's newest message and message count are unchanged.
    last_email_id: str
    message_count: int


class TriageLease(UserOwnedRow, table=True):
    """Held by the one job that is classifying this user's mail."""

    __tablename__ = "triage_leases"

    holder_id: UUID
    expires_at: datetime
