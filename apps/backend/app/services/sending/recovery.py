from sqlmodel import col, select

from app.clock import get_utc_now
from app.context import AppContext
from app.models.drafts import Draft, DraftStatus
from app.services.sending.delivery import deliver_draft
from app.services.sending.reconciliation import reconcile_draft


async def enqueue_due_drafts(context: AppContext) -> None:
    """Resume each draft whose job was lost, whose worker was killed, or whose backoff has ended."""
    async with context.database.begin_transaction() as transaction:
        due_drafts = await transaction.session.exec(
            select(Draft.user_id, Draft.id, Draft.status).where(col(Draft.due_at) <= get_utc_now())
        )
        for user_id, draft_id, status in due_drafts:
            job = deliver_draft if status is DraftStatus.SENDING else reconcile_draft
            transaction.enqueue_job(job, user_id, draft_id)
