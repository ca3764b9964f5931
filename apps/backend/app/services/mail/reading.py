"""Prepares one message for reading."""

import asyncio
from uuid import UUID

import structlog

from app.context import AppContext
from app.errors import AppError
from app.integrations.graph.attachments import fetch_attachments
from app.integrations.graph.errors import GraphError
from app.models.emails import EmailAttachment, EmailBody, EmailItem
from app.schemas.emails import EmailDetail
from app.services.mail.attachments import describe_listed_attachments
from app.services.mail.graph_access import create_graph_client
from app.services.mail.inline_images import (
    download_data_uris,
    embed_data_uris,
    has_inline_images,
    select_inline_images,
)
from app.services.mail.updates import EmailNotFoundError
from app.services.mail_content import sanitize_mail_html

# After this timeout the text is returned without its images.
ATTACHMENT_TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


async def get_email_detail(context: AppContext, user_id: UUID, email_id: str) -> EmailDetail:
    async with context.database.open_session() as session:
        email = await session.get(EmailItem, (user_id, email_id))
        body = await session.get(EmailBody, (user_id, email_id))
    if email is None or body is None:
        raise EmailNotFoundError

    content = await asyncio.to_thread(sanitize_mail_html, body.html, email.subject)
    body_html, quoted_html = content.body_html, content.quoted_html or ""
    is_complete = True
    if email.has_unlisted_attachments or has_inline_images(body_html + quoted_html):
        try:
            async with asyncio.timeout(ATTACHMENT_TIMEOUT_SECONDS):
                email, data_uris = await _load_attachments(context, email, body_html + quoted_html)
            body_html, quoted_html = (embed_data_uris(html, data_uris) for html in (body_html, quoted_html))
        except (AppError, GraphError, TimeoutError) as error:
            logger.warning("attachments_not_loaded", error_type=type(error).__name__)
            is_complete = False
    return EmailDetail(
        **email.model_dump(),
        body_html=body_html,
        quoted_html=quoted_html or None,
        has_remote_images=content.has_remote_images,
        is_complete=is_complete,
    )


async def _load_attachments(
    context: AppContext, email: EmailItem, html: str
) -> tuple[EmailItem, dict[str, str]]:
    """Return the message with its current attachment list, and its inline images by content id."""
    graph = create_graph_client(context, email.user_id)
    attachments = await fetch_attachments(graph, email.id)
    data_uris = await download_data_uris(graph, email.id, select_inline_images(attachments, html))
    listed_attachments = describe_listed_attachments(attachments, html)
    if email.has_unlisted_attachments or listed_attachments != email.attachments:
        email = await _save_attachments(context, email, listed_attachments)
    return email, data_uris


async def _save_attachments(
    context: AppContext, email: EmailItem, attachments: list[EmailAttachment]
) -> EmailItem:
    async with context.database.begin_user_transaction(email.user_id) as transaction:
        current_email = await transaction.session.get(EmailItem, (email.user_id, email.id))
        if current_email is None:
            raise EmailNotFoundError
        current_email.attachments, current_email.has_unlisted_attachments = attachments, False
        transaction.save_row(current_email)
    return current_email
