"""Write transactions, which stamp change-feed versions and collect the jobs to dispatch after commit."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, inspect
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs import JobArgument, JobFunction, JobRequest
from app.models.base import SyncedRow
from app.models.changes import Deletion


class Transaction:
    def __init__(self, session: AsyncSession) -> None:
        self.session = session
        self.job_requests: list[JobRequest] = []

    def enqueue_job(self, function: JobFunction, *arguments: JobArgument, delay_seconds: float = 0) -> None:
        """Dispatch the job if this transaction commits."""
        self.job_requests.append(JobRequest(function, arguments, delay_seconds))


class UserTransaction(Transaction):
    """Holds the lock on one user's change counter, so that user's writes run one at a time."""

    def __init__(self, parent: Transaction, user_id: UUID, version: int) -> None:
        self.session = parent.session
        self.job_requests = parent.job_requests
        self.user_id = user_id
        self.version = version

    def save_row(self, row: SyncedRow) -> None:
        """Store a new or changed row and put it in the change feed."""
        row.version = self.version
        self.session.add(row)

    async def delete_row(self, row: SyncedRow) -> None:
        model = type(row)
        await self.delete_where(model, inspect(model).columns.id == vars(row)["id"])

    async def delete_where(self, model: type[SyncedRow], *conditions: ColumnElement[bool]) -> None:
        """Delete this user's matching rows and put their deletions in the change feed."""
        columns = inspect(model).columns
        result = await self.session.exec(
            delete(model).where(columns.user_id == self.user_id, *conditions).returning(columns.id)
        )
        deletions = [
            {"user_id": self.user_id, "resource": model.resource, "id": str(row_id), "version": self.version}
            for row_id in result.scalars()
        ]
        if deletions:
            await self.session.exec(insert(Deletion).on_conflict_do_nothing(), params=deletions)
