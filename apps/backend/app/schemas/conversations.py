from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from app.models.conversations import MessageRole, MessageStatus, ReplyActivity
from app.schemas.base import RequestModel, ResponseModel, SyncedResponse
from app.schemas.proposals import Proposal

MAX_MESSAGE_LENGTH = 8_000
MAX_TITLE_LENGTH = 120

Attempt = Annotated[int, Field(ge=1, le=10_000)]


class ConversationUpdate(RequestModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)]


class ConversationPublic(SyncedResponse):
    id: UUID
    title: str
    created_at: datetime
    updated_at: datetime


class MessageCreate(RequestModel):
    id: UUID
    content: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]
    attempt: Attempt = Field(default=1, description="A higher value retries a failed or stopped reply.")
    created_at: AwareDatetime | None = Field(default=None, description="When the user wrote the message.")
    event_id: str | None = Field(default=None, max_length=512, description="The meeting to prepare for.")
    is_memory_paused: bool = Field(
        default=False, description="Whether memory building was paused at the time."
    )


class ReplyStop(RequestModel):
    attempt: Attempt | None = Field(default=None, description="Any other attempt keeps running.")


class Citation(ResponseModel):
    """The source of the marker `[^number]` in a reply."""

    number: int
    type: Literal["email", "note"]
    id: str
    thread_id: str | None = None
    title: str
    sender_name: str | None = None
    at: datetime


class MessagePublic(SyncedResponse):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    content: str
    status: MessageStatus
    created_at: datetime
    reply_to_id: UUID | None
    attempt: int
    is_stopped: bool
    error_code: str | None
    memory_ids_used: list[UUID]
    activities: list[ReplyActivity]
    citations: list[Citation]
    proposals: list[Annotated[Proposal, Field(discriminator="type")]]


class ExchangePublic(ResponseModel):
    reply: MessagePublic
    memory_ids_used: list[UUID]
    title: str
    message: MessagePublic
    conversation: ConversationPublic
