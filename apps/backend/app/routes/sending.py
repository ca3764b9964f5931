from uuid import UUID

from fastapi import APIRouter, UploadFile

from app.routes.dependencies import Context, CurrentUser
from app.schemas.drafts import DraftPublic, DraftSend, UploadPublic
from app.services.sending import drafts, uploads

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["sending"])


@router.post("/mail/send")
async def send_draft(context: Context, user: CurrentUser, request: DraftSend) -> DraftPublic:
    """Queues the draft. Its outcome arrives in the change feed, or by repeating this request."""
    return DraftPublic.model_validate(await drafts.request_send(context, user.id, request))


@router.post("/drafts/{draft_id}/discard")
async def discard_draft(context: Context, user: CurrentUser, draft_id: UUID) -> DraftPublic:
    return DraftPublic.model_validate(await drafts.discard_draft(context, user.id, draft_id))


@router.put("/uploads/{upload_id}", max_body_size=uploads.MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_file(context: Context, user: CurrentUser, upload_id: UUID, file: UploadFile) -> UploadPublic:
    return UploadPublic.model_validate(await uploads.store_upload(context, user.id, upload_id, file))
