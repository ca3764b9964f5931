"""Writes read changes made in the app to the mailbox. Sync brings in those made elsewhere."""

from uuid import UUID

import httpx
import structlog
from sqlmodel import col, func, select, update

from app.context import AppContext
from app.errors import AppError
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphRejectedError
from app.integrations.graph.messages import update_read_state
from app.jobs import JobRequest
from app.models.emails import EmailItem
from app.services.mail.graph_access import create_graph_client, translate_graph_errors

# "Mark all done" continues in further jobs, so that it does not occupy a worker for minutes.
MAX_UPDATES_PER_JOB = 10
PERMANENT_STATUS_CODES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND)

logger = structlog.get_logger()


async def push_read_states(context: AppContext, user_id: UUID) -> None:
    """After a failure the rows stay pending, and the mailbox's next sync enqueues this job again."""
    graph = create_graph_client(context, user_id)
    for _ in range(MAX_UPDATES_PER_JOB):
        read_state = await find_pending_read_state(context, user_id)
        if read_state is None:
            return
        email_id, is_read = read_state
        try:
            with translate_graph_errors():
                await _push_read_state(graph, email_id, is_read=is_read)
        except AppError as error:
            logger.warning("read_state_not_pushed", code=error.code)
            return
        await _record_pushed_state(context, user_id, email_id, is_read=is_read)
    await context.jobs.enqueue_job(JobRequest(push_read_states, (user_id,)))


async def find_pending_read_state(context: AppContext, user_id: UUID) -> tuple[str, bool] | None:
    async with context.database.open_session() as session:
        # A random row keeps concurrent jobs apart, and one failing message from blocking the others.
        read_states = await session.exec(
            select(EmailItem.id, EmailItem.is_read)
            .where(EmailItem.user_id == user_id, col(EmailItem.is_read_pending))
            .order_by(func.random())
            .limit(1)
        )
    return read_states.first()


async def _push_read_state(graph: GraphClient, email_id: str, *, is_read: bool) -> None:
    try:
        await update_read_state(graph, email_id, is_read=is_read)
    except GraphRejectedError as error:
        if error.status_code not in PERMANENT_STATUS_CODES:
            raise


async def _record_pushed_state(context: AppContext, user_id: UUID, email_id: str, *, is_read: bool) -> None:
    async with context.database.begin_transaction() as transaction:
        # The row stays pending if the user changed it again during the request.
        await transaction.session.exec(
            update(EmailItem)
            .where(col(EmailItem.user_id) == user_id, col(EmailItem.id) == email_id)
            .values(is_read_pending=col(EmailItem.is_read) != is_read)
        )
