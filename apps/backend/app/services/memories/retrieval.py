from typing import NamedTuple
from uuid import UUID

from sqlmodel import Text, bindparam, cast, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.ai.memory_ranking import select_relevant_memories
from app.models.memories import Memory

FACTS_QUERY = (
    select(cast(Memory.id, Text), Memory.fact)
    .where(Memory.user_id == bindparam("user_id"))
    .order_by(col(Memory.updated_at).desc())
)


class KnownFact(NamedTuple):
    # Parsing 500 UUIDs takes longer than ranking their facts, and only the best few are needed.
    id_text: str
    fact: str

    @property
    def id(self) -> UUID:
        return UUID(self.id_text)


async def list_known_facts(session: AsyncSession, user_id: UUID) -> list[KnownFact]:
    """Return the user's facts, most recently changed first."""
    rows = await session.exec(FACTS_QUERY, params={"user_id": user_id})
    return [KnownFact(*row) for row in rows.all()]


async def find_relevant_memories(session: AsyncSession, user_id: UUID, query: str) -> list[KnownFact]:
    return select_relevant_memories(await list_known_facts(session, user_id), query)
