"""A sync that a request waits for."""

import asyncio
import math
from uuid import UUID

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.models.mail_sync import MailboxSync
from app.schemas.emails import MailSyncResult
from app.services.mail.graph_access import MailboxThrottledError
from app.services.mail.sync import run_sync
from app.services.mail.sync_lease import SyncLease, acquire_sync_lease

LEASE_WAIT_SECONDS = 15
LEASE_POLL_SECONDS = 0.05


class SyncInProgressError(AppError):
    status_code = 503
    code = "sync_in_progress"
    message = f"Another sync of this mailbox did not finish within {LEASE_WAIT_SECONDS} seconds."


async def sync_mailbox_now(context: AppContext, user_id: UUID) -> MailSyncResult:
    """Return once new mail is stored, or once a backfill has stored its first page."""
    lease = await _wait_for_lease(context, user_id)
    is_backfilling = await run_sync(lease, is_backfill=False)
    return MailSyncResult(synced_at=get_utc_now(), is_backfilling=is_backfilling)


async def _wait_for_lease(context: AppContext, user_id: UUID) -> SyncLease:
    """A running sync is awaited rather than joined, because it may predate the newest mail."""
    deadline = asyncio.get_running_loop().time() + LEASE_WAIT_SECONDS
    while asyncio.get_running_loop().time() < deadline:
        if lease := await acquire_sync_lease(context, user_id):
            return lease
        async with context.database.open_session() as session:
            state = await session.get(MailboxSync, user_id)
        if state and not state.lease_id and state.locked_until > get_utc_now():
            remaining_seconds = (state.locked_until - get_utc_now()).total_seconds()
            raise MailboxThrottledError(retry_after_seconds=math.ceil(remaining_seconds))
        await asyncio.sleep(LEASE_POLL_SECONDS)
    raise SyncInProgressError(retry_after_seconds=LEASE_WAIT_SECONDS)
