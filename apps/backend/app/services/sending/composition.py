"""Builds the outgoing message of a draft: its text, the quoted original and the attachments."""

from dataclasses import replace
from email.utils import make_msgid
from urllib.parse import quote

from app.context import AppContext
from app.integrations.graph.attachments import download_attachment, fetch_attachments
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphNotFoundError
from app.integrations.graph.resources import GraphAttachment
from app.integrations.outgoing_mail.graph_transport import convert_graph_errors
from app.integrations.outgoing_mail.message import OutgoingAttachment, OutgoingMessage
from app.integrations.outgoing_mail.transport import SendRejectedError
from app.models.drafts import Draft, SendFailure
from app.models.emails import EmailItem, Recipient
from app.models.users import User
from app.services.mail.attachments import describe_attachment, select_listed_attachments
from app.services.mail.graph_access import create_graph_client
from app.services.mail.inline_images import has_inline_images, select_inline_images
from app.services.mail_content import convert_html_to_text
from app.services.sending.originals import Original, load_original
from app.services.sending.quoting import render_quoted_message
from app.services.sending.uploads import MAX_ATTACHMENT_BYTES, list_uploads, read_upload

MESSAGE_ID_PUNCTUATION = "!#$%&'*+/:=?@[]^`{|}"


async def compose_message(context: AppContext, draft: Draft) -> OutgoingMessage:
    async with context.database.open_snapshot_session() as session:
        user = await session.get_one(User, draft.user_id)
        uploads = await list_uploads(session, draft.user_id, draft.upload_ids)
        if len(uploads) < len(set(draft.upload_ids)):
            raise SendRejectedError(SendFailure.ATTACHMENT_MISSING)
        attachments = [await read_upload(session, upload) for upload in uploads]

    local_part, _, domain = user.email.rpartition("@")
    ascii_domain = domain.encode("idna").decode()
    message = OutgoingMessage(
        internet_message_id=make_msgid(domain=ascii_domain),
        sender_name=user.display_name,
        sender_address=f"{local_part}@{ascii_domain}",
        to=draft.to,
        cc=draft.cc,
        bcc=draft.bcc,
        subject=draft.subject,
        body_html=draft.body_html,
        body_text=convert_html_to_text(draft.body_html),
        attachments=attachments,
    )
    original_id = draft.reply_to_email_id or draft.forward_email_id
    if original_id is None:
        return message
    with convert_graph_errors():
        if original := await load_original(context, user, original_id):
            graph = create_graph_client(context, user.id)
            return await _append_original(graph, draft, message, original, user.timezone)
    # A reply is complete without its quotation, and a forward is not.
    if draft.forward_email_id:
        raise SendRejectedError(SendFailure.ORIGINAL_MISSING)
    return message


async def _append_original(
    graph: GraphClient, draft: Draft, message: OutgoingMessage, original: Original, timezone: str
) -> OutgoingMessage:
    email = original.email
    quoted_html = render_quoted_message(email, original.html, timezone)
    try:
        copies = await _copy_attachments(graph, draft, message, email.id, quoted_html)
    except GraphNotFoundError:
        if draft.forward_email_id:
            raise SendRejectedError(SendFailure.ORIGINAL_MISSING) from None
        copies = []
    references = [*email.references, email.internet_message_id] if email.internet_message_id else []
    return replace(
        message,
        body_html=message.body_html + quoted_html,
        body_text=f"{message.body_text}\n\n{convert_html_to_text(quoted_html)}".lstrip(),
        names_by_address=_map_participant_names(email),
        attachments=[*copies, *message.attachments],
        references=[f"<{_escape_message_id(reference)}>" for reference in references],
        reply_to_email_id=draft.reply_to_email_id,
    )


def _map_participant_names(email: EmailItem) -> dict[str, str]:
    sender = Recipient(name=email.from_name, address=email.from_address)
    # Graph repeats the address as the name of a participant who has none.
    return {
        participant["address"].lower(): participant["name"]
        for participant in (*email.to, *email.cc, *email.reply_to, sender)
        if participant["name"].lower() != participant["address"].lower()
    }


async def _copy_attachments(
    graph: GraphClient, draft: Draft, message: OutgoingMessage, original_id: str, quoted_html: str
) -> list[OutgoingAttachment]:
    """Return the inline images of the quoted text and, for a forward, the original's files."""
    if not (draft.forward_email_id or has_inline_images(quoted_html)):
        return []
    attachments = await fetch_attachments(graph, original_id)
    images = select_inline_images(attachments, quoted_html)
    listed_files = select_listed_attachments(attachments, quoted_html) if draft.forward_email_id else []
    files = [file for file in listed_files if file.id not in draft.excluded_attachment_ids]
    if any(file.is_cloud_link for file in files):
        raise SendRejectedError(SendFailure.CLOUD_LINK_NOT_FORWARDED)
    upload_bytes = sum(len(upload.content) for upload in message.attachments)
    if upload_bytes + sum(file.size for file in files) > MAX_ATTACHMENT_BYTES:
        raise SendRejectedError(SendFailure.TOO_LARGE)

    async def download_copy(attachment: GraphAttachment) -> OutgoingAttachment:
        description = describe_attachment(attachment)
        return OutgoingAttachment(
            name=description["name"],
            content_type=description["content_type"],
            content=await download_attachment(graph, original_id, attachment.id),
            content_id=_escape_message_id(attachment.content_id) if attachment in images else None,
        )

    return [await download_copy(attachment) for attachment in (*images, *files)]


def _escape_message_id(message_id: str) -> str:
    """Return a Message-ID or Content-ID that the sender chose without its brackets, safe for a header."""
    escaped_id = quote(message_id.strip().strip("<>"), safe=MESSAGE_ID_PUNCTUATION)
    # "=?" starts an RFC 2047 encoded word, which the email package decodes, line breaks included.
    return escaped_id.replace("=?", "=%3F")
