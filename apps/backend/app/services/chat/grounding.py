"""Loads what a reply is based on."""

from dataclasses import dataclass
from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models.conversations import Message, MessageStatus
from app.models.emails import EmailItem
from app.models.events import CalendarEvent
from app.models.mail_connections import MailConnection, MailConnectionStatus
from app.models.notes import Note
from app.services.calendar.agenda import list_events
from app.services.chat import retrieval
from app.services.chat.exchanges import Exchange
from app.services.mail.search import search_emails
from app.services.memories.retrieval import KnownFact, find_relevant_memories
from app.services.notes.search import search_notes

HISTORY_MESSAGE_COUNT = 20
MATCHING_EMAIL_COUNT = 4
MATCHING_NOTE_COUNT = 3


@dataclass(frozen=True)
class Grounding:
    query: str
    history: list[Message]
    memories: list[KnownFact]
    is_mail_connected: bool
    events: list[CalendarEvent]
    meeting: CalendarEvent | None
    matching_emails: list[EmailItem]
    matching_notes: list[Note]
    needs_action_emails: list[EmailItem]
    waiting_emails: list[EmailItem]


async def load_grounding(context: AppContext, exchange: Exchange, today: date) -> Grounding:
    user = exchange.user
    event_id = exchange.conversation.event_id
    async with context.database.read() as session:
        connection_status = await session.scalar(select(MailConnection.status).filter_by(user_id=user.id))
        meeting = await session.get(CalendarEvent, (user.id, event_id)) if event_id else None
        query = _build_query(exchange.message.content, meeting)
        return Grounding(
            query=query,
            history=await _load_history(session, exchange.message),
            memories=await find_relevant_memories(session, user.id, query),
            is_mail_connected=connection_status not in (None, MailConnectionStatus.NONE),
            events=await list_events(session, user, today),
            meeting=meeting,
            matching_emails=await search_emails(session, user.id, query, limit=MATCHING_EMAIL_COUNT),
            matching_notes=await search_notes(session, user.id, query, limit=MATCHING_NOTE_COUNT),
            needs_action_emails=await retrieval.list_needs_action_emails(session, user.id),
            waiting_emails=await retrieval.list_waiting_emails(session, user.id),
        )


def _build_query(question: str, meeting: CalendarEvent | None) -> str:
    return f"{question}\n{meeting.subject}" if meeting and not meeting.is_private else question


async def _load_history(session: AsyncSession, message: Message) -> list[Message]:
    """Return the messages before `message`, newest first, without failed or empty replies."""
    messages = await session.exec(
        select(Message)
        .filter_by(
            user_id=message.user_id, conversation_id=message.conversation_id, status=MessageStatus.SENT
        )
        .where(Message.created_at < message.created_at, Message.content != "")
        .order_by(col(Message.created_at).desc())
        .limit(HISTORY_MESSAGE_COUNT)
    )
    return list(messages)
