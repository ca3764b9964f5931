"""Settles sends whose outcome is unknown by looking in Sent Items. It never sends anything."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.integrations.graph.errors import GraphError
from app.integrations.outgoing_mail.graph_transport import is_message_sent
from app.models.drafts import Draft, DraftStatus
from app.services.mail.graph_access import create_graph_client
from app.services.sending.leases import lease_draft
from app.services.sending.status import get_backoff, record_sent, reload_attempt, set_status

MAX_RECONCILIATION_DURATION = timedelta(days=2)

logger = structlog.get_logger()


async def record_unconfirmed(context: AppContext, draft: Draft) -> None:
    logger.warning("send_unconfirmed", draft_id=str(draft.id))
    async with context.database.begin_user_transaction(draft.user_id) as transaction:
        if stored_draft := await reload_attempt(transaction, draft, DraftStatus.SENDING):
            set_status(transaction, stored_draft, DraftStatus.UNCONFIRMED)
            stored_draft.due_at = get_utc_now()
            transaction.enqueue_job(reconcile_draft, draft.user_id, draft.id)


async def reconcile_draft(context: AppContext, user_id: UUID, draft_id: UUID) -> None:
    draft = await lease_draft(context, user_id, draft_id, col(Draft.status) == DraftStatus.UNCONFIRMED)
    if draft is None:
        return
    if await _is_in_sent_items(context, draft):
        await record_sent(context, draft)
        return
    now = get_utc_now()
    async with context.database.begin_user_transaction(user_id) as transaction:
        if stored_draft := await reload_attempt(transaction, draft, DraftStatus.UNCONFIRMED):
            is_expired = now - draft.updated_at > MAX_RECONCILIATION_DURATION
            stored_draft.due_at = None if is_expired else now + get_backoff(draft)


async def _is_in_sent_items(context: AppContext, draft: Draft) -> bool:
    assert draft.internet_message_id is not None
    graph = create_graph_client(context, draft.user_id)
    try:
        return await is_message_sent(graph, draft.internet_message_id, draft.provider_draft_id)
    except (GraphError, AppError) as error:
        logger.warning("reconciliation_failed", draft_id=str(draft.id), exc_info=error)
        return False
