"""Syncs one folder as a pipeline: one page is stored while the next is prepared and a third downloads."""

from collections.abc import AsyncIterator

import httpx
from sqlmodel import func, select

from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import (
    DeltaCursorExpiredError,
    ForeignLinkError,
    GraphError,
    GraphNotFoundError,
    GraphRejectedError,
)
from app.integrations.graph.messages import (
    PAGE_SIZE,
    MessagePage,
    build_message_list_path,
    fetch_message_page,
)
from app.models.emails import EmailItem, MailFolder
from app.models.mail_sync import FolderCursor
from app.models.users import User
from app.services.mail.folder_cursors import advance_cursor, start_enumeration
from app.services.mail.page_preparation import PreparedPage, prepare_page
from app.services.mail.page_storage import store_page
from app.services.mail.prefetching import prefetch_items
from app.services.mail.sync_lease import SyncLease

# One run stops here and leaves the rest to a backfill job, so that mailboxes take turns on a worker.
MAX_PAGES_PER_RUN = 40


async def sync_folder(lease: SyncLease, graph: GraphClient, folder: MailFolder, *, is_backfill: bool) -> bool:
    """Return whether pages remain. Outside a backfill, an enumeration stops after its first full page."""
    async with lease.context.database.open_session() as session:
        cursor = await session.get(FolderCursor, (lease.user_id, folder))
    if cursor is not None:
        if is_backfill and not cursor.has_more:
            return False
        if not is_backfill and cursor.has_more and cursor.enumeration_id:
            await _store_newest_messages(lease, graph, cursor)
        try:
            return await _store_pages(lease, graph, cursor, is_backfill=is_backfill)
        except GraphError as error:
            if not _is_cursor_unusable(error):
                raise
    return await _store_pages(lease, graph, start_enumeration(lease.user_id, folder), is_backfill=is_backfill)


async def _store_newest_messages(lease: SyncLease, graph: GraphClient, cursor: FolderCursor) -> None:
    """Delta reports new mail only once the enumeration has ended, so until then the message list does."""
    async with lease.context.database.open_session() as session:
        user = await session.get_one(User, lease.user_id)
        newest_received_at = await session.scalar(
            select(func.max(EmailItem.received_at)).filter_by(user_id=user.id, folder=cursor.folder)
        )
    path = build_message_list_path(cursor.folder, newest_received_at or cursor.enumerated_since)
    page = await fetch_message_page(graph, path)
    await store_page(lease, await prepare_page(lease.context, graph, user, page.value, cursor))


def _is_cursor_unusable(error: GraphError) -> bool:
    is_malformed = isinstance(error, GraphRejectedError) and error.status_code == httpx.codes.BAD_REQUEST
    return is_malformed or isinstance(error, DeltaCursorExpiredError | GraphNotFoundError | ForeignLinkError)


async def _store_pages(
    lease: SyncLease, graph: GraphClient, cursor: FolderCursor, *, is_backfill: bool
) -> bool:
    async with (
        prefetch_items(_download_pages(graph, cursor, is_backfill=is_backfill)) as downloads,
        prefetch_items(_prepare_pages(lease, graph, downloads)) as pages,
    ):
        async for page in pages:
            await store_page(lease, page)
    return page.next_cursor.has_more


async def _download_pages(
    graph: GraphClient, cursor: FolderCursor, *, is_backfill: bool
) -> AsyncIterator[tuple[MessagePage, FolderCursor]]:
    """Yield at least one page, each with the cursor that follows it."""
    entry_count = 0
    for _ in range(MAX_PAGES_PER_RUN):
        page = await fetch_message_page(graph, cursor.link)
        cursor = advance_cursor(cursor, page)
        yield page, cursor
        entry_count += len(page.value)
        has_first_page = cursor.enumeration_id is not None and entry_count >= PAGE_SIZE
        if not cursor.has_more or (has_first_page and not is_backfill):
            return


async def _prepare_pages(
    lease: SyncLease, graph: GraphClient, downloads: AsyncIterator[tuple[MessagePage, FolderCursor]]
) -> AsyncIterator[PreparedPage]:
    async with lease.context.database.open_session() as session:
        user = await session.get_one(User, lease.user_id)
    async for page, next_cursor in downloads:
        yield await prepare_page(lease.context, graph, user, page.value, next_cursor)
