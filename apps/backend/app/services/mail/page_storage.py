"""Applies one page of delta entries, in the same transaction as the cursor that follows it."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from app.database.transactions import Transaction, UserTransaction
from app.integrations.graph.attachments import fetch_attachments_in_batches
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphError
from app.integrations.graph.resources import GraphAttachment, GraphMessage
from app.models.emails import EmailItem, MailFolder, Triage
from app.models.mail_sync import FolderCursor
from app.models.users import User
from app.services.mail.attachments import describe_listed_attachments
from app.services.mail.conversion import EmailRows, convert_message
from app.services.mail.removal import remove_emails, restore_removed_states
from app.services.mail.retention import get_retention_cutoff
from app.services.mail.sync_lease import SyncLease
from app.services.mail.thread_rules import apply_thread_rules
from app.services.triage.jobs import triage_pending_mail

logger = structlog.get_logger()


@dataclass(frozen=True)
class PageEntries:
    """A page with one outcome per message id, since delta repeats entries and sends partial ones."""

    removed_ids: set[str]
    complete_messages: dict[str, GraphMessage]
    read_states: dict[str, bool]


def merge_entries(entries: Sequence[GraphMessage]) -> PageEntries:
    merged = PageEntries(set(), {}, {})
    for entry in entries:
        if not entry.id:
            continue
        if entry.removed is not None:
            merged.removed_ids.add(entry.id)
            merged.complete_messages.pop(entry.id, None)
            continue
        if entry.received_date_time is not None:
            merged.removed_ids.discard(entry.id)
            merged.complete_messages[entry.id] = entry
        if entry.is_read is not None:
            merged.read_states[entry.id] = entry.is_read
    return merged


async def store_page(
    lease: SyncLease, graph: GraphClient, entries: Sequence[GraphMessage], next_cursor: FolderCursor
) -> None:
    completes_enumeration = next_cursor.enumeration_id is not None and not next_cursor.has_more
    if not entries and not completes_enumeration:
        async with lease.write() as cursor_transaction:
            await _save_cursor(cursor_transaction, next_cursor)
        return

    page = merge_entries(entries)
    is_in_folder = col(EmailItem.folder) == next_cursor.folder
    new_rows = await _build_new_rows(lease, graph, next_cursor.folder, page.complete_messages)
    async with lease.write_for_user() as transaction:
        if page.removed_ids:
            await remove_emails(transaction, is_in_folder, col(EmailItem.id).in_(page.removed_ids))
        if new_rows:
            for rows in new_rows:
                rows.email.enumeration_id = next_cursor.enumeration_id
            await _insert_emails(transaction, new_rows)
        await _update_read_states(transaction, page.read_states)
        if next_cursor.enumeration_id:
            await _mark_enumerated(transaction, list(page.complete_messages), next_cursor.enumeration_id)
        if completes_enumeration:
            await remove_emails(
                transaction,
                is_in_folder,
                col(EmailItem.received_at) >= next_cursor.enumerated_since,
                col(EmailItem.enumeration_id).is_distinct_from(next_cursor.enumeration_id),
            )
        await _save_cursor(transaction, next_cursor)


async def _build_new_rows(
    lease: SyncLease, graph: GraphClient, folder: MailFolder, messages: dict[str, GraphMessage]
) -> list[EmailRows]:
    """The content of a stored message never changes, so only unknown messages are parsed."""
    if not messages:
        return []
    async with lease.context.database.read() as session:
        user = await session.get_one(User, lease.user_id)
        stored_ids = await session.exec(
            select(EmailItem.id).where(
                EmailItem.user_id == user.id, EmailItem.folder == folder, col(EmailItem.id).in_(messages)
            )
        )
    new_messages = [messages[message_id] for message_id in messages.keys() - set(stored_ids)]
    new_rows, attachments_by_id = await asyncio.gather(
        asyncio.to_thread(lambda: [convert_message(message, user, folder) for message in new_messages]),
        _list_attachments(graph, [message.id for message in new_messages if message.has_attachments]),
    )
    for rows in new_rows:
        if rows.email.id in attachments_by_id:
            attachments = attachments_by_id[rows.email.id]
            rows.email.attachments = describe_listed_attachments(attachments, rows.body.html)
            rows.email.has_unlisted_attachments = False
    return new_rows


async def _list_attachments(graph: GraphClient, message_ids: list[str]) -> dict[str, list[GraphAttachment]]:
    try:
        return await fetch_attachments_in_batches(graph, message_ids)
    except GraphError as error:
        logger.warning("attachments_not_listed", reason=str(error))
        return {}


async def _insert_emails(transaction: UserTransaction, new_rows: list[EmailRows]) -> None:
    # A message that moved between Inbox and Sent Items keeps its id, and may still be stored in the other.
    await remove_emails(transaction, col(EmailItem.id).in_([rows.email.id for rows in new_rows]))
    restored_ids = await restore_removed_states(transaction, [rows.email for rows in new_rows])
    # Delta also reports changes to messages that retention has pruned.
    cutoff = get_retention_cutoff()
    kept_rows = [
        rows for rows in new_rows if rows.email.received_at >= cutoff or rows.email.id in restored_ids
    ]
    emails = [rows.email for rows in kept_rows]
    for email in emails:
        transaction.save(email)
    await transaction.session.flush()
    transaction.session.add_all(row for rows in kept_rows for row in (rows.body, rows.search_entry))
    await apply_thread_rules(transaction, [email for email in emails if email.id not in restored_ids])
    if any(email.triage is Triage.PENDING for email in emails):
        transaction.enqueue(triage_pending_mail, transaction.user_id)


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
            col(EmailItem.enumeration_id).is_distinct_from(enumeration_id),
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
