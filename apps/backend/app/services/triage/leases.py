"""Lets one triage job run per user, which bounds model calls and keeps a thread from being sent twice."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.models.emails import EmailItem
from app.models.triage import TriageLease

LEASE_DURATION = timedelta(minutes=2)


@asynccontextmanager
async def lease_triage(context: AppContext, user_id: UUID) -> AsyncIterator[UUID | None]:
    """Yield the holder id, or None if another job holds the lease. A killed job's lease expires."""
    now = get_utc_now()
    holder_id = uuid4()
    lease = {"holder_id": holder_id, "expires_at": now + LEASE_DURATION}
    async with context.database.begin_transaction() as transaction:
        acquired_id = await transaction.session.scalar(
            insert(TriageLease)
            .values(user_id=user_id, **lease)
            .on_conflict_do_update(
                index_elements=["user_id"], set_=lease, where=col(TriageLease.expires_at) < now
            )
            .returning(col(TriageLease.holder_id))
        )
    try:
        yield acquired_id
    finally:
        async with context.database.begin_transaction() as transaction:
            await transaction.session.exec(
                delete(TriageLease).where(
                    col(TriageLease.user_id) == user_id, col(TriageLease.holder_id) == holder_id
                )
            )


async def renew_lease_for_emails(
    context: AppContext, user_id: UUID, holder_id: UUID, emails: Sequence[EmailItem]
) -> bool:
    """Return False if another job took the lease, or if one of `emails` was deleted since it was loaded."""
    stored_count = select(func.count()).where(
        col(EmailItem.user_id) == user_id, col(EmailItem.id).in_([email.id for email in emails])
    )
    async with context.database.open_session() as session:
        renewal = await session.exec(
            update(TriageLease)
            .filter_by(user_id=user_id, holder_id=holder_id)
            .where(stored_count.scalar_subquery() == len(emails))
            .values(expires_at=get_utc_now() + LEASE_DURATION)
            .execution_options(synchronize_session=False)
        )
    return renewal.rowcount > 0
