"""Status changes of a send attempt. Each runs under the user's lock and ignores a superseded attempt."""

from datetime import timedelta

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.models.activity import ActivityType
from app.models.drafts import Draft, DraftStatus
from app.services.activity import record_activity
from app.services.mail.sync import sync_mailbox
from app.services.sending.uploads import delete_uploads

MIN_BACKOFF = timedelta(seconds=2)
MAX_BACKOFF = timedelta(minutes=15)
# The copy in Sent Items lags behind the send.
SENT_COPY_SYNC_DELAYS_SECONDS = (0, 15)


def set_status(transaction: UserTransaction, draft: Draft, status: DraftStatus) -> None:
    draft.status = status
    draft.updated_at = get_utc_now()
    draft.due_at = None
    transaction.save_row(draft)


def get_backoff(draft: Draft) -> timedelta:
    """Grows exponentially, since it is proportional to the time spent in the current status."""
    return min(max((get_utc_now() - draft.updated_at) / 2, MIN_BACKOFF), MAX_BACKOFF)


async def reload_attempt(transaction: UserTransaction, draft: Draft, *statuses: DraftStatus) -> Draft | None:
    """Return the stored row if it still has the attempt of draft and one of statuses."""
    stored_draft = await transaction.session.get_one(Draft, (draft.user_id, draft.id))
    is_current = stored_draft.attempt == draft.attempt and stored_draft.status in statuses
    return stored_draft if is_current else None


async def record_sent(context: AppContext, draft: Draft) -> None:
    async with context.database.begin_user_transaction(draft.user_id) as transaction:
        stored_draft = await reload_attempt(transaction, draft, DraftStatus.SENDING, DraftStatus.UNCONFIRMED)
        if stored_draft is None:
            return
        set_status(transaction, stored_draft, DraftStatus.SENT)
        await delete_uploads(transaction.session, draft.user_id, draft.upload_ids)
        if draft.ai_assisted:
            await record_activity(transaction, ActivityType.AI_DRAFT_SENT, draft.id)
        for delay_seconds in SENT_COPY_SYNC_DELAYS_SECONDS:
            transaction.enqueue_job(sync_mailbox, draft.user_id, delay_seconds=delay_seconds)
