"""Syncs a mailbox: new changes first, and older mail in backfill jobs."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, literal, or_, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.jobs import JobRequest
from app.models.emails import MailFolder
from app.models.mail_connections import MailConnection, MailConnectionStatus
from app.models.mail_sync import MailboxSync
from app.services.calendar.sync import sync_calendar
from app.services.mail.folder_sync import sync_folder
from app.services.mail.graph_access import (
    MailboxMissingError,
    MailboxThrottledError,
    create_graph_client,
    translate_graph_errors,
)
from app.services.mail.read_states import find_pending_read_state, push_read_states
from app.services.mail.sync_lease import SyncInterruptedError, SyncLease, acquire_sync_lease

SYNC_INTERVAL = timedelta(minutes=5)
RETRY_DELAY = timedelta(seconds=30)

logger = structlog.get_logger()


async def sync_mailbox(context: AppContext, user_id: UUID) -> None:
    await _run_sync_job(context, user_id, is_backfill=False)


async def backfill_mailbox(context: AppContext, user_id: UUID) -> None:
    await _run_sync_job(context, user_id, is_backfill=True)


async def schedule_mailbox_syncs(context: AppContext) -> None:
    """Enqueue the syncs that are due, including those whose job was lost or whose worker died."""
    now = get_utc_now()
    next_sync_at = now + SYNC_INTERVAL
    due_mailboxes = (
        select(MailConnection.user_id, literal(now), literal(next_sync_at))
        .outerjoin(MailboxSync, col(MailboxSync.user_id) == MailConnection.user_id)
        .where(
            MailConnection.status == MailConnectionStatus.CONNECTED,
            or_(col(MailboxSync.next_sync_at).is_(None), col(MailboxSync.next_sync_at) <= now),
        )
    )
    async with context.database.begin_transaction() as transaction:
        # Postponing keeps workers that fall behind from receiving the same mailbox at every run.
        postponed_rows = await transaction.session.exec(
            insert(MailboxSync)
            .from_select(["user_id", "locked_until", "next_sync_at"], due_mailboxes)
            .on_conflict_do_update(index_elements=["user_id"], set_={"next_sync_at": next_sync_at})
            .returning(col(MailboxSync.user_id))
        )
        for user_id in postponed_rows.scalars():
            transaction.enqueue_job(sync_mailbox, user_id)


async def _run_sync_job(context: AppContext, user_id: UUID, *, is_backfill: bool) -> None:
    """Do nothing if the lease is taken: its holder syncs, and enqueues any backfill that remains."""
    lease = await acquire_sync_lease(context, user_id, is_backfill=is_backfill)
    if lease is None:
        return
    try:
        await run_sync(lease, is_backfill=is_backfill)
    except SyncInterruptedError:
        logger.info("mailbox_sync_interrupted", user_id=str(user_id))
    except AppError as error:
        logger.warning("mailbox_sync_failed", user_id=str(user_id), code=error.code)


async def run_sync(lease: SyncLease, *, is_backfill: bool) -> bool:
    """Sync, release the lease, and return whether pages remain for a backfill job."""
    context, user_id = lease.context, lease.user_id
    next_sync_delay, lock_duration = RETRY_DELAY, timedelta()
    try:
        with translate_graph_errors():
            has_more = await _sync_folders_and_calendar(lease, is_backfill=is_backfill)
        await _record_success(lease)
        next_sync_delay = RETRY_DELAY if has_more else SYNC_INTERVAL
    except MailboxThrottledError as error:
        next_sync_delay = lock_duration = timedelta(seconds=error.retry_after_seconds or 0)
        raise
    except MailboxMissingError:
        await _mark_connection_failed(lease)
        raise
    finally:
        await lease.release(next_sync_delay=next_sync_delay, lock_duration=lock_duration)

    if has_more:
        await context.jobs.enqueue_job(JobRequest(backfill_mailbox, (user_id,)))
    elif is_backfill:
        # Changes made during the backfill are reported only by the next delta round.
        await context.jobs.enqueue_job(JobRequest(sync_mailbox, (user_id,)))
    if await find_pending_read_state(context, user_id):
        await context.jobs.enqueue_job(JobRequest(push_read_states, (user_id,)))
    return has_more


async def _sync_folders_and_calendar(lease: SyncLease, *, is_backfill: bool) -> bool:
    graph = create_graph_client(lease.context, lease.user_id)
    folder_tasks = [
        asyncio.create_task(sync_folder(lease, graph, folder, is_backfill=is_backfill))
        for folder in MailFolder
    ]
    calendar_tasks = [] if is_backfill else [asyncio.create_task(sync_calendar(lease, graph))]
    # Every part ends before an error is raised, so that none of them outlives the lease.
    for result in await asyncio.gather(*folder_tasks, *calendar_tasks, return_exceptions=True):
        if isinstance(result, BaseException):
            raise result
    return any(task.result() for task in folder_tasks)


async def _record_success(lease: SyncLease) -> None:
    async with lease.context.database.begin_transaction() as transaction:
        # The version stays, so that a sync with nothing new sends no row to the devices.
        result = await transaction.session.exec(
            update(MailConnection)
            .where(
                col(MailConnection.user_id) == lease.user_id,
                col(MailConnection.status) == MailConnectionStatus.CONNECTED,
                col(MailConnection.last_sync_at).is_not(None),
            )
            .values(last_sync_at=get_utc_now())
        )
    if result.rowcount == 0:
        # Devices do need the first success, which tells an empty mailbox from one that is still loading.
        async with lease.begin_user_transaction() as user_transaction:
            connection = await user_transaction.session.get_one(MailConnection, lease.user_id)
            connection.status, connection.last_sync_at = MailConnectionStatus.CONNECTED, get_utc_now()
            user_transaction.save_row(connection)


async def _mark_connection_failed(lease: SyncLease) -> None:
    async with lease.begin_user_transaction() as transaction:
        connection = await transaction.session.get_one(MailConnection, lease.user_id)
        connection.status = MailConnectionStatus.ERROR
        transaction.save_row(connection)
