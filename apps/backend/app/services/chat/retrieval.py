"""The queries behind grounding and tools."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import bindparam, case, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.models.conversations import Message, MessageRole, MessageStatus
from app.models.emails import EmailItem, MailFolder
from app.schemas.emails import MailSegment
from app.services.mail.listing import build_segment_conditions

HISTORY_MESSAGE_COUNT = 20
NEEDS_ACTION_THREAD_COUNT = 12
WAITING_THREAD_COUNT = 5
# Enough open messages that a few long threads cannot displace all others.
CANDIDATE_EMAIL_COUNT = 100
THREAD_MESSAGE_COUNT = 10
# An item that is overdue by more than this no longer ranks above new mail.
OVERDUE_PERIOD = timedelta(days=2)

# Building a statement takes about as long as running it, so those that precede every reply are built once.
HISTORY_QUERY = (
    select(col(Message.role), col(Message.content), col(Message.proposals))
    .where(
        Message.user_id == bindparam("user_id"),
        Message.conversation_id == bindparam("conversation_id"),
        Message.created_at < bindparam("created_at"),
        Message.status == MessageStatus.SENT,
        Message.content != "",
    )
    .order_by(col(Message.created_at).desc())
    .limit(HISTORY_MESSAGE_COUNT)
)
DEADLINE = case((col(EmailItem.due_at) > bindparam("earliest_deadline"), col(EmailItem.due_at)))
URGENCY_ORDER = (DEADLINE.nulls_last(), col(EmailItem.received_at).desc())
CANDIDATES = (
    select(EmailItem.id, EmailItem.thread_id, DEADLINE.label("deadline"), EmailItem.received_at)
    .where(EmailItem.user_id == bindparam("user_id"), *build_segment_conditions(MailSegment.NEEDS_ACTION))
    .order_by(*URGENCY_ORDER)
    .limit(CANDIDATE_EMAIL_COUNT)
    .subquery()
)
FIRST_IDS_PER_THREAD = (
    select(CANDIDATES.c.id)
    .ext(distinct_on(CANDIDATES.c.thread_id))
    .order_by(CANDIDATES.c.thread_id, CANDIDATES.c.deadline.nulls_last(), CANDIDATES.c.received_at.desc())
)
NEEDS_ACTION_QUERY = (
    select(EmailItem)
    .where(EmailItem.user_id == bindparam("user_id"), col(EmailItem.id).in_(FIRST_IDS_PER_THREAD))
    .order_by(*URGENCY_ORDER)
    .limit(NEEDS_ACTION_THREAD_COUNT)
)
WAITING_QUERY = (
    select(EmailItem)
    .where(EmailItem.user_id == bindparam("user_id"), *build_segment_conditions(MailSegment.WAITING))
    .order_by(col(EmailItem.follow_up_at).desc())
    .limit(WAITING_THREAD_COUNT)
)


class EarlierMessage(NamedTuple):
    role: MessageRole
    content: str
    proposals: list[dict[str, JsonValue]]


async def list_earlier_messages(session: AsyncSession, message: Message) -> list[EarlierMessage]:
    """Return the latest messages before `message`, oldest first, without failed or empty replies."""
    parameters = message.model_dump(include={"user_id", "conversation_id", "created_at"})
    rows = await session.exec(HISTORY_QUERY, params=parameters)
    return [EarlierMessage(*row) for row in reversed(rows.all())]


async def list_needs_action_emails(session: AsyncSession, user_id: UUID) -> list[EmailItem]:
    """Return one open message per thread: the nearest deadlines first, then the newest."""
    parameters = {"user_id": user_id, "earliest_deadline": get_utc_now() - OVERDUE_PERIOD}
    return list(await session.exec(NEEDS_ACTION_QUERY, params=parameters))


async def list_waiting_emails(session: AsyncSession, user_id: UUID) -> list[EmailItem]:
    emails = await session.exec(WAITING_QUERY, params={"user_id": user_id})
    return _take_first_per_thread(emails.all())


async def has_sent_mail_to(session: AsyncSession, user_id: UUID, address: str) -> bool:
    spellings = [[{"address": spelling}] for spelling in (address, address.lower())]
    email_id = await session.scalar(
        select(EmailItem.id)
        .filter_by(user_id=user_id, folder=MailFolder.SENT)
        .where(or_(*map(col(EmailItem.to).contains, spellings)))
        .limit(1)
    )
    return email_id is not None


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


def _take_first_per_thread(emails: Sequence[EmailItem]) -> list[EmailItem]:
    emails_by_thread_id: dict[str, EmailItem] = {}
    for email in emails:
        emails_by_thread_id.setdefault(email.thread_id, email)
    return list(emails_by_thread_id.values())
