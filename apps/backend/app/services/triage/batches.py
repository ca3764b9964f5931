"""Loads the newest threads that have mail to classify."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.emails import EmailItem, MailFolder
from app.services.triage.results import build_due_condition

MAX_DUE_EMAILS_PER_BATCH = 40


@dataclass
class DueThread:
    """Both lists are oldest first."""

    emails: list[EmailItem] = field(default_factory=list)
    due_emails: list[EmailItem] = field(default_factory=list)

    def has_reply_after(self, email: EmailItem) -> bool:
        return any(
            other.folder is MailFolder.SENT and other.received_at >= email.received_at
            for other in self.emails
        )


async def load_due_threads(session: AsyncSession, user_id: UUID) -> list[DueThread]:
    """Return the threads newest first."""
    is_due = build_due_condition()
    due_thread_ids = (
        select(EmailItem.thread_id)
        .where(EmailItem.user_id == user_id, is_due)
        .order_by(col(EmailItem.received_at).desc())
        .limit(MAX_DUE_EMAILS_PER_BATCH)
    )
    rows = await session.exec(
        select(EmailItem, is_due)
        .where(EmailItem.user_id == user_id, col(EmailItem.thread_id).in_(due_thread_ids))
        .order_by(col(EmailItem.received_at))
    )
    threads: defaultdict[str, DueThread] = defaultdict(DueThread)
    for email, is_email_due in rows:
        thread = threads[email.thread_id]
        thread.emails.append(email)
        if is_email_due:
            thread.due_emails.append(email)
    return sorted(threads.values(), key=lambda thread: thread.due_emails[-1].received_at, reverse=True)


async def has_due_mail(session: AsyncSession, user_id: UUID) -> bool:
    query = select(EmailItem.id).where(EmailItem.user_id == user_id, build_due_condition()).limit(1)
    return await session.scalar(query) is not None
