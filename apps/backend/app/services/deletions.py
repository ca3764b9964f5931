from uuid import UUID

from sqlmodel import exists, select

from app.database.transactions import UserTransaction
from app.models.base import SyncedRow
from app.models.changes import Deletion


async def is_deleted(transaction: UserTransaction, model: type[SyncedRow], row_id: UUID) -> bool:
    """Tell a replayed request for a row that was deleted from a request for a row that never existed."""
    deletion = select(Deletion).where(
        Deletion.user_id == transaction.user_id,
        Deletion.resource == model.resource,
        Deletion.id == str(row_id),
    )
    return bool(await transaction.session.scalar(select(exists(deletion))))
