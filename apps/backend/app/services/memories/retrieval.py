from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.ai.memory_ranking import select_relevant_memories
from app.models.memories import Memory


class KnownFact(NamedTuple):
    id: UUID
    fact: str


async def list_known_facts(session: AsyncSession, user_id: UUID) -> list[KnownFact]:
    """Return the user's facts, most recently changed first."""
    rows = await session.exec(
        select(Memory.id, Memory.fact)
        .where(Memory.user_id == user_id)
        .order_by(col(Memory.updated_at).desc())
    )
    return [KnownFact(*row) for row in rows.all()]


async def find_relevant_memories(session: AsyncSession, user_id: UUID, query: str) -> list[KnownFact]:
    return select_relevant_memories(await list_known_facts(session, user_id), query)
