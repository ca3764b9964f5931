"""Read-only tools. Each query is scoped to the requesting user."""

from collections.abc import Sequence
from datetime import date

from pydantic import Field

from app.models.conversations import ReplyActivity
from app.services.calendar.agenda import list_events
from app.services.chat import retrieval
from app.services.chat.context_writer import ContextWriter
from app.services.chat.sources import Source
from app.services.chat.tools.base import Tool, ToolContext
from app.services.mail.search import search_emails
from app.services.notes.search import search_notes

SEARCH_RESULT_COUNT = 6
SOURCE_HEADER_TOKENS = 80
MIN_EXCERPT_TOKENS = 100


class SearchMail(Tool):
    name = "search_mail"
    description = "Find the user's mail by keywords in the sender, subject or text."

    query: str = Field(min_length=1)

    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str:
        context.progress.report_activity(ReplyActivity.SEARCH_MAIL)
        async with context.database.open_session() as session:
            emails = await search_emails(session, context.user.id, self.query, limit=SEARCH_RESULT_COUNT)
        return _write_sources(context, emails, max_result_tokens, self.query)


class ReadThread(Tool):
    name = "read_thread"
    description = "Read the thread of a mail, newest message first."

    mail_id: str

    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str:
        email = context.get_email(self.mail_id)
        context.progress.report_activity(ReplyActivity.READ_THREAD)
        async with context.database.open_session() as session:
            emails = await retrieval.list_thread_emails(session, context.user.id, email.thread_id)
        return _write_sources(context, emails, max_result_tokens)


class SearchNotes(Tool):
    name = "search_notes"
    description = "Find the user's notes by keywords."

    query: str = Field(min_length=1)

    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str:
        context.progress.report_activity(ReplyActivity.SEARCH_NOTES)
        async with context.database.open_session() as session:
            notes = await search_notes(session, context.user.id, self.query, limit=SEARCH_RESULT_COUNT)
        return _write_sources(context, notes, max_result_tokens, self.query)


class ListEvents(Tool):
    name = "list_events"
    description = "List calendar events. Only yesterday to 7 days ahead is known."

    first_date: date = Field(lt=date(9999, 1, 1))
    day_count: int = Field(default=1, ge=1, le=14)

    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str:
        context.progress.report_activity(ReplyActivity.LIST_EVENTS)
        async with context.database.open_session() as session:
            events = await list_events(session, context.user, self.first_date, self.day_count)
        writer = ContextWriter(context.progress.sources, context.timezone, max_result_tokens)
        for event in events:
            writer.write_event(event)
        return writer.text or "No events."


def _write_sources(context: ToolContext, sources: Sequence[Source], max_tokens: int, query: str = "") -> str:
    if not sources:
        return "No results."
    writer = ContextWriter(context.progress.sources, context.timezone, max_tokens)
    excerpt_tokens = max(max_tokens // len(sources) - SOURCE_HEADER_TOKENS, MIN_EXCERPT_TOKENS)
    for source in sources:
        writer.write_source(source, excerpt_tokens, query)
    return writer.text
