"""Drafts from MIME, and sending them."""

import binascii
from base64 import b64decode
from email.message import EmailMessage

from fastapi import APIRouter, Response

from dev.fakes.exchange.composition import MIME_POLICY, add_attachment, build_thread_headers
from dev.fakes.exchange.conversion import convert_mime
from dev.fakes.exchange.message import Delivery, Message, parse_mime
from dev.fakes.exchange.transport import submit_message
from dev.fakes.graph.access import Call, GraphCall
from dev.fakes.graph.errors import GraphError, ThrottledError
from dev.fakes.graph.serialization import serialize_message
from dev.fakes.schema import JsonObject

MAX_REQUEST_BYTES = 4 * 1024 * 1024

router = APIRouter()


@router.post("/me/messages", status_code=201)
async def create_draft(call: Call) -> JsonObject:
    return serialize_message(call, store_draft(call, await read_mime(call)))


@router.post("/me/messages/{message_id}/createReply", status_code=201)
@router.post("/me/messages/{message_id}/createForward", status_code=201)
async def create_response_draft(call: Call, message_id: str) -> JsonObject:
    original = call.get_message(message_id)
    mime = await read_mime(call)
    for name, value in build_thread_headers(original).items():
        if name not in mime:
            mime[name] = value
    return serialize_message(call, store_draft(call, mime))


@router.post("/me/messages/{message_id}/send")
async def send_draft(call: Call, message_id: str) -> Response:
    draft = call.get_draft(message_id)
    recipients = [recipient.address for recipient in draft.to + draft.cc + draft.bcc]
    if not recipients:
        raise GraphError(400, "ErrorInvalidRecipients", "The message has no recipients.")

    delivery = Delivery(raw_mime=assemble_mime(draft), recipients=recipients)
    match submit_message(call.fakes, call.mailbox, delivery, draft):
        case "rejected":
            raise GraphError(400, "ErrorInvalidRecipients", "At least one recipient is not valid.")
        case "throttled":
            raise ThrottledError(call.mailbox.behavior.retry_after_seconds)
        case "timed_out":
            raise GraphError(504, "UnknownError", "The gateway timed out.")
        case "accepted":
            return Response(status_code=202)


async def read_mime(call: GraphCall) -> EmailMessage:
    body = await call.request.body()
    if len(body) > MAX_REQUEST_BYTES:
        raise GraphError(413, "RequestEntityTooLarge", f"The request exceeds {MAX_REQUEST_BYTES} bytes.")
    if not call.request.headers.get("Content-Type", "").startswith("text/plain"):
        raise GraphError(400, "BadRequest", "MIME content needs Content-Type: text/plain.")
    try:
        return parse_mime(b64decode(b"".join(body.split()), validate=True))
    except binascii.Error as error:
        raise GraphError(400, "ErrorMimeContentInvalidBase64String", "Invalid base64 string.") from error


def store_draft(call: GraphCall, mime: EmailMessage) -> Message:
    draft = convert_mime(mime.as_bytes(policy=MIME_POLICY), "drafts")
    if "Message-ID" not in mime:
        mime["Message-ID"] = draft.internet_message_id
    draft.draft_mime = mime.as_bytes(policy=MIME_POLICY)
    draft.is_draft = True
    return call.mailbox.add_message(draft)


def assemble_mime(draft: Message) -> bytes:
    mime = parse_mime(draft.draft_mime)
    for attachment in draft.attachments:
        if attachment.id in draft.added_attachment_ids:
            add_attachment(mime, attachment)
    return mime.as_bytes()
