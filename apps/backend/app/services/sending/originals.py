"""The message that a draft answers or forwards."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import literal, tuple_
from sqlmodel import col, select

from app.context import AppContext
from app.errors import NotFoundError
from app.integrations.graph.client import build_message_path
from app.integrations.graph.errors import GraphNotFoundError
from app.integrations.graph.messages import MESSAGE_FIELDS
from app.integrations.graph.resources import GraphMessage
from app.models.emails import EmailBody, EmailItem, MailFolder, RemovedEmail
from app.models.users import User
from app.services.mail.conversion import convert_message
from app.services.mail.graph_access import create_graph_client


class OriginalEmailNotFoundError(NotFoundError):
    code = "email_not_found"
    message = "The message that replyToEmailId or forwardEmailId names does not exist."


@dataclass(frozen=True)
class Original:
    email: EmailItem
    html: str


async def require_known_email(context: AppContext, user_id: UUID, email_id: str) -> None:
    """A message that left the Inbox counts, since it can be archived while its reply is queued."""
    key = (user_id, email_id)
    async with context.database.open_session() as session:
        if await session.get(EmailItem, key) is None and await session.get(RemovedEmail, key) is None:
            raise OriginalEmailNotFoundError


async def load_original(context: AppContext, user: User, email_id: str) -> Original | None:
    """Return the stored message, or else Graph's. None means that it was permanently deleted."""
    async with context.database.open_snapshot_session() as session:
        email = await session.get(EmailItem, (user.id, email_id))
        body = await session.get(EmailBody, (user.id, email_id))
    if email and body:
        return Original(email, body.html)
    path = f"{build_message_path(email_id)}?$select={MESSAGE_FIELDS}"
    try:
        message = await create_graph_client(context, user.id).get(path, GraphMessage)
    except GraphNotFoundError:
        return None
    rows = convert_message(message, user, MailFolder.INBOX)
    return Original(rows.email, rows.body.html)


async def has_later_received_email(context: AppContext, email: EmailItem) -> bool:
    # Graph's times are whole seconds; within one, a reply's index sorts after its parent's.
    is_later = tuple_(col(EmailItem.received_at), col(EmailItem.conversation_index)) > tuple_(
        literal(email.received_at), literal(email.conversation_index)
    )
    async with context.database.open_session() as session:
        later_email_id = await session.scalar(
            select(EmailItem.id)
            .where(EmailItem.user_id == email.user_id, EmailItem.thread_id == email.thread_id)
            .where(EmailItem.folder == MailFolder.INBOX, is_later)
            .limit(1)
        )
    return later_email_id is not None
