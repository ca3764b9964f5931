from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.emails import MailFolder, Recipient, Triage, TriageSource
from app.schemas.base import SyncedResponse


class EmailItemPublic(SyncedResponse):
    id: str
    thread_id: str
    folder: MailFolder
    from_address: str = Field(alias="from")
    from_name: str
    to: list[Recipient]
    cc: list[Recipient]
    reply_to: list[Recipient]
    subject: str
    preview: str
    unique_body_text: str
    received_at: datetime
    is_read: bool
    handled: bool
    snoozed_until: datetime | None
    follow_up_at: datetime | None
    triage: Triage
    triage_source: TriageSource
    triage_reason: str
    triage_memory_ids: list[UUID]
    due_at: datetime | None
