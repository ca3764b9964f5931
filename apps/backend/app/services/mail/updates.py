"""The user's changes to messages: read, done, snoozed and moved to the other group."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.context import AppContext
from app.errors import NotFoundError
from app.models.emails import EmailItem, MailFolder, Triage, TriageSource
from app.schemas.emails import EmailItemPublic, EmailUpdate
from app.services.mail.read_states import push_read_states

OVERRIDE_REASON = "Moved by you"


class EmailNotFoundError(NotFoundError):
    code = "email_not_found"
    message = "The mailbox has no synced message with this id."


async def update_email(
    context: AppContext, user_id: UUID, email_id: str, update: EmailUpdate, triage: Triage | None = None
) -> EmailItemPublic:
    emails = await update_emails(context, user_id, [email_id], update, triage)
    if not emails:
        raise EmailNotFoundError
    return emails[0]


async def update_emails(
    context: AppContext, user_id: UUID, email_ids: Sequence[str], update: EmailUpdate, triage: Triage | None
) -> list[EmailItemPublic]:
    """Skip unknown ids: a message can be deleted in Outlook while the change waits in the device's outbox."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        matches = await transaction.session.exec(
            select(EmailItem).where(EmailItem.user_id == user_id, col(EmailItem.id).in_(email_ids))
        )
        emails = matches.all()
        for email in emails:
            _apply_update(email, update)
            if triage and email.folder is MailFolder.INBOX:
                override_triage(email, triage)
            if transaction.session.is_modified(email):
                transaction.save_row(email)
        if any(email.is_read_pending for email in emails):
            transaction.enqueue_job(push_read_states, user_id)
    return [EmailItemPublic.model_validate(email) for email in emails]


def override_triage(email: EmailItem, triage: Triage) -> None:
    if email.triage is Triage.PENDING or email.triage_failure_count > 0:
        email.triage_reason = OVERRIDE_REASON
    email.triage, email.triage_source, email.triage_retry_at = triage, TriageSource.USER, None


def _apply_update(email: EmailItem, update: EmailUpdate) -> None:
    is_read = update.is_read
    if update.handled is not None:
        email.handled = update.handled
    if update.handled:
        email.snoozed_until = None
        is_read = True if is_read is None else is_read
    if "snoozed_until" in update.model_fields_set:
        email.snoozed_until = update.snoozed_until
    if is_read is not None and is_read != email.is_read:
        email.is_read, email.is_read_pending = is_read, True
