"""Applies one page of delta entries, in the same transaction as the cursor that follows it."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from app.database.transactions import Transaction, UserTransaction
from app.models.emails import EmailBody, EmailItem, EmailSearchEntry, Triage
from app.models.mail_sync import FolderCursor
from app.services.mail.conversion import EmailRows, convert_message
from app.services.mail.page_preparation import PreparedPage
from app.services.mail.removal import remove_emails, restore_removed_states
from app.services.mail.retention import get_retention_cutoff
from app.services.mail.sync_lease import SyncLease
from app.services.mail.thread_rules import apply_thread_rules
from app.services.triage.jobs import triage_pending_mail


async def store_page(lease: SyncLease, page: PreparedPage) -> None:
    cursor = page.next_cursor
    completes_enumeration = cursor.enumeration_id is not None and not cursor.has_more
    if not (page.removed_ids or page.complete_messages or page.read_states or completes_enumeration):
        async with lease.begin_transaction() as cursor_transaction:
            await _save_cursor(cursor_transaction, cursor)
        return

    is_in_folder = col(EmailItem.folder) == cursor.folder
    async with lease.begin_user_transaction() as transaction:
        if page.removed_ids:
            await remove_emails(transaction, is_in_folder, col(EmailItem.id).in_(page.removed_ids))
        if page.complete_messages:
            await _store_complete_messages(transaction, page)
        await _update_read_states(transaction, page.read_states)
        if completes_enumeration:
            await remove_emails(
                transaction,
                is_in_folder,
                col(EmailItem.received_at) >= cursor.enumerated_since,
                col(EmailItem.enumeration_id).is_distinct_from(cursor.enumeration_id),
            )
        await _save_cursor(transaction, cursor)


async def _store_complete_messages(transaction: UserTransaction, page: PreparedPage) -> None:
    folder, enumeration_id = page.next_cursor.folder, page.next_cursor.enumeration_id
    stored_rows = await transaction.session.exec(
        select(EmailItem.id, EmailItem.folder).where(
            EmailItem.user_id == transaction.user_id, col(EmailItem.id).in_(page.complete_messages)
        )
    )
    stored_folders = dict(stored_rows.all())
    # A message keeps its id when it moves between Inbox and Sent Items.
    if moved_ids := [
        email_id for email_id, stored_folder in stored_folders.items() if stored_folder != folder
    ]:
        await remove_emails(transaction, col(EmailItem.id).in_(moved_ids))
    if stored_folders and enumeration_id:
        await _mark_enumerated(transaction, list(stored_folders), enumeration_id)

    # A message is unconverted if it was still stored when the page was prepared.
    new_rows = [
        page.converted_rows.get(message.id) or convert_message(message, page.user, folder)
        for message in page.complete_messages.values()
        if stored_folders.get(message.id) != folder
    ]
    for rows in new_rows:
        rows.email.enumeration_id = enumeration_id
    if new_rows:
        await _insert_emails(transaction, new_rows)


async def _insert_emails(transaction: UserTransaction, new_rows: list[EmailRows]) -> None:
    restored_ids = await restore_removed_states(transaction, [rows.email for rows in new_rows])
    # Delta also reports changes to messages that retention has pruned.
    cutoff = get_retention_cutoff()
    kept_rows = [
        rows for rows in new_rows if rows.email.received_at >= cutoff or rows.email.id in restored_ids
    ]
    if not kept_rows:
        return
    emails = [rows.email for rows in kept_rows]
    await apply_thread_rules(transaction, [email for email in emails if email.id not in restored_ids])
    for email in emails:
        transaction.save_row(email)
    await transaction.session.flush()
    # One statement per table: with one per row, each write to the socket waits for the parsing thread's GIL.
    await transaction.session.exec(insert(EmailBody).values([rows.body.model_dump() for rows in kept_rows]))
    await transaction.session.exec(
        insert(EmailSearchEntry).values([rows.search_entry.model_dump() for rows in kept_rows])
    )
    if any(email.triage is Triage.PENDING for email in emails):
        transaction.enqueue_job(triage_pending_mail, transaction.user_id)


async def _update_read_states(transaction: UserTransaction, read_states: dict[str, bool]) -> None:
    for is_read in set(read_states.values()):
        email_ids = [email_id for email_id, state in read_states.items() if state == is_read]
        await transaction.session.exec(
            update(EmailItem)
            .where(
                col(EmailItem.user_id) == transaction.user_id,
                col(EmailItem.id).in_(email_ids),
                col(EmailItem.is_read) != is_read,
                ~col(EmailItem.is_read_pending),
            )
            .values(is_read=is_read, version=transaction.version)
            .execution_options(synchronize_session=False)
        )


async def _mark_enumerated(transaction: UserTransaction, email_ids: list[str], enumeration_id: UUID) -> None:
    await transaction.session.exec(
        update(EmailItem)
        .where(
            col(EmailItem.user_id) == transaction.user_id,
            col(EmailItem.id).in_(email_ids),
        )
        .values(enumeration_id=enumeration_id)
        .execution_options(synchronize_session=False)
    )


async def _save_cursor(transaction: Transaction, cursor: FolderCursor) -> None:
    values = cursor.model_dump()
    await transaction.session.exec(
        insert(FolderCursor)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id", "folder"], set_=values)
    )
