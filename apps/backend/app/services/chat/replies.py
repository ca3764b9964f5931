"""Reads and changes a reply from any API process, whichever one generates it."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import NotFoundError
from app.models.conversations import Message, MessageStatus
from app.schemas.conversations import MessagePublic
from app.services.chat.exchanges import derive_reply_id
from app.services.chat.leases import fail_expired_leases

POLL_INTERVAL_SECONDS = 0.25


@dataclass(frozen=True)
class ReplyKey:
    """Identifies a reply by the user's message, whose id the app knows before the server answers."""

    user_id: UUID
    conversation_id: UUID
    message_id: UUID


async def get_reply(context: AppContext, key: ReplyKey) -> MessagePublic:
    async with context.database.open_session() as session:
        return MessagePublic.model_validate(await _load_reply(session, key))


async def wait_for_reply(context: AppContext, key: ReplyKey) -> MessagePublic:
    while True:
        async with context.database.open_session() as session:
            reply = await _load_reply(session, key)
        if reply.lease_expires_at is None:
            return MessagePublic.model_validate(reply)
        if reply.lease_expires_at < get_utc_now():
            await fail_expired_leases(context, key.user_id)
        else:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def stop_reply(context: AppContext, key: ReplyKey, attempt: int | None) -> MessagePublic:
    """End the lease and keep the text so far. The generating process aborts at its next renewal."""
    async with context.database.begin_user_transaction(key.user_id) as transaction:
        reply = await _load_reply(transaction.session, key, for_update=True)
        if reply.status is MessageStatus.SENDING and attempt in (None, reply.attempt):
            reply.status = MessageStatus.SENT
            reply.is_stopped = True
            reply.lease_expires_at = None
            transaction.save_row(reply)
    return MessagePublic.model_validate(reply)


async def accept_proposal(context: AppContext, key: ReplyKey, proposal_id: UUID) -> MessagePublic:
    """Record the user's tap. The app performs the action itself, through its outbox."""
    async with context.database.begin_user_transaction(key.user_id) as transaction:
        reply = await _load_reply(transaction.session, key)
        proposals = MessagePublic.model_validate(reply).proposals
        accepted = next((proposal for proposal in proposals if proposal.id == proposal_id), None)
        if accepted is None:
            raise NotFoundError
        if accepted.accepted_at is None:
            accepted.accepted_at = get_utc_now()
            reply.proposals = [proposal.model_dump(mode="json") for proposal in proposals]
            transaction.save_row(reply)
    return MessagePublic.model_validate(reply)


async def _load_reply(session: AsyncSession, key: ReplyKey, *, for_update: bool = False) -> Message:
    reply = await session.get(
        Message, (key.user_id, derive_reply_id(key.message_id)), with_for_update=for_update
    )
    if reply is None or reply.conversation_id != key.conversation_id:
        raise NotFoundError
    return reply
