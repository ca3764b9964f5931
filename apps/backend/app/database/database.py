"""Sessions and transactions. Hold neither while waiting for the model or Graph."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database.events import CHANGES_AVAILABLE, build_notification
from app.database.transactions import Transaction, UserTransaction
from app.jobs import JobQueue
from app.models.changes import ChangeCounter


async def lock_user(transaction: Transaction, user_id: UUID) -> UserTransaction:
    """Increment the user's change counter, whose row lock makes version order equal commit order."""
    version = await transaction.session.scalar(
        insert(ChangeCounter)
        .values(user_id=user_id, version=1)
        .on_conflict_do_update(index_elements=["user_id"], set_={"version": col(ChangeCounter.version) + 1})
        .returning(col(ChangeCounter.version), build_notification(user_id, CHANGES_AVAILABLE))
    )
    assert version is not None
    return UserTransaction(transaction, user_id, version)


class Database:
    def __init__(self, engine: AsyncEngine, jobs: JobQueue) -> None:
        self.engine = engine
        self._autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self._jobs = jobs

    def open_session(self) -> AsyncSession:
        """A session without a transaction: each statement sees the latest committed rows."""
        return AsyncSession(self._autocommit_engine)

    def open_snapshot_session(self) -> AsyncSession:
        """A session whose statements all see the same committed rows."""
        return AsyncSession(self._snapshot_engine)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """A transaction for rows and columns that are outside the change feed."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(session)
            yield transaction
        for job_request in transaction.job_requests:
            await self._jobs.enqueue_job(job_request)

    @asynccontextmanager
    async def begin_user_transaction(self, user_id: UUID) -> AsyncIterator[UserTransaction]:
        """A transaction for rows that the user's devices cache."""
        async with self.begin_transaction() as transaction:
            yield await lock_user(transaction, user_id)
