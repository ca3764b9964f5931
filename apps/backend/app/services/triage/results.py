"""Stores what triage decided."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select, update

from app.clock import get_utc_now
from app.database.transactions import UserTransaction
from app.models.activity import ActivityType
from app.models.emails import EmailItem, Triage, TriageSource
from app.models.mail_connections import MailConnection
from app.services.activity import record_activity
from app.services.triage.memory_reasons import DELETED_MEMORY_REASON, is_any_memory_deleted

NOT_CLASSIFIED_REASON = "Not classified"
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_ATTEMPTS_WITH_UNUSABLE_OUTPUT = 3


@dataclass(frozen=True)
class TriageResult:
    triage: Triage
    reason: str
    source: TriageSource = TriageSource.AI
    due_at: datetime | None = None
    memory_ids: list[UUID] = field(default_factory=list)


def build_due_condition() -> ColumnElement[bool]:
    """Pending mail, and "Not classified" mail whose retry is due and that the user has not acted on."""
    is_retry_due = and_(
        col(EmailItem.triage_retry_at) <= get_utc_now(),
        col(EmailItem.triage_source) != TriageSource.USER,
        col(EmailItem.handled).is_(False),
        col(EmailItem.snoozed_until).is_(None),
    )
    return or_(col(EmailItem.triage) == Triage.PENDING, is_retry_due)


async def store_result(
    transaction: UserTransaction, emails: Sequence[EmailItem], result: TriageResult
) -> None:
    if result.memory_ids and await is_any_memory_deleted(transaction, result.memory_ids):
        result = replace(result, reason=DELETED_MEMORY_REASON, memory_ids=[])
    updated_emails = await _update_due_emails(transaction, emails, result, retry_at=None, failure_count=0)
    connected_at = await transaction.session.scalar(
        select(MailConnection.connected_at).where(MailConnection.user_id == transaction.user_id)
    )
    if connected_at:
        # Graph's timestamps have whole seconds.
        start = connected_at.replace(microsecond=0)
        new_email_ids = [email.id for email in updated_emails if email.received_at >= start]
        await record_activity(transaction, ActivityType.EMAIL_TRIAGED, *new_email_ids)


async def store_failure(
    transaction: UserTransaction, emails: Sequence[EmailItem], *, is_outage: bool
) -> None:
    """An outage is retried until the model returns; a message that the model cannot handle is not."""
    failure_count = 1 + min(email.triage_failure_count for email in emails)
    retry_at = None
    if is_outage or failure_count < MAX_ATTEMPTS_WITH_UNUSABLE_OUTPUT:
        retry_at = get_utc_now() + min(FIRST_RETRY_DELAY * failure_count**2, MAX_RETRY_DELAY)
    result = TriageResult(Triage.NEEDS_ACTION, NOT_CLASSIFIED_REASON)
    await _update_due_emails(transaction, emails, result, retry_at=retry_at, failure_count=failure_count)


async def _update_due_emails(
    transaction: UserTransaction,
    emails: Sequence[EmailItem],
    result: TriageResult,
    *,
    retry_at: datetime | None,
    failure_count: int,
) -> list[EmailItem]:
    """Checks the condition again, because the user may have moved a message during the model call."""
    updated_rows = await transaction.session.exec(
        update(EmailItem)
        .where(col(EmailItem.user_id) == transaction.user_id, build_due_condition())
        .where(col(EmailItem.id).in_([email.id for email in emails]))
        .values(
            triage=result.triage,
            triage_source=result.source,
            triage_reason=result.reason,
            triage_memory_ids=result.memory_ids,
            due_at=result.due_at,
            triage_retry_at=retry_at,
            triage_failure_count=failure_count,
            version=transaction.version,
        )
        .returning(col(EmailItem.id))
        .execution_options(synchronize_session=False)
    )
    updated_ids = set(updated_rows.scalars())
    return [email for email in emails if email.id in updated_ids]
