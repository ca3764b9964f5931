"""The rules that every write to a user's memories follows."""

from hashlib import sha256
from uuid import UUID

from sqlmodel import col, select

from app.ai.keywords import normalize_text
from app.database.transactions import UserTransaction
from app.models.memories import Memory

MAX_MEMORY_COUNT = 500


def compute_fingerprint(user_id: UUID, fact: str) -> str:
    return sha256(f"{user_id}:{normalize_text(fact)}".encode()).hexdigest()


async def drop_oldest_over_cap(transaction: UserTransaction) -> None:
    excess_ids = (
        select(Memory.id)
        .where(Memory.user_id == transaction.user_id)
        .order_by(col(Memory.updated_at).desc())
        .offset(MAX_MEMORY_COUNT)
    )
    await transaction.delete_where(Memory, col(Memory.id).in_(excess_ids))
