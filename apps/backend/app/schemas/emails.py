from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.models.emails import MailFolder, Recipient, Triage, TriageSource
from app.schemas.base import RequestModel, ResponseModel, SyncedResponse

MAX_BATCH_SIZE = 1_000

EmailId = Annotated[str, Field(min_length=1, max_length=1_024, pattern=r"^[^\x00]+$")]
TriageGroup = Literal[Triage.NEEDS_ACTION, Triage.FYI]
SnoozeTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class MailSegment(StrEnum):
    NEEDS_ACTION = "needs_action"
    FYI = "fyi"
    ALL = "all"
    SENT = "sent"
    SNOOZED = "snoozed"
    WAITING = "waiting"


class EmailAttachmentPublic(ResponseModel):
    id: str
    name: str
    content_type: str
    size: int


class EmailItemPublic(SyncedResponse):
    id: str
    thread_id: str
    folder: MailFolder
    from_address: str = Field(alias="from")
    from_name: str
    to: list[Recipient]
    cc: list[Recipient]
    bcc: list[Recipient]
    reply_to: list[Recipient]
    subject: str
    preview: str
    unique_body_text: str
    received_at: datetime
    attachments: list[EmailAttachmentPublic]
    is_read: bool
    handled: bool
    snoozed_until: datetime | None
    follow_up_at: datetime | None
    triage: Triage
    triage_source: TriageSource
    triage_reason: str
    triage_memory_ids: list[UUID]
    due_at: datetime | None


class EmailDetail(EmailItemPublic):
    body_html: str
    quoted_html: str | None
    has_remote_images: bool
    is_complete: bool = Field(description="False if inline images or attachments could not be loaded yet.")


class EmailQuery(RequestModel):
    segment: MailSegment = MailSegment.ALL
    q: str = Field(default="", max_length=500, description="Every word must start a word of the message.")
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=200)


class EmailUpdate(RequestModel):
    is_read: bool | None = None
    handled: bool | None = Field(default=None, description="True also marks it read and ends a snooze.")
    snoozed_until: SnoozeTime | None = Field(default=None, description="An explicit null ends the snooze.")


class EmailTriageUpdate(RequestModel):
    triage: TriageGroup


class EmailBatchUpdate(EmailUpdate):
    ids: list[EmailId] = Field(max_length=MAX_BATCH_SIZE)
    triage: TriageGroup | None = None


class MailSyncResult(ResponseModel):
    synced_at: datetime
    is_backfilling: bool
