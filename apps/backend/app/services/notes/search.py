"""Finds the notes that are most relevant to a question."""

from uuid import UUID

from sqlalchemy import cast
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notes import Note
from app.services.mail.search import RANKED_MATCH_COUNT
from app.services.mail.search_terms import build_any_keyword_query


async def search_notes(session: AsyncSession, user_id: UUID, text: str, *, limit: int) -> list[Note]:
    """Return the notes that share a keyword with `text`, best match first."""
    keyword_query = build_any_keyword_query(text)
    if not keyword_query:
        return []
    query = cast(keyword_query, TSQUERY)
    newest_match_ids = (
        select(Note.id)
        .where(Note.user_id == user_id, col(Note.search_vector).bool_op("@@")(query))
        .order_by(col(Note.updated_at).desc())
        .limit(RANKED_MATCH_COUNT)
    )
    notes = await session.exec(
        select(Note)
        .where(Note.user_id == user_id, col(Note.id).in_(newest_match_ids))
        .order_by(func.ts_rank(Note.search_vector, query).desc(), col(Note.updated_at).desc())
        .limit(limit)
    )
    return list(notes)
