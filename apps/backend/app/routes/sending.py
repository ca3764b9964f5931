from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from app.routes.dependencies import Context, CurrentUser
from app.schemas.drafts import DraftPublic, DraftSend, UploadPublic
from app.services.sending import drafts, uploads

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["sending"])


@router.post("/mail/send")
async def send_draft(context: Context, user: CurrentUser, request: DraftSend) -> DraftPublic:
    """Queues the draft. Its outcome arrives in the change feed, or by repeating this request."""
    return DraftPublic.model_validate(await drafts.request_send(context, user, request))


@router.post("/drafts/{draft_id}/discard")
async def discard_draft(context: Context, user: CurrentUser, draft_id: UUID) -> DraftPublic:
    return DraftPublic.model_validate(await drafts.discard_draft(context, user.id, draft_id))


@router.put("/uploads/{upload_id}", max_body_size=uploads.MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_file(
    context: Context,
    user: CurrentUser,
    upload_id: UUID,
    file: UploadFile,
    name: Annotated[str, Form(max_length=1000)] = "",
) -> UploadPublic:
    """`name` overrides the file name of the part, which React Native percent-encodes."""
    return UploadPublic.model_validate(await uploads.store_upload(context, user.id, upload_id, file, name))
