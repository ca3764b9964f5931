from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ARRAY, Index, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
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


class ReplyActivity(StrEnum):
    SEARCH_MAIL = "search_mail"
    READ_THREAD = "read_thread"
    SEARCH_NOTES = "search_notes"
    LIST_EVENTS = "list_events"


class Conversation(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "conversations"
    __table_args__ = (
        build_feed_index(),
        Index(None, "extraction_due_at", postgresql_where=text("extraction_due_at IS NOT NULL")),
    )
    resource = FeedResource.CONVERSATIONS

    id: UUID = Field(primary_key=True)
    title: str
    # The meeting that this conversation prepares for.
    event_id: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)
    updated_at: datetime = Field(default_factory=get_utc_now)

    # When a job may extract memories: the end of the idle period, or of a running job's lease.
    extraction_due_at: datetime | None = None
    extraction_failure_count: int = 0


class Message(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        build_feed_index(),
        Index(None, "user_id", "conversation_id", "created_at"),
        Index(None, "lease_expires_at", postgresql_where=text("lease_expires_at IS NOT NULL")),
    )
    resource = FeedResource.MESSAGES

    id: UUID = Field(primary_key=True)
    conversation_id: UUID
    role: MessageRole = Field(sa_type=build_enum_type(MessageRole))
    content: str
    status: MessageStatus = Field(sa_type=build_enum_type(MessageStatus))
    created_at: datetime = Field(default_factory=get_utc_now)
    is_extraction_pending: bool = False

    # The remaining columns apply to replies.
    reply_to_id: UUID | None = None
    attempt: int = 1
    lease_expires_at: datetime | None = None
    is_stopped: bool = False
    error_code: str | None = None
    memory_ids_used: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    activities: list[ReplyActivity] = Field(default_factory=list, sa_type=JSONB)
    citations: list[dict[str, JsonValue]] = Field(default_factory=list, sa_type=JSONB)
    proposals: list[dict[str, JsonValue]] = Field(default_factory=list, sa_type=JSONB)
