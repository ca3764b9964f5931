from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text, Uuid, text
from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type, build_feed_index


class DraftStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    # Submitted to the provider, which neither accepted nor refused it.
    UNCONFIRMED = "unconfirmed"
    # Not submitted, because the thread received mail that the user had not seen.
    HELD = "held"
    DISCARDED = "discarded"


class SendFailure(StrEnum):
    ATTACHMENT_MISSING = "attachment_missing"
    CLOUD_LINK_NOT_FORWARDED = "cloud_link_not_forwarded"
    MAIL_NOT_CONNECTED = "mail_not_connected"
    MAILBOX_FULL = "mailbox_full"
    NOT_PERMITTED = "not_permitted"
    ORIGINAL_MISSING = "original_missing"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    RECIPIENT_REJECTED = "recipient_rejected"
    REJECTED = "rejected"
    TOO_LARGE = "too_large"


class Draft(UserOwnedRow, SyncedRow, table=True):
    """A message that the user tapped Send on. Its row is never deleted: it is the idempotency record."""

    __tablename__ = "drafts"
    __table_args__ = (
        build_feed_index(),
        Index(None, "user_id", "internet_message_id"),
        Index("ix_drafts_due", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )
    resource = FeedResource.DRAFTS

    id: UUID = Field(primary_key=True)
    reply_to_email_id: str | None = None
    forward_email_id: str | None = None
    to: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    cc: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    bcc: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    subject: str = ""
    body_html: str = ""
    upload_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    excluded_attachment_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    ai_assisted: bool = False

    status: DraftStatus = Field(sa_type=build_enum_type(DraftStatus))
    failure: SendFailure | None = Field(default=None, sa_type=build_enum_type(SendFailure))
    attempt: int = 1
    # When the status last changed.
    updated_at: datetime = Field(default_factory=get_utc_now)

    # When a job may next take this row: the end of a running job's lease, or of a backoff.
    due_at: datetime | None = None
    # The send marker. Once it is set, the provider may have delivered this attempt.
    submitted_at: datetime | None = None
    internet_message_id: str | None = None
    provider_draft_id: str | None = None
