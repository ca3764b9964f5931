"""Attachment metadata and downloads. Their content stays in the mailbox."""

import mimetypes
from collections.abc import AsyncIterator, Iterable
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from app.context import AppContext
from app.errors import NotFoundError
from app.integrations.graph.attachments import open_attachment_stream
from app.integrations.graph.errors import GraphNotFoundError
from app.integrations.graph.resources import GraphAttachment
from app.models.emails import EmailAttachment, EmailItem
from app.services.mail.file_names import sanitize_content_type, sanitize_file_name
from app.services.mail.graph_access import create_graph_client, translate_graph_errors
from app.services.mail.inline_images import select_inline_images


class AttachmentNotFoundError(NotFoundError):
    code = "attachment_not_found"
    message = "The message has no attachment with this id."


@dataclass(frozen=True)
class AttachmentDownload:
    attachment: EmailAttachment
    chunks: AsyncIterator[bytes]


def describe_attachment(attachment: GraphAttachment) -> EmailAttachment:
    name, content_type = sanitize_file_name(attachment.name), attachment.content_type
    if attachment.is_outlook_item:
        # Graph names an attached message after its subject, and returns its content as MIME.
        content_type = content_type or "message/rfc822"
        name = name if name.lower().endswith(".eml") else f"{name}.eml"
    content_type = sanitize_content_type(content_type, name)
    if "." not in name:
        name += mimetypes.guess_extension(content_type) or ""
    return EmailAttachment(id=attachment.id, name=name, content_type=content_type, size=attachment.size)


def describe_listed_attachments(attachments: Iterable[GraphAttachment], html: str) -> list[EmailAttachment]:
    """Omit the images that the body shows, and cloud links, which have no content."""
    files = [attachment for attachment in attachments if not attachment.is_cloud_link]
    inline_ids = {image.id for image in select_inline_images(files, html)}
    return [describe_attachment(file) for file in files if file.id not in inline_ids]


@asynccontextmanager
async def open_attachment_download(
    context: AppContext, user_id: UUID, email_id: str, attachment_id: str
) -> AsyncIterator[AttachmentDownload]:
    async with context.database.read() as session:
        email = await session.get(EmailItem, (user_id, email_id))
    attachments = email.attachments if email else []
    attachment = next((attachment for attachment in attachments if attachment["id"] == attachment_id), None)
    if attachment is None:
        raise AttachmentNotFoundError
    with translate_graph_errors():
        try:
            graph = create_graph_client(context, user_id)
            response = await open_attachment_stream(graph, email_id, attachment_id)
        except GraphNotFoundError as error:
            raise AttachmentNotFoundError from error
    async with aclosing(response):
        yield AttachmentDownload(attachment, response.aiter_bytes())
