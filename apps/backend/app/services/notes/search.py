"""Finds the notes that are most relevant to a question."""

from uuid import UUID

from sqlalchemy import Text, bindparam, cast
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notes import Note
from app.services.mail.search import RANKED_MATCH_COUNT
from app.services.mail.search_terms import build_any_keyword_query

KEYWORD_QUERY = cast(bindparam("keyword_query", type_=Text), TSQUERY)
NEWEST_MATCH_IDS = (
    select(Note.id)
    .where(Note.user_id == bindparam("user_id"), col(Note.search_vector).bool_op("@@")(KEYWORD_QUERY))
    .order_by(col(Note.updated_at).desc())
    .limit(RANKED_MATCH_COUNT)
)
SEARCH_QUERY = (
    select(Note)
    .where(Note.user_id == bindparam("user_id"), col(Note.id).in_(NEWEST_MATCH_IDS))
    .order_by(func.ts_rank(Note.search_vector, KEYWORD_QUERY).desc(), col(Note.updated_at).desc())
    .limit(bindparam("limit"))
)


async def search_notes(session: AsyncSession, user_id: UUID, text: str, *, limit: int) -> list[Note]:
    """Return the notes that share a keyword with `text`, best match first."""
    keyword_query = build_any_keyword_query(text)
    if not keyword_query:
        return []
    parameters = {"user_id": user_id, "keyword_query": keyword_query, "limit": limit}
    return list(await session.exec(SEARCH_QUERY, params=parameters))
