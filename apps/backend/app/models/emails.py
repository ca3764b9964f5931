from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type, build_feed_index


class MailFolder(StrEnum):
    INBOX = "inbox"
    SENT = "sentitems"


class Triage(StrEnum):
    NEEDS_ACTION = "needs_action"
    FYI = "fyi"
    PENDING = "pending"


class TriageSource(StrEnum):
    AI = "ai"
    USER = "user"
    RULE = "rule"


class Recipient(TypedDict):
    name: str
    address: str


class EmailItem(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "emails"
    __table_args__ = (
        build_feed_index(),
        Index(None, "user_id", "thread_id"),
        Index(None, "user_id", "received_at", "id"),
        Index("ix_emails_pending", "user_id", "received_at", postgresql_where=text("triage = 'pending'")),
        Index(
            "ix_emails_triage_retry", "triage_retry_at", postgresql_where=text("triage_retry_at IS NOT NULL")
        ),
    )
    resource = FeedResource.EMAILS

    id: str = Field(primary_key=True)
    thread_id: str
    folder: MailFolder = Field(sa_type=build_enum_type(MailFolder))
    internet_message_id: str | None = None
    references: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))

    from_address: str
    from_name: str
    to: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    cc: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    reply_to: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    subject: str
    preview: str
    unique_body_text: str
    received_at: datetime

    is_read: bool = False
    handled: bool = False
    snoozed_until: datetime | None = None
    follow_up_at: datetime | None = None

    # The headers named in TRIAGE_HEADER_NAMES, keyed by lower-case name.
    triage_headers: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    meeting_message_type: str | None = None
    triage: Triage = Field(default=Triage.PENDING, sa_type=build_enum_type(Triage))
    triage_source: TriageSource = Field(default=TriageSource.AI, sa_type=build_enum_type(TriageSource))
    triage_reason: str = ""
    triage_memory_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    due_at: datetime | None = None
    # When a triage job may take this message: the end of a running job's lease, or of the backoff after a failure.
    triage_retry_at: datetime | None = None
    triage_failure_count: int = 0


class EmailBody(UserOwnedRow, table=True):
    """Unsanitized HTML, kept apart so that list and feed queries never load it."""

    __tablename__ = "email_bodies"

    email_id: str = Field(primary_key=True)
    html: str


TRIAGE_HEADER_NAMES = frozenset(
    {
        "auto-submitted",
        "content-type",
        "list-id",
        "list-unsubscribe",
        "precedence",
        "x-autoreply",
        "x-failed-recipients",
        "x-ms-exchange-message-is-ndr",
    }
)
