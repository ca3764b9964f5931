from secrets import token_urlsafe

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse
from pydantic import Field

from dev.fakes.exchange.mailbox import Mailbox
from dev.fakes.exchange.message import Attachment, Message, UploadSession
from dev.fakes.graph.access import GRAPH_PREFIX, Call, GraphCall
from dev.fakes.graph.errors import GraphError, ItemNotFoundError
from dev.fakes.graph.serialization import serialize_attachment
from dev.fakes.schema import CamelCaseModel, JsonObject
from dev.fakes.services import Fakes

MIN_UPLOAD_SESSION_BYTES = 3_000_000
MAX_DIRECT_UPLOAD_BYTES = 3 * 1024 * 1024
MAX_RANGE_BYTES = 4 * 1024 * 1024

router = APIRouter()


class AttachmentProperties(CamelCaseModel):
    name: str
    content_type: str = "application/octet-stream"
    content_id: str | None = None

    def build_attachment(self, content: bytes) -> Attachment:
        return Attachment(
            name=self.name,
            content=content,
            content_type=self.content_type,
            content_id=self.content_id or None,
        )


class FileAttachment(AttachmentProperties):
    odata_type: str = Field(alias="@odata.type")
    content_bytes: bytes


class AttachmentItem(AttachmentProperties):
    attachment_type: str
    size: int


class UploadSessionRequest(CamelCaseModel):
    attachment_item: AttachmentItem = Field(alias="AttachmentItem")


@router.get("/me/messages/{message_id}/attachments")
async def list_attachments(call: Call, message_id: str) -> JsonObject:
    select = call.request.query_params.get("$select", "")
    attachments = call.get_message(message_id).attachments
    return {"value": [serialize_attachment(attachment, select) for attachment in attachments]}


@router.get("/me/messages/{message_id}/attachments/{attachment_id}")
async def get_attachment(call: Call, message_id: str, attachment_id: str) -> JsonObject:
    select = call.request.query_params.get("$select", "")
    return serialize_attachment(find_attachment(call, message_id, attachment_id), select)


@router.get("/me/messages/{message_id}/attachments/{attachment_id}/$value")
async def get_attachment_content(call: Call, message_id: str, attachment_id: str) -> Response:
    attachment = find_attachment(call, message_id, attachment_id)
    if attachment.is_cloud_link:
        raise GraphError(405, "ErrorInvalidRequest", "A reference attachment has no content.")
    return Response(attachment.content, media_type=attachment.content_type)


@router.post("/me/messages/{message_id}/attachments", status_code=201)
async def create_attachment(call: Call, message_id: str, body: FileAttachment) -> JsonObject:
    if len(body.content_bytes) >= MAX_DIRECT_UPLOAD_BYTES:
        raise GraphError(
            413, "RequestEntityTooLarge", "An attachment of 3 MB or more needs an upload session."
        )
    attachment = body.build_attachment(body.content_bytes)
    attach_to_draft(call.mailbox, call.get_draft(message_id), attachment)
    return serialize_attachment(attachment)


@router.post("/me/messages/{message_id}/attachments/createUploadSession", status_code=201)
async def create_upload_session(call: Call, message_id: str, body: UploadSessionRequest) -> JsonObject:
    item = body.attachment_item
    if item.size < MIN_UPLOAD_SESSION_BYTES:
        code = "ErrorAttachmentSizeShouldNotBeLessThanMinimumSize"
        raise GraphError(400, code, "An upload session needs an attachment of 3 MB or more.")
    session_id = token_urlsafe()
    call.fakes.upload_sessions[session_id] = UploadSession(
        call.mailbox.account.email, call.get_draft(message_id), item.build_attachment(b""), item.size
    )
    upload_url = call.request.url.replace(path=f"{GRAPH_PREFIX}/uploadSessions/{session_id}", query="")
    return {"uploadUrl": str(upload_url), "nextExpectedRanges": ["0-"]}


@router.put("/uploadSessions/{session_id}")
async def upload_range(fakes: Fakes, request: Request, session_id: str) -> Response:
    if "Authorization" in request.headers:
        raise GraphError(401, "InvalidAudienceForResource", "An upload URL takes no Authorization header.")
    session = fakes.upload_sessions.get(session_id)
    if session is None:
        raise ItemNotFoundError
    append_range(session, request.headers.get("Content-Range", ""), await request.body())
    if len(session.received_bytes) < session.total_size:
        return JSONResponse({"nextExpectedRanges": [str(len(session.received_bytes))]})

    del fakes.upload_sessions[session_id]
    session.attachment.content = bytes(session.received_bytes)
    attach_to_draft(fakes.get_mailbox(session.email), session.draft, session.attachment)
    return Response(status_code=201)


def append_range(session: UploadSession, content_range: str, content: bytes) -> None:
    if len(content) >= MAX_RANGE_BYTES:
        raise GraphError(413, "RequestEntityTooLarge", "A range must be under 4 MB.")
    start = len(session.received_bytes)
    expected_range = f"bytes {start}-{start + len(content) - 1}/{session.total_size}"
    if content_range != expected_range:
        raise GraphError(
            400, "InvalidStart", f"Content-Range is '{content_range}', expected '{expected_range}'."
        )
    session.received_bytes += content


def attach_to_draft(mailbox: Mailbox, draft: Message, attachment: Attachment) -> None:
    draft.attachments.append(attachment)
    draft.added_attachment_ids.append(attachment.id)
    mailbox.record_update(draft)


def find_attachment(call: GraphCall, message_id: str, attachment_id: str) -> Attachment:
    for attachment in call.get_message(message_id).attachments:
        if attachment.id == attachment_id:
            return attachment
    raise ItemNotFoundError
