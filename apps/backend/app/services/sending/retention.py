"""Erases the content of drafts and uploads that are no longer needed."""

from datetime import timedelta

from sqlmodel import col, delete, exists, func, select

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.models.drafts import Draft, DraftStatus
from app.models.uploads import Upload
from app.services.sending.uploads import delete_uploads

SENT_CONTENT_RETENTION = timedelta(days=1)
UNREFERENCED_UPLOAD_RETENTION = timedelta(days=7)


async def erase_draft_content(transaction: UserTransaction, draft: Draft) -> None:
    """The row stays, so that a late replay of its id still sends nothing."""
    await delete_uploads(transaction.session, draft.user_id, draft.upload_ids)
    draft.to, draft.cc, draft.bcc, draft.upload_ids = [], [], [], []
    draft.subject = draft.body_html = ""
    transaction.save_row(draft)


async def erase_sent_drafts(context: AppContext) -> None:
    async with context.database.open_session() as session:
        keys = await session.exec(
            select(Draft.user_id, Draft.id).where(
                Draft.status == DraftStatus.SENT,
                Draft.updated_at < get_utc_now() - SENT_CONTENT_RETENTION,
                func.cardinality(col(Draft.to) + Draft.cc + Draft.bcc) > 0,
            )
        )
    for user_id, draft_id in keys:
        async with context.database.begin_user_transaction(user_id) as transaction:
            await erase_draft_content(
                transaction, await transaction.session.get_one(Draft, (user_id, draft_id))
            )


async def prune_uploads(context: AppContext) -> None:
    is_referenced = exists().where(
        col(Draft.user_id) == Upload.user_id, col(Upload.id) == func.any(Draft.upload_ids)
    )
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            delete(Upload).where(
                col(Upload.created_at) < get_utc_now() - UNREFERENCED_UPLOAD_RETENTION, ~is_referenced
            )
        )
