from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.models.memories import MAX_FACT_LENGTH
from app.schemas.base import RequestModel, SyncedResponse

Fact = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_FACT_LENGTH)]


class MemoryCreate(RequestModel):
    id: UUID
    fact: Fact


class MemoryUpdate(RequestModel):
    fact: Fact


class MemoryPublic(SyncedResponse):
    id: UUID
    fact: str
    quotation: str | None
    source_conversation_id: UUID | None
    created_at: datetime
    updated_at: datetime
