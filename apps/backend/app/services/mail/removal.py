"""Deletes stored messages, and keeps the user's decisions about those that may return to the Inbox."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select

from app.database.transactions import UserTransaction
from app.models.emails import EmailItem, MailFolder, RemovedEmail, TriageSource
from app.models.triage import ThreadSummary
from app.services.mail.updates import override_triage


async def delete_emails(transaction: UserTransaction, *conditions: ColumnElement[bool]) -> None:
    """Also delete the summaries of their threads, which repeat their content."""
    thread_ids = select(EmailItem.thread_id).where(EmailItem.user_id == transaction.user_id, *conditions)
    await transaction.delete_where(ThreadSummary, col(ThreadSummary.id).in_(thread_ids))
    await transaction.delete_where(EmailItem, *conditions)


async def remove_emails(transaction: UserTransaction, *conditions: ColumnElement[bool]) -> None:
    """Delta reports a deletion and a move to another folder alike, and either can be undone in Outlook."""
    matches = await transaction.session.exec(
        select(EmailItem).where(EmailItem.user_id == transaction.user_id, *conditions)
    )
    emails = matches.all()
    if not emails:
        return
    transaction.session.add_all(
        RemovedEmail(
            user_id=email.user_id,
            email_id=email.id,
            triage_override=email.triage if email.triage_source is TriageSource.USER else None,
            handled=email.handled,
            snoozed_until=email.snoozed_until,
        )
        for email in emails
        if email.folder is MailFolder.INBOX
    )
    await delete_emails(transaction, *conditions)


async def restore_removed_states(transaction: UserTransaction, new_emails: Sequence[EmailItem]) -> set[str]:
    """Return the ids of the messages that were in the Inbox before."""
    emails_by_id = {email.id: email for email in new_emails if email.folder is MailFolder.INBOX}
    deleted_rows = await transaction.session.exec(
        delete(RemovedEmail)
        .where(col(RemovedEmail.user_id) == transaction.user_id, col(RemovedEmail.email_id).in_(emails_by_id))
        .returning(RemovedEmail)
    )
    restored_ids = set()
    for removed_email in deleted_rows.scalars():
        email = emails_by_id[removed_email.email_id]
        email.handled, email.snoozed_until = removed_email.handled, removed_email.snoozed_until
        if removed_email.triage_override:
            override_triage(email, removed_email.triage_override)
        restored_ids.add(email.id)
    return restored_ids
