from datetime import datetime
from uuid import UUID

from app.models.conversations import MessageRole, MessageStatus
from app.schemas.base import SyncedResponse


class ConversationPublic(SyncedResponse):
    id: UUID
    title: str
    created_at: datetime
    updated_at: datetime


class MessagePublic(SyncedResponse):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    content: str
    status: MessageStatus
    memory_ids_used: list[UUID]
    created_at: datetime
