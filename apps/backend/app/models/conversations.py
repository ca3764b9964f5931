from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type, build_feed_index


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Conversation(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "conversations"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.CONVERSATIONS

    id: UUID = Field(primary_key=True)
    title: str
    created_at: datetime = Field(default_factory=get_utc_now)
    updated_at: datetime = Field(default_factory=get_utc_now)


class Message(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "messages"
    __table_args__ = (build_feed_index(), Index(None, "user_id", "conversation_id", "created_at"))
    resource = FeedResource.MESSAGES

    id: UUID = Field(primary_key=True)
    conversation_id: UUID
    role: MessageRole = Field(sa_type=build_enum_type(MessageRole))
    content: str
    status: MessageStatus = Field(sa_type=build_enum_type(MessageStatus))
    memory_ids_used: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    created_at: datetime = Field(default_factory=get_utc_now)
