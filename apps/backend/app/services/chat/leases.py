"""A reply in `sending` holds a lease that its API process renews. It expires if that process dies."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.models.conversations import Message, MessageStatus

REPLY_LEASE = timedelta(seconds=15)
INTERRUPTED_ERROR_CODE = "reply_interrupted"


def compute_lease_expiry() -> datetime:
    return get_utc_now() + REPLY_LEASE


async def fail_interrupted_replies(context: AppContext) -> None:
    async with context.database.open_session() as session:
        user_ids = await session.exec(
            select(Message.user_id).where(col(Message.lease_expires_at) < get_utc_now()).distinct()
        )
    for user_id in user_ids.all():
        await fail_expired_leases(context, user_id)


async def fail_expired_leases(context: AppContext, user_id: UUID) -> None:
    async with context.database.begin_user_transaction(user_id) as transaction:
        await interrupt_replies(transaction, col(Message.lease_expires_at) < get_utc_now())


async def interrupt_replies(transaction: UserTransaction, *conditions: ColumnElement[bool]) -> None:
    """Offer Retry instead of generating again, because a message id causes at most one generation."""
    await transaction.session.exec(
        update(Message)
        .filter_by(user_id=transaction.user_id)
        .where(col(Message.lease_expires_at).is_not(None), *conditions)
        .values(
            status=MessageStatus.FAILED,
            error_code=INTERRUPTED_ERROR_CODE,
            lease_expires_at=None,
            version=transaction.version,
        )
    )
