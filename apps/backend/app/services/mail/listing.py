"""Lists a mailbox segment, newest first."""

from functools import cache
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, Executable, Text, bindparam, select, tuple_
from sqlmodel import and_, col, inspect, or_

from app.clock import get_utc_now
from app.context import AppContext
from app.models.emails import EmailItem, EmailSearchEntry, MailFolder, Triage
from app.schemas.base import Page, RequestModel
from app.schemas.emails import EmailItemPublic, EmailQuery, MailSegment
from app.services.cursors import decode_cursor, encode_cursor
from app.services.mail.search import build_match_condition
from app.services.mail.search_terms import build_all_words_query

EMAIL_COLUMNS = inspect(EmailItem).columns
# Plain rows take a fraction of the time that ORM objects do.
PUBLIC_COLUMNS_QUERY = select(*(EMAIL_COLUMNS[name] for name in EmailItemPublic.model_fields))


class EmailCursor(RequestModel):
    received_at: AwareDatetime
    id: str


def build_segment_conditions(segment: MailSegment) -> list[ColumnElement[bool]]:
    # The time is read when the statement runs, so that a caller can build its statement once.
    now = bindparam("now", callable_=get_utc_now, type_=EMAIL_COLUMNS.received_at.type)
    snoozed_until = col(EmailItem.snoozed_until)
    is_unhandled = ~col(EmailItem.handled)
    match segment:
        case MailSegment.NEEDS_ACTION | MailSegment.FYI:
            return [
                col(EmailItem.folder) == MailFolder.INBOX,
                col(EmailItem.triage) == Triage(segment),
                is_unhandled,
                or_(snoozed_until.is_(None), snoozed_until <= now),
            ]
        case MailSegment.SENT:
            return [col(EmailItem.folder) == MailFolder.SENT]
        case MailSegment.SNOOZED:
            return [snoozed_until > now]
        case MailSegment.WAITING:
            return [col(EmailItem.follow_up_at) <= now, is_unhandled]
        case MailSegment.ALL:
            return []


@cache
def _build_list_query(segment: MailSegment, *, is_search: bool, has_cursor: bool) -> Executable:
    """Cached, because building a statement takes about as long as running it."""
    user_id = bindparam("user_id", type_=EMAIL_COLUMNS.user_id.type)
    statement = PUBLIC_COLUMNS_QUERY.where(
        col(EmailItem.user_id) == user_id, *build_segment_conditions(segment)
    )
    received_at, email_id = col(EmailItem.received_at), col(EmailItem.id)
    if is_search:
        is_same_email = and_(EmailSearchEntry.user_id == user_id, EmailSearchEntry.email_id == email_id)
        is_match = build_match_condition(bindparam("search_query", type_=Text))
        statement = statement.join(EmailSearchEntry, is_same_email).where(is_match)
        # Ordering by the entry's columns lets PostgreSQL stop after one page of matches.
        received_at, email_id = col(EmailSearchEntry.received_at), col(EmailSearchEntry.email_id)
    if has_cursor:
        position = tuple_(
            *(bindparam(name, type_=EMAIL_COLUMNS[name].type) for name in EmailCursor.model_fields)
        )
        statement = statement.where(tuple_(received_at, email_id) < position)
    return statement.order_by(received_at.desc(), email_id.desc()).limit(bindparam("row_count"))


async def list_emails(context: AppContext, user_id: UUID, query: EmailQuery) -> Page[EmailItemPublic]:
    search_query = build_all_words_query(query.q)
    if query.q.strip() and not search_query:
        return Page[EmailItemPublic](items=[])
    statement = _build_list_query(query.segment, is_search=bool(search_query), has_cursor=bool(query.cursor))
    parameters = {"user_id": user_id, "search_query": search_query, "row_count": query.limit + 1}
    if query.cursor:
        parameters |= decode_cursor(EmailCursor, query.cursor).model_dump()
    async with context.database.open_session() as session:
        connection = await session.connection()
        rows = (await connection.execute(statement, parameters)).all()
    page = Page[EmailItemPublic].model_validate({"items": [row._asdict() for row in rows[: query.limit]]})
    if len(rows) > query.limit:
        page.next_cursor = encode_cursor(EmailCursor.model_validate(page.items[-1]))
    return page
