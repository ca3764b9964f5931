"""A triage reason can repeat a memory, so it must not outlive that memory."""

from uuid import UUID

from sqlmodel import col, func, select, update

from app.database.transactions import UserTransaction
from app.models.emails import EmailItem
from app.models.memories import Memory

DELETED_MEMORY_REASON = "Sorted using a memory that you have since deleted."


async def erase_reasons_of_memory(transaction: UserTransaction, memory_id: UUID) -> None:
    await transaction.session.exec(
        update(EmailItem)
        .where(
            col(EmailItem.user_id) == transaction.user_id,
            # Matches the condition of ix_emails_with_memories.
            func.cardinality(EmailItem.triage_memory_ids) > 0,
            func.array_position(EmailItem.triage_memory_ids, memory_id).is_not(None),
        )
        .values(triage_reason=DELETED_MEMORY_REASON, triage_memory_ids=[], version=transaction.version)
        .execution_options(synchronize_session=False)
    )


async def is_any_memory_deleted(transaction: UserTransaction, memory_ids: list[UUID]) -> bool:
    stored_ids = await transaction.session.exec(
        select(Memory.id).where(Memory.user_id == transaction.user_id, col(Memory.id).in_(memory_ids))
    )
    return set(stored_ids) != set(memory_ids)
