from datetime import datetime
from uuid import UUID

from app.models.drafts import DraftStatus
from app.schemas.base import SyncedResponse


class DraftPublic(SyncedResponse):
    id: UUID
    reply_to_email_id: str | None
    to: list[str]
    cc: list[str]
    bcc: list[str]
    subject: str
    body_html: str
    ai_assisted: bool
    status: DraftStatus
    attempt: int
    updated_at: datetime
