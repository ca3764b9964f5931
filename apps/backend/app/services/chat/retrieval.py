"""The queries behind grounding and tools."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import case, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.clock import get_utc_now
from app.models.emails import EmailItem, MailFolder
from app.schemas.emails import MailSegment
from app.services.mail.listing import build_segment_conditions

NEEDS_ACTION_EMAIL_COUNT = 12
WAITING_EMAIL_COUNT = 5
THREAD_MESSAGE_COUNT = 10
# An item that is overdue by more than this no longer ranks above new mail.
OVERDUE_PERIOD = timedelta(days=2)


async def list_needs_action_emails(session: AsyncSession, user_id: UUID) -> list[EmailItem]:
    """Return one open message per thread: the nearest deadlines first, then the newest."""
    deadline = case((col(EmailItem.due_at) > get_utc_now() - OVERDUE_PERIOD, col(EmailItem.due_at)))
    emails = await session.exec(
        _select_segment(user_id, MailSegment.NEEDS_ACTION)
        .order_by(deadline.nulls_last(), col(EmailItem.received_at).desc())
        .limit(NEEDS_ACTION_EMAIL_COUNT)
    )
    return _take_first_per_thread(emails.all())


async def list_waiting_emails(session: AsyncSession, user_id: UUID) -> list[EmailItem]:
    emails = await session.exec(
        _select_segment(user_id, MailSegment.WAITING)
        .order_by(col(EmailItem.follow_up_at).desc())
        .limit(WAITING_EMAIL_COUNT)
    )
    return _take_first_per_thread(emails.all())


async def list_thread_emails(session: AsyncSession, user_id: UUID, thread_id: str) -> list[EmailItem]:
    emails = await session.exec(
        select(EmailItem)
        .filter_by(user_id=user_id, thread_id=thread_id)
        .order_by(col(EmailItem.received_at).desc())
        .limit(THREAD_MESSAGE_COUNT)
    )
    return list(emails)


async def list_open_email_ids(session: AsyncSession, user_id: UUID, thread_ids: Sequence[str]) -> list[str]:
    email_ids = await session.exec(
        select(EmailItem.id)
        .filter_by(user_id=user_id, handled=False)
        .where(
            col(EmailItem.thread_id).in_(thread_ids),
            or_(EmailItem.folder == MailFolder.INBOX, col(EmailItem.follow_up_at).is_not(None)),
        )
        .order_by(col(EmailItem.received_at))
    )
    return list(email_ids)


def _select_segment(user_id: UUID, segment: MailSegment) -> SelectOfScalar[EmailItem]:
    return select(EmailItem).where(EmailItem.user_id == user_id, *build_segment_conditions(segment))


def _take_first_per_thread(emails: Sequence[EmailItem]) -> list[EmailItem]:
    emails_by_thread_id: dict[str, EmailItem] = {}
    for email in emails:
        emails_by_thread_id.setdefault(email.thread_id, email)
    return list(emails_by_thread_id.values())
