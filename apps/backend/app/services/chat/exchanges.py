"""Stores a user's message with its reply, and decides whether this request generates the reply."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.errors import AppError, NotFoundError
from app.models.conversations import Conversation, Message, MessageRole, MessageStatus
from app.models.users import User
from app.schemas.conversations import MessageCreate
from app.services.activity import increment_daily_usage
from app.services.chat.leases import compute_lease_expiry
from app.services.chat.titles import build_title
from app.services.deletions import is_deleted
from app.services.memories.extraction import schedule_extraction

# The app sorts by `createdAt`, and a JavaScript date has this resolution.
ORDERING_STEP = timedelta(milliseconds=1)


class MessageIdConflictError(AppError):
    status_code = 409
    code = "message_id_conflict"
    message = "id belongs to a reply or to a message in another conversation."


@dataclass(frozen=True)
class Exchange:
    user: User
    conversation: Conversation
    message: Message
    reply: Message
    holds_lease: bool


def derive_reply_id(message_id: UUID) -> UUID:
    return uuid5(message_id, "reply")


async def store_exchange(
    context: AppContext, user: User, conversation_id: UUID, request: MessageCreate
) -> Exchange:
    async with context.database.begin_user_transaction(user.id) as transaction:
        message = await transaction.session.get(Message, (user.id, request.id))
        if message is not None:
            return await _reuse_exchange(transaction, user, conversation_id, message, request.attempt)

        # A replay must not restore deleted text. New text from another device restarts its conversation.
        if await is_deleted(transaction, Message, request.id):
            raise NotFoundError
        exchange = await _create_exchange(transaction, user, conversation_id, request)
        schedule_extraction(context, exchange.conversation)
        return exchange


async def _create_exchange(
    transaction: UserTransaction, user: User, conversation_id: UUID, request: MessageCreate
) -> Exchange:
    written_at = _clamp_written_time(request.created_at, user)
    conversation = await transaction.session.get(Conversation, (user.id, conversation_id))
    await increment_daily_usage(
        transaction,
        written_at.astimezone(ZoneInfo(user.timezone)).date(),
        conversation_count=1 if conversation is None else 0,
        user_message_count=1,
    )
    if conversation is None:
        title = build_title(request.content)
        conversation = Conversation(user_id=user.id, id=conversation_id, title=title, created_at=written_at)
    else:
        written_at = max(written_at, conversation.updated_at + ORDERING_STEP)

    message = Message(
        user_id=user.id,
        id=request.id,
        conversation_id=conversation_id,
        role=MessageRole.USER,
        content=request.content,
        status=MessageStatus.SENT,
        created_at=written_at,
        is_extraction_pending=user.memory_enabled and not request.is_memory_paused,
    )
    reply = _build_reply(message, request.attempt)
    conversation.updated_at = reply.created_at
    conversation.event_id = request.event_id or conversation.event_id
    for row in (conversation, message, reply):
        transaction.save_row(row)
    return Exchange(user, conversation, message, reply, holds_lease=True)


def _clamp_written_time(created_at: datetime | None, user: User) -> datetime:
    """A device's clock can be wrong in either direction."""
    now = get_utc_now()
    return min(max(created_at or now, user.created_at), now)


def _build_reply(message: Message, attempt: int) -> Message:
    return Message(
        user_id=message.user_id,
        id=derive_reply_id(message.id),
        conversation_id=message.conversation_id,
        role=MessageRole.ASSISTANT,
        content="",
        status=MessageStatus.SENDING,
        created_at=message.created_at + ORDERING_STEP,
        reply_to_id=message.id,
        attempt=attempt,
        lease_expires_at=compute_lease_expiry(),
    )


async def _reuse_exchange(
    transaction: UserTransaction, user: User, conversation_id: UUID, message: Message, attempt: int
) -> Exchange:
    if message.role is not MessageRole.USER or message.conversation_id != conversation_id:
        raise MessageIdConflictError
    conversation = await transaction.session.get_one(Conversation, (user.id, conversation_id))
    reply = await transaction.session.get_one(Message, (user.id, derive_reply_id(message.id)))
    is_retry = attempt > reply.attempt and (reply.status is MessageStatus.FAILED or reply.is_stopped)
    if is_retry:
        reply.sqlmodel_update(_build_reply(message, attempt))
        transaction.save_row(reply)
    return Exchange(user, conversation, message, reply, holds_lease=is_retry)
