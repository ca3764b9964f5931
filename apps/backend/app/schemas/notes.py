from datetime import datetime
from uuid import UUID

from app.schemas.base import SyncedResponse


class NotePublic(SyncedResponse):
    id: UUID
    conversation_id: UUID | None
    title: str
    body_html: str
    updated_at: datetime
