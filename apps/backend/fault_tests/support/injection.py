"""Kills a worker at an exact step, and skips the waiting that precedes recovery."""

from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import select, update

from app.clock import get_utc_now
from app.database.engine import build_engine_url
from app.jobs import JobRequest
from app.models.changes import ChangeCounter
from app.models.conversations import Conversation, Message
from app.models.drafts import Draft
from app.models.emails import EmailItem
from app.models.mail_sync import MailboxSync
from app.models.triage import TriageLease
from app.services.chat.leases import fail_interrupted_replies
from app.services.mail.sync import schedule_mailbox_syncs
from app.services.memories.extraction import enqueue_idle_conversations
from app.services.sending.recovery import enqueue_due_drafts
from app.services.triage.jobs import enqueue_overdue_triage
from fault_tests.support.polling import wait_until
from fault_tests.support.processes import ConnectionPorts

DEADLINE_COLUMNS_BY_RECOVERY_JOB = {
    enqueue_due_drafts: [Draft.due_at],
    schedule_mailbox_syncs: [MailboxSync.locked_until, MailboxSync.next_sync_at],
    enqueue_overdue_triage: [TriageLease.expires_at, EmailItem.triage_retry_at],
    enqueue_idle_conversations: [Conversation.extraction_due_at],
    fail_interrupted_replies: [Message.lease_expires_at],
}
BLOCKED_CONNECTION_QUERY = text(
    "SELECT client_port, inet_server_port() FROM pg_stat_activity "
    "WHERE :process_id = ANY(pg_blocking_pids(pid))"
)


def create_unpooled_engine(database_url):
    """Keeps no connection that a PostgreSQL restart could break."""
    return create_async_engine(build_engine_url(database_url), poolclass=NullPool)


async def fast_forward(context, recovery_job, *members):
    """Ends the members' leases and backoffs, and enqueues the periodic job as the scheduler would."""
    past = get_utc_now() - timedelta(seconds=1)
    for column in DEADLINE_COLUMNS_BY_RECOVERY_JOB[recovery_job]:
        model = column.class_
        async with context.database.open_session() as session:
            await session.exec(
                update(model)
                .where(model.user_id.in_([member.user_id for member in members]), column.is_not(None))
                .values({column: past})
            )
    await context.jobs.enqueue_job(JobRequest(recovery_job))


@asynccontextmanager
async def block_writes(context, member):
    """Pauses the member's next write. Yields a function that waits for it and returns its connection."""
    async with (
        context.database.begin_transaction() as transaction,
        context.database.open_session() as observer,
    ):
        await transaction.session.exec(
            select(ChangeCounter).filter_by(user_id=member.user_id).with_for_update()
        )
        parameters = {"process_id": await transaction.session.scalar(text("SELECT pg_backend_pid()"))}

        async def find_blocked_connection():
            ports = (await observer.exec(BLOCKED_CONNECTION_QUERY, params=parameters)).first()
            return ConnectionPorts(*ports) if ports else None

        yield lambda: wait_until(find_blocked_connection)


async def kill_worker_at_next_write(context, deployment, member, hold):
    """Releases `hold`, and kills the worker inside the transaction that stores the provider's response."""
    await hold.wait_until_reached()
    async with block_writes(context, member) as wait_for_blocked_write:
        hold.release()
        deployment.kill_worker(await wait_for_blocked_write())


async def kill_worker_at_hold(deployment, hold):
    deployment.kill_worker(await hold.wait_until_reached())
