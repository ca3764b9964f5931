"""Attachment metadata and downloads. Their content stays in the mailbox."""

import mimetypes
from collections.abc import AsyncIterator, Sequence
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from app.context import AppContext
from app.errors import AppError, NotFoundError
from app.integrations.graph.attachments import open_attachment_stream
from app.integrations.graph.errors import GraphNotFoundError
from app.integrations.graph.resources import GraphAttachment
from app.models.emails import EmailAttachment, EmailItem
from app.services.mail.file_names import sanitize_content_type, sanitize_file_name
from app.services.mail.graph_access import create_graph_client, translate_graph_errors
from app.services.mail.inline_images import select_inline_images

CLOUD_LINK_TYPE = "application/x-cloud-link"


class AttachmentNotFoundError(NotFoundError):
    code = "attachment_not_found"
    message = "The message has no attachment with this id."


class CloudLinkNotDownloadableError(AppError):
    status_code = 409
    code = "cloud_link_not_downloadable"
    message = "The attachment is a link to a cloud file. Graph v1.0 returns neither its URL nor its content."


@dataclass(frozen=True)
class AttachmentDownload:
    attachment: EmailAttachment
    chunks: AsyncIterator[bytes]


def describe_attachment(attachment: GraphAttachment) -> EmailAttachment:
    name, content_type = sanitize_file_name(attachment.name), attachment.content_type
    if attachment.is_cloud_link:
        return EmailAttachment(
            id=attachment.id, name=name, content_type=CLOUD_LINK_TYPE, size=attachment.size
        )
    if attachment.is_outlook_item:
        # Graph names an attached message after its subject, and returns its content as MIME.
        content_type = content_type or "message/rfc822"
        name = name if name.lower().endswith(".eml") else f"{name}.eml"
    content_type = sanitize_content_type(content_type, name)
    if "." not in name:
        name += mimetypes.guess_extension(content_type) or ""
    return EmailAttachment(id=attachment.id, name=name, content_type=content_type, size=attachment.size)


def select_listed_attachments(attachments: Sequence[GraphAttachment], html: str) -> list[GraphAttachment]:
    """Omit what the body already shows: its embedded images and its inline cloud links."""
    images = select_inline_images(attachments, html)
    return [
        attachment
        for attachment in attachments
        if attachment not in images and not (attachment.is_cloud_link and attachment.is_inline)
    ]


def describe_listed_attachments(attachments: Sequence[GraphAttachment], html: str) -> list[EmailAttachment]:
    return [describe_attachment(attachment) for attachment in select_listed_attachments(attachments, html)]


@asynccontextmanager
async def open_attachment_download(
    context: AppContext, user_id: UUID, email_id: str, attachment_id: str
) -> AsyncIterator[AttachmentDownload]:
    async with context.database.open_session() as session:
        email = await session.get(EmailItem, (user_id, email_id))
    attachments = email.attachments if email else []
    attachment = next((attachment for attachment in attachments if attachment["id"] == attachment_id), None)
    if attachment is None:
        raise AttachmentNotFoundError
    if attachment["content_type"] == CLOUD_LINK_TYPE:
        raise CloudLinkNotDownloadableError
    with translate_graph_errors():
        try:
            graph = create_graph_client(context, user_id)
            response = await open_attachment_stream(graph, email_id, attachment_id)
        except GraphNotFoundError as error:
            raise AttachmentNotFoundError from error
    async with aclosing(response):
        yield AttachmentDownload(attachment, response.aiter_bytes())
