"""What the user does on the Memories screen."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from app.ai.keywords import normalize_text
from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.errors import NotFoundError
from app.models.memories import DeletedFact, Memory
from app.schemas.base import Page
from app.schemas.memories import MemoryCreate, MemoryPublic
from app.services.deletions import is_deleted
from app.services.memories.retrieval import list_known_facts
from app.services.memories.storage import compute_fingerprint, drop_oldest_over_cap
from app.services.triage.memory_reasons import erase_reasons_of_memory


async def list_memories(context: AppContext, user_id: UUID) -> Page[MemoryPublic]:
    """The cap keeps the list to one page."""
    async with context.database.open_session() as session:
        memories = await session.exec(
            select(Memory).where(Memory.user_id == user_id).order_by(col(Memory.updated_at).desc())
        )
        return Page(items=[MemoryPublic.model_validate(memory) for memory in memories])


async def create_memory(context: AppContext, user_id: UUID, request: MemoryCreate) -> MemoryPublic:
    async with context.database.begin_user_transaction(user_id) as transaction:
        memory = await transaction.session.get(Memory, (user_id, request.id))
        if memory is None:
            if await is_deleted(transaction, Memory, request.id):
                raise NotFoundError
            memory = Memory(user_id=user_id, id=request.id, fact=request.fact)
            await _save_replacing_duplicates(transaction, memory)
            await drop_oldest_over_cap(transaction)
    return MemoryPublic.model_validate(memory)


async def update_memory(context: AppContext, user_id: UUID, memory_id: UUID, fact: str) -> MemoryPublic:
    async with context.database.begin_user_transaction(user_id) as transaction:
        memory = await transaction.session.get(Memory, (user_id, memory_id))
        if memory is None:
            raise NotFoundError
        if memory.fact != fact:
            memory.fact = fact
            memory.quotation = None
            memory.updated_at = get_utc_now()
            await _save_replacing_duplicates(transaction, memory)
    return MemoryPublic.model_validate(memory)


async def delete_memory(context: AppContext, user_id: UUID, memory_id: UUID) -> None:
    async with context.database.begin_user_transaction(user_id) as transaction:
        memory = await transaction.session.get(Memory, (user_id, memory_id))
        if memory is None:
            if await is_deleted(transaction, Memory, memory_id):
                return
            raise NotFoundError
        # The quotation too, because a model may word the same statement differently next time.
        deleted_facts = [
            {"user_id": user_id, "fingerprint": compute_fingerprint(user_id, text)}
            for text in (memory.fact, memory.quotation)
            if text
        ]
        await transaction.session.exec(insert(DeletedFact).on_conflict_do_nothing(), params=deleted_facts)
        await erase_reasons_of_memory(transaction, memory_id)
        await transaction.delete_row(memory)


async def _save_replacing_duplicates(transaction: UserTransaction, memory: Memory) -> None:
    """The newer row wins, because the device already shows it and may be offline."""
    normalized_fact = normalize_text(memory.fact)
    duplicate_ids = [
        known.id
        for known in await list_known_facts(transaction.session, transaction.user_id)
        if normalize_text(known.fact) == normalized_fact and known.id != memory.id
    ]
    if duplicate_ids:
        await transaction.delete_where(Memory, col(Memory.id).in_(duplicate_ids))
    transaction.save_row(memory)
