"""Finds the messages that are most relevant to a question."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Text, Uuid, bindparam, cast
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.models.emails import EmailItem, EmailSearchEntry
from app.services.mail.search_terms import build_any_keyword_query

# Ranking reads each match's vector, so its cost is bounded by ranking only the newest matches.
RANKED_MATCH_COUNT = 300


def build_match_condition(query: BindParameter[str]) -> ColumnElement[bool]:
    return col(EmailSearchEntry.vector).bool_op("@@")(cast(query, TSQUERY))


def _build_ranked_search() -> SelectOfScalar[EmailItem]:
    user_id, query = bindparam("user_id", type_=Uuid[UUID]()), bindparam("query", type_=Text)
    matches = (
        select(EmailSearchEntry.email_id, EmailSearchEntry.received_at, EmailSearchEntry.vector)
        .where(EmailSearchEntry.user_id == user_id, build_match_condition(query))
        .order_by(col(EmailSearchEntry.received_at).desc())
        .limit(RANKED_MATCH_COUNT)
        .subquery()
    )
    rank = func.ts_rank(matches.c.vector, cast(query, TSQUERY)).label("rank")
    best_matches = (
        select(matches.c.email_id, rank)
        .order_by(rank.desc(), matches.c.received_at.desc())
        .limit(bindparam("row_count"))
        .subquery()
    )
    return (
        select(EmailItem)
        .join(best_matches, best_matches.c.email_id == EmailItem.id)
        .where(EmailItem.user_id == user_id)
        .order_by(best_matches.c.rank.desc(), col(EmailItem.received_at).desc())
    )


# Built once, because a chat reply's first token waits for this search.
RANKED_SEARCH = _build_ranked_search()


async def search_emails(session: AsyncSession, user_id: UUID, text: str, *, limit: int) -> list[EmailItem]:
    """Return received and sent messages that share a keyword with `text`, best match first."""
    query = build_any_keyword_query(text)
    if not query:
        return []
    parameters = {"user_id": user_id, "query": query, "row_count": limit}
    return list(await session.exec(RANKED_SEARCH, params=parameters))
