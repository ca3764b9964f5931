"""Loads what a reply is based on."""

import asyncio
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlmodel import bindparam, select

from app.context import AppContext
from app.models.conversations import Conversation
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

MATCHING_EMAIL_COUNT = 4
MATCHING_NOTE_COUNT = 3

MAIL_STATUS_QUERY = select(MailConnection.status).where(MailConnection.user_id == bindparam("user_id"))


@dataclass(frozen=True)
class Grounding:
    query: str
    history: list[retrieval.EarlierMessage]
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
    meeting = await _load_meeting(context, exchange.conversation)
    query = _build_query(exchange.message.content, meeting)
    async with asyncio.TaskGroup() as tasks:
        # The full-text searches take longest, so they run beside the other queries.
        matching_emails = tasks.create_task(_find_matching_emails(context, user.id, query))
        matching_notes = tasks.create_task(_find_matching_notes(context, user.id, query))
        async with context.database.open_session() as session:
            history = await retrieval.list_earlier_messages(session, exchange.message)
            memories = await find_relevant_memories(session, user.id, query)
            mail_status = await session.scalar(MAIL_STATUS_QUERY, {"user_id": user.id})
            events = await list_events(session, user, today)
            needs_action_emails = await retrieval.list_needs_action_emails(session, user.id)
            waiting_emails = await retrieval.list_waiting_emails(session, user.id)
    return Grounding(
        query=query,
        history=history,
        memories=memories,
        is_mail_connected=mail_status not in (None, MailConnectionStatus.NONE),
        events=events,
        meeting=meeting,
        matching_emails=matching_emails.result(),
        matching_notes=matching_notes.result(),
        needs_action_emails=needs_action_emails,
        waiting_emails=waiting_emails,
    )


async def _load_meeting(context: AppContext, conversation: Conversation) -> CalendarEvent | None:
    if conversation.event_id is None:
        return None
    async with context.database.open_session() as session:
        return await session.get(CalendarEvent, (conversation.user_id, conversation.event_id))


async def _find_matching_emails(context: AppContext, user_id: UUID, query: str) -> list[EmailItem]:
    async with context.database.open_session() as session:
        return await search_emails(session, user_id, query, limit=MATCHING_EMAIL_COUNT)


async def _find_matching_notes(context: AppContext, user_id: UUID, query: str) -> list[Note]:
    async with context.database.open_session() as session:
        return await search_notes(session, user_id, query, limit=MATCHING_NOTE_COUNT)


def _build_query(question: str, meeting: CalendarEvent | None) -> str:
    return f"{question}\n{meeting.subject}" if meeting and not meeting.is_private else question
