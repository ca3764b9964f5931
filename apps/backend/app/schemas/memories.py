from datetime import datetime
from uuid import UUID

from app.schemas.base import SyncedResponse


class MemoryPublic(SyncedResponse):
    id: UUID
    fact: str
    source_conversation_id: UUID | None
    created_at: datetime
    updated_at: datetime
