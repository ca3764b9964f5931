from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, or_, select

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.models.emails import EmailItem, RemovedEmail, Triage
from app.models.events import CalendarEvent
from app.models.mail_connections import MailConnection
from app.models.mail_sync import FolderCursor, MailboxSync
from app.services.mail.removal import delete_emails

RETENTION_PERIOD = timedelta(days=30)


def get_retention_cutoff() -> datetime:
    return get_utc_now() - RETENTION_PERIOD


async def prune_expired_mail(context: AppContext) -> None:
    cutoff = get_retention_cutoff()
    is_expired = _build_expiry_condition(cutoff)
    has_expired_mail = select(EmailItem.id).where(EmailItem.user_id == MailConnection.user_id, is_expired)
    async with context.database.open_session() as session:
        user_ids = await session.exec(select(MailConnection.user_id).where(has_expired_mail.exists()))
    for user_id in user_ids:
        async with context.database.begin_user_transaction(user_id) as user_transaction:
            await delete_emails(user_transaction, is_expired)
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(delete(RemovedEmail).where(col(RemovedEmail.removed_at) < cutoff))


def _build_expiry_condition(cutoff: datetime) -> ColumnElement[bool]:
    return and_(
        col(EmailItem.received_at) < cutoff,
        or_(col(EmailItem.triage) != Triage.NEEDS_ACTION, col(EmailItem.handled)),
        # The period restarts when a snooze ends, or an old message would be pruned as soon as it returned.
        or_(col(EmailItem.snoozed_until).is_(None), col(EmailItem.snoozed_until) < cutoff),
    )


async def delete_synced_mail(transaction: UserTransaction) -> None:
    """Delete everything that sync stored. A running sync loses its lease and commits nothing more."""
    for model in (MailboxSync, FolderCursor, RemovedEmail):
        await transaction.session.exec(delete(model).where(col(model.user_id) == transaction.user_id))
    await delete_emails(transaction)
    await transaction.delete_where(CalendarEvent)
