from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from app.routes.dependencies import Context, CurrentUser
from app.schemas.base import Page
from app.schemas.emails import (
    EmailBatchUpdate,
    EmailDetail,
    EmailId,
    EmailItemPublic,
    EmailQuery,
    EmailTriageUpdate,
    EmailUpdate,
    MailSyncResult,
)
from app.services.mail import attachments, listing, manual_sync, reading, updates
from app.services.mail.file_names import build_download_headers

router = APIRouter(tags=["mail"])


async def open_attachment(
    context: Context, user: CurrentUser, email_id: EmailId, attachment_id: str
) -> AsyncIterator[attachments.AttachmentDownload]:
    # As a dependency, it closes Graph's response even when the device disconnects before the first byte.
    async with attachments.open_attachment_download(context, user.id, email_id, attachment_id) as download:
        yield download


RequestedAttachment = Annotated[attachments.AttachmentDownload, Depends(open_attachment)]


@router.get("/mail")
async def list_emails(
    context: Context, user: CurrentUser, query: Annotated[EmailQuery, Query()]
) -> Page[EmailItemPublic]:
    return await listing.list_emails(context, user.id, query)


@router.patch("/mail")
async def update_emails(context: Context, user: CurrentUser, body: EmailBatchUpdate) -> Page[EmailItemPublic]:
    return Page(items=await updates.update_emails(context, user.id, body.ids, body, body.triage))


@router.post("/mail/sync")
async def sync_mailbox(context: Context, user: CurrentUser) -> MailSyncResult:
    return await manual_sync.sync_mailbox_now(context, user.id)


@router.get("/mail/{email_id}")
async def get_email(context: Context, user: CurrentUser, email_id: EmailId) -> EmailDetail:
    return await reading.get_email_detail(context, user.id, email_id)


@router.patch("/mail/{email_id}")
async def update_email(
    context: Context, user: CurrentUser, email_id: EmailId, body: EmailUpdate
) -> EmailItemPublic:
    return await updates.update_email(context, user.id, email_id, body)


@router.patch("/mail/{email_id}/triage")
async def update_email_triage(
    context: Context, user: CurrentUser, email_id: EmailId, body: EmailTriageUpdate
) -> EmailItemPublic:
    return await updates.update_email(context, user.id, email_id, EmailUpdate(), body.triage)


@router.get("/mail/{email_id}/attachments/{attachment_id}", response_class=StreamingResponse)
async def download_attachment(download: RequestedAttachment) -> StreamingResponse:
    headers = build_download_headers(download.attachment["name"], download.attachment["content_type"])
    return StreamingResponse(download.chunks, headers=headers)
