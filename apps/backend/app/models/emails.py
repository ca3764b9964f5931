from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKeyConstraint, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlmodel import Field
from typing_extensions import TypedDict

from app.clock import get_utc_now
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


class EmailAttachment(TypedDict):
    id: str
    name: str
    content_type: str
    size: int


class EmailItem(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "emails"
    __table_args__ = (
        build_feed_index(),
        Index(None, "user_id", "thread_id"),
        Index(None, "user_id", "internet_message_id"),
        Index(None, "user_id", "received_at", "id"),
        Index(None, "user_id", "triage", "handled", "received_at", "id"),
        Index("ix_emails_read_pending", "user_id", postgresql_where=text("is_read_pending")),
        Index(None, "user_id", "follow_up_at", postgresql_where=text("follow_up_at IS NOT NULL")),
        Index(None, "user_id", "snoozed_until", postgresql_where=text("snoozed_until IS NOT NULL")),
        Index(
            "ix_emails_with_memories", "user_id", postgresql_where=text("cardinality(triage_memory_ids) > 0")
        ),
        Index("ix_emails_sender", "user_id", text("lower(from_address)")),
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
    # Outlook's position in the thread: a reply's index starts with the index of its parent.
    conversation_index: bytes = b""
    # The last full enumeration of the folder that listed this message.
    enumeration_id: UUID | None = None

    from_address: str
    from_name: str
    to: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    cc: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    bcc: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    reply_to: list[Recipient] = Field(default_factory=list, sa_type=JSONB)
    subject: str
    preview: str
    unique_body_text: str
    received_at: datetime
    attachments: list[EmailAttachment] = Field(default_factory=list, sa_type=JSONB)
    # Graph did not list the attachments during sync, so they are listed when the message is opened.
    has_unlisted_attachments: bool = False

    is_read: bool = False
    # is_read was changed here and has not reached Graph, so sync must not overwrite it.
    is_read_pending: bool = False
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
    # When triage may try again after a failure.
    triage_retry_at: datetime | None = None
    triage_failure_count: int = 0


def build_email_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["user_id", "email_id"], ["emails.user_id", "emails.id"], ondelete="CASCADE")


class EmailBody(UserOwnedRow, table=True):
    """Unsanitized HTML, kept apart so that list and feed queries never load it."""

    __tablename__ = "email_bodies"
    __table_args__ = (build_email_foreign_key(),)

    email_id: str = Field(primary_key=True)
    html: str


class EmailSearchEntry(UserOwnedRow, table=True):
    """Kept apart so that triage and read changes do not rewrite the full-text index."""

    __tablename__ = "email_search_entries"
    __table_args__ = (
        build_email_foreign_key(),
        Index(None, "user_id", "received_at", "email_id"),
        Index(None, "vector", postgresql_using="gin"),
    )

    email_id: str = Field(primary_key=True)
    received_at: datetime
    vector: str = Field(sa_type=TSVECTOR)


class RemovedEmail(UserOwnedRow, table=True):
    """The user's decisions about a message that left the Inbox, for when it is moved back. No content."""

    __tablename__ = "removed_emails"

    email_id: str = Field(primary_key=True)
    triage_override: Triage | None = Field(default=None, sa_type=build_enum_type(Triage))
    handled: bool
    snoozed_until: datetime | None
    removed_at: datetime = Field(default_factory=get_utc_now, index=True)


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
