"""What the user can do with a draft: send it, send it again, or discard it."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError, NotFoundError
from app.integrations.graph.errors import GraphError
from app.models.drafts import Draft, DraftStatus
from app.models.users import User
from app.schemas.drafts import DraftSend
from app.services.mail.manual_sync import sync_mailbox_now
from app.services.mail_content import sanitize_rich_text
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.sending.delivery import deliver_draft
from app.services.sending.originals import has_later_received_email, load_original, require_known_email
from app.services.sending.retention import erase_draft_content
from app.services.sending.status import set_status
from app.services.sending.uploads import MAX_ATTACHMENT_BYTES, AttachmentsTooLargeError, list_uploads

SEND_RATE_LIMIT = RateLimit("send", 300, timedelta(minutes=10))
AWAITING_USER_STATUSES = {DraftStatus.FAILED, DraftStatus.HELD, DraftStatus.UNCONFIRMED}


async def request_send(context: AppContext, user: User, request: DraftSend) -> Draft:
    """Start request.attempt of the draft. A replay only returns the draft's status."""
    async with context.database.open_session() as session:
        stored_draft = await session.get(Draft, (user.id, request.id))
    if stored_draft and not _accepts_attempt(stored_draft, request.attempt):
        return stored_draft

    await enforce_rate_limit(context, SEND_RATE_LIMIT, user.id)
    await _validate_references(context, user.id, request)
    is_held = await _has_unseen_mail(context, user, request.last_seen_email_id)
    draft = Draft(
        **request.model_dump(exclude={"body_html", "last_seen_email_id"}),
        user_id=user.id,
        body_html=sanitize_rich_text(request.body_html),
        status=DraftStatus.HELD if is_held else DraftStatus.SENDING,
        due_at=None if is_held else get_utc_now(),
    )

    async with context.database.begin_user_transaction(user.id) as transaction:
        # A concurrent request may have started this attempt before the user's lock was taken.
        stored_draft = await transaction.session.get(Draft, (user.id, request.id))
        if stored_draft and not _accepts_attempt(stored_draft, request.attempt):
            return stored_draft
        draft = await transaction.session.merge(draft)
        transaction.save_row(draft)
        if not is_held:
            transaction.enqueue_job(deliver_draft, user.id, draft.id)
    return draft


async def discard_draft(context: AppContext, user_id: UUID, draft_id: UUID) -> Draft:
    """Discard a draft that awaits the user's decision, and return any other draft unchanged."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        draft = await transaction.session.get(Draft, (user_id, draft_id))
        if draft is None:
            raise NotFoundError
        if draft.status in AWAITING_USER_STATUSES:
            set_status(transaction, draft, DraftStatus.DISCARDED)
            await erase_draft_content(transaction, draft)
    return draft


def _accepts_attempt(draft: Draft, attempt: int) -> bool:
    return attempt > draft.attempt and draft.status in AWAITING_USER_STATUSES


async def _validate_references(context: AppContext, user_id: UUID, request: DraftSend) -> None:
    if original_id := request.reply_to_email_id or request.forward_email_id:
        await require_known_email(context, user_id, original_id)
    async with context.database.open_session() as session:
        uploads = await list_uploads(session, user_id, request.upload_ids)
    size = sum(upload.size for upload in uploads)
    if size > MAX_ATTACHMENT_BYTES:
        raise AttachmentsTooLargeError(size)


async def _has_unseen_mail(context: AppContext, user: User, last_seen_email_id: str | None) -> bool:
    if last_seen_email_id is None:
        return False
    # The stored thread can be a sync interval old. If the sync fails, the stored thread decides.
    with suppress(AppError):
        await sync_mailbox_now(context, user.id)
    try:
        # The message that the user saw last may have been archived since, so that only Graph has it.
        last_seen = await load_original(context, user, last_seen_email_id)
    except (AppError, GraphError):
        return False
    return last_seen is not None and await has_later_received_email(context, last_seen.email)
