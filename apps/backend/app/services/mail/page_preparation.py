"""The slow work on a page of delta entries, which is done before its transaction starts."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field

import structlog
from sqlmodel import col, select

from app.context import AppContext
from app.integrations.graph.attachments import fetch_attachments_in_batches
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphError
from app.integrations.graph.resources import GraphAttachment, GraphMessage
from app.models.emails import EmailItem
from app.models.mail_sync import FolderCursor
from app.models.users import User
from app.services.mail.attachments import describe_listed_attachments
from app.services.mail.conversion import EmailRows, convert_message

logger = structlog.get_logger()


@dataclass(frozen=True)
class PreparedPage:
    """One outcome per message id, although delta repeats entries and sends partial ones."""

    user: User
    next_cursor: FolderCursor
    removed_ids: set[str] = field(default_factory=set)
    complete_messages: dict[str, GraphMessage] = field(default_factory=dict)
    read_states: dict[str, bool] = field(default_factory=dict)
    # Only for the messages that were not stored yet: the content of a message never changes.
    converted_rows: dict[str, EmailRows] = field(default_factory=dict)


async def prepare_page(
    context: AppContext,
    graph: GraphClient,
    user: User,
    entries: Sequence[GraphMessage],
    next_cursor: FolderCursor,
) -> PreparedPage:
    page = PreparedPage(user, next_cursor)
    for entry in entries:
        _merge_entry(page, entry)
    if page.complete_messages:
        await _convert_new_messages(context, graph, page)
    return page


def _merge_entry(page: PreparedPage, entry: GraphMessage) -> None:
    if not entry.id:
        return
    if entry.removed is not None:
        page.removed_ids.add(entry.id)
        page.complete_messages.pop(entry.id, None)
        return
    if entry.received_date_time is not None:
        page.removed_ids.discard(entry.id)
        page.complete_messages[entry.id] = entry
    if entry.is_read is not None:
        page.read_states[entry.id] = entry.is_read


async def _convert_new_messages(context: AppContext, graph: GraphClient, page: PreparedPage) -> None:
    async with context.database.open_session() as session:
        stored_rows = await session.exec(
            select(EmailItem.id).where(
                EmailItem.user_id == page.user.id, col(EmailItem.id).in_(page.complete_messages)
            )
        )
    stored_ids = set(stored_rows)
    messages = [message for message in page.complete_messages.values() if message.id not in stored_ids]

    def convert_messages() -> list[EmailRows]:
        return [convert_message(message, page.user, page.next_cursor.folder) for message in messages]

    attachments_by_id, converted_rows = await asyncio.gather(
        _list_attachments(graph, [message.id for message in messages if message.has_attachments]),
        asyncio.to_thread(convert_messages),
    )
    page.converted_rows.update((rows.email.id, rows) for rows in converted_rows)
    for email_id, attachments in attachments_by_id.items():
        rows = page.converted_rows[email_id]
        rows.email.attachments = describe_listed_attachments(attachments, rows.body.html)
        rows.email.has_unlisted_attachments = False


async def _list_attachments(graph: GraphClient, message_ids: list[str]) -> dict[str, list[GraphAttachment]]:
    try:
        return await fetch_attachments_in_batches(graph, message_ids)
    except GraphError as error:
        logger.warning("attachments_not_listed", reason=str(error))
        return {}
