"""The lease that lets one sync at a time run for a mailbox."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import Transaction, UserTransaction
from app.errors import AppError
from app.models.mail_connections import MailConnection
from app.models.mail_sync import MailboxSync

LEASE_DURATION = timedelta(seconds=60)


class SyncInterruptedError(AppError):
    status_code = 409
    code = "sync_interrupted"
    message = "The mailbox was disconnected during the sync, or another sync took over its lease."


@dataclass(frozen=True)
class SyncLease:
    context: AppContext
    user_id: UUID
    id: UUID

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """A transaction that changes no feed row, and commits only while the lease is valid."""
        async with self.context.database.begin_transaction() as transaction:
            await self._renew_lease(transaction)
            yield transaction

    @asynccontextmanager
    async def begin_user_transaction(self) -> AsyncIterator[UserTransaction]:
        """A transaction for feed rows, which commits only while the lease is valid."""
        async with self.context.database.begin_user_transaction(self.user_id) as transaction:
            await self._renew_lease(transaction)
            yield transaction

    async def release(self, *, next_sync_delay: timedelta, lock_duration: timedelta = timedelta()) -> None:
        now = get_utc_now()
        async with self.context.database.begin_transaction() as transaction:
            await transaction.session.exec(
                update(MailboxSync)
                .where(*self._build_conditions())
                .values(lease_id=None, locked_until=now + lock_duration, next_sync_at=now + next_sync_delay)
            )

    async def _renew_lease(self, transaction: Transaction) -> None:
        is_connected = select(MailConnection.user_id).where(
            MailConnection.user_id == self.user_id, col(MailConnection.encrypted_refresh_token).is_not(None)
        )
        expires_at = get_utc_now() + LEASE_DURATION
        result = await transaction.session.exec(
            update(MailboxSync)
            .where(*self._build_conditions(), is_connected.exists())
            .values(locked_until=expires_at, next_sync_at=expires_at)
            .execution_options(synchronize_session=False)
        )
        if result.rowcount == 0:
            raise SyncInterruptedError

    def _build_conditions(self) -> list[ColumnElement[bool]]:
        return [col(MailboxSync.user_id) == self.user_id, col(MailboxSync.lease_id) == self.id]


async def acquire_sync_lease(
    context: AppContext, user_id: UUID, *, is_backfill: bool = False
) -> SyncLease | None:
    """Return None while another sync holds the lease, or while Graph's Retry-After lasts.

    A sync for new mail takes over the lease of a backfill, which resumes at its stored cursor afterwards.
    """
    now = get_utc_now()
    is_available = col(MailboxSync.locked_until) <= now
    if not is_backfill:
        is_available |= col(MailboxSync.is_backfill_lease) & col(MailboxSync.lease_id).is_not(None)
    # The scheduler resumes the sync at next_sync_at if this process dies while it holds the lease.
    values = {
        "lease_id": uuid4(),
        "is_backfill_lease": is_backfill,
        "locked_until": now + LEASE_DURATION,
        "next_sync_at": now + LEASE_DURATION,
    }
    async with context.database.begin_transaction() as transaction:
        result = await transaction.session.exec(
            insert(MailboxSync)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(index_elements=["user_id"], set_=values, where=is_available)
            .returning(col(MailboxSync.lease_id))
        )
    lease_id = result.scalar()
    return SyncLease(context, user_id, lease_id) if lease_id else None
