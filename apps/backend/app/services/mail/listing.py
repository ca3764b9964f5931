"""Lists a mailbox segment, newest first."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, bindparam, literal, select, tuple_
from sqlmodel import and_, col, inspect, or_

from app.clock import get_utc_now
from app.context import AppContext
from app.models.emails import EmailItem, EmailSearchEntry, MailFolder, Triage
from app.schemas.base import Page, RequestModel
from app.schemas.emails import EmailItemPublic, EmailQuery, MailSegment
from app.services.cursors import decode_cursor, encode_cursor
from app.services.mail.search import build_match_condition
from app.services.mail.search_terms import build_all_words_query

# Plain rows take a fraction of the time that ORM objects do.
PUBLIC_COLUMNS_QUERY = select(*(inspect(EmailItem).columns[name] for name in EmailItemPublic.model_fields))


class EmailCursor(RequestModel):
    received_at: AwareDatetime
    id: str


def build_segment_conditions(segment: MailSegment) -> list[ColumnElement[bool]]:
    # The time is read when the statement runs, so that a caller can build its statement once.
    now = bindparam("now", callable_=get_utc_now, type_=inspect(EmailItem).columns.received_at.type)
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


async def list_emails(context: AppContext, user_id: UUID, query: EmailQuery) -> Page[EmailItemPublic]:
    statement = PUBLIC_COLUMNS_QUERY.where(
        col(EmailItem.user_id) == user_id, *build_segment_conditions(query.segment)
    )
    received_at, email_id = col(EmailItem.received_at), col(EmailItem.id)
    if query.q.strip():
        search_query = build_all_words_query(query.q)
        if not search_query:
            return Page[EmailItemPublic](items=[])
        is_same_email = and_(EmailSearchEntry.user_id == user_id, EmailSearchEntry.email_id == email_id)
        statement = statement.join(EmailSearchEntry, is_same_email).where(build_match_condition(search_query))
        # Ordering by the entry's columns lets PostgreSQL stop after one page of matches.
        received_at, email_id = col(EmailSearchEntry.received_at), col(EmailSearchEntry.email_id)
    if query.cursor:
        cursor = decode_cursor(EmailCursor, query.cursor)
        statement = statement.where(
            tuple_(received_at, email_id) < tuple_(literal(cursor.received_at), literal(cursor.id))
        )
    statement = statement.order_by(received_at.desc(), email_id.desc()).limit(query.limit + 1)

    async with context.database.read() as session:
        connection = await session.connection()
        rows = (await connection.execute(statement)).all()
    page = Page[EmailItemPublic].model_validate({"items": [row._asdict() for row in rows[: query.limit]]})
    if len(rows) > query.limit:
        page.next_cursor = encode_cursor(EmailCursor.model_validate(page.items[-1]))
    return page
