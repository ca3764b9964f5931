"""Writes mail, notes and events as delimited data, within a token budget."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from app.ai.keywords import extract_stems
from app.ai.prompting import delimit_untrusted
from app.ai.token_budget import estimate_tokens, truncate_to_tokens
from app.clock import get_utc_now
from app.models.emails import EmailItem, MailFolder, Recipient, Triage
from app.models.events import CalendarEvent
from app.models.notes import Note
from app.services.chat.sources import Source, SourceRegistry

MAX_LISTED_PEOPLE = 8
EXCERPT_LEAD_LENGTH = 200


class ContextWriter:
    """Skips each item that exceeds the remaining budget, and registers only the sources that it wrote."""

    def __init__(self, sources: SourceRegistry, timezone: ZoneInfo, max_tokens: int) -> None:
        self._sources = sources
        self._timezone = timezone
        self._remaining_tokens = max_tokens
        self._blocks: list[str] = []
        self._skipped_count = 0

    @property
    def text(self) -> str:
        omissions = [f"{self._skipped_count} more did not fit."] if self._skipped_count else []
        return "\n".join([*self._blocks, *omissions])

    def write_source(self, source: Source, max_text_tokens: int, query: str = "") -> None:
        source_id = self._sources.get_source_id(source)
        if isinstance(source, EmailItem):
            excerpt = select_excerpt(source.unique_body_text, query, max_text_tokens)
            block = self._format_email(source, source_id, excerpt)
        else:
            block = self._format_note(
                source, source_id, select_excerpt(source.body_text, query, max_text_tokens)
            )
        if self._append_block(block):
            self._sources.add_source(source)

    def write_event(self, event: CalendarEvent) -> None:
        time = self._format_event_time(event)
        if event.is_private:
            self._append_block(delimit_untrusted("Private event", "event", time=time))
        else:
            attendees = _format_people(event.attendees)
            self._append_block(
                delimit_untrusted(
                    event.subject, "event", time=time, location=event.location, attendees=attendees
                )
            )

    def _append_block(self, block: str) -> bool:
        token_count = estimate_tokens(block)
        if token_count > self._remaining_tokens:
            self._skipped_count += 1
            return False
        self._remaining_tokens -= token_count
        self._blocks.append(block)
        return True

    def _format_email(self, email: EmailItem, source_id: str, excerpt: str) -> str:
        is_sent = email.folder is MailFolder.SENT
        return delimit_untrusted(
            excerpt,
            "mail",
            id=source_id,
            sender="the user" if is_sent else f"{email.from_name} <{email.from_address}>",
            to=_format_people(email.to) if is_sent else None,
            subject=email.subject,
            date=self._format_time(email.received_at),
            status=_describe_status(email),
            due=self._format_time(email.due_at) if email.due_at else None,
        )

    def _format_note(self, note: Note, source_id: str, excerpt: str) -> str:
        return delimit_untrusted(
            excerpt, "note", id=source_id, title=note.title, date=self._format_time(note.updated_at)
        )

    def _format_event_time(self, event: CalendarEvent) -> str:
        if not event.is_all_day:
            return f"{self._format_time(event.start)} to {self._format_time(event.end)}"
        first_day, last_day = event.start.astimezone(UTC), event.end.astimezone(UTC) - timedelta(days=1)
        return f"All day, {first_day:%a %Y-%m-%d} to {last_day:%a %Y-%m-%d}"

    def _format_time(self, time: datetime) -> str:
        return f"{time.astimezone(self._timezone):%a %Y-%m-%d %H:%M}"


def select_excerpt(text: str, query: str, max_tokens: int) -> str:
    """Return the start of `text`, or the passage around the longest stem of `query` if that comes later."""
    opening = truncate_to_tokens(text, max_tokens)
    if opening == text:
        return text
    lowercase_text = text.lower()
    found_stems = [stem for stem in extract_stems(query) if stem in lowercase_text]
    match_index = lowercase_text.find(max(found_stems, key=len, default=""))
    if match_index < max(len(opening) - EXCERPT_LEAD_LENGTH, EXCERPT_LEAD_LENGTH):
        return opening
    return truncate_to_tokens(f"…{text[match_index - EXCERPT_LEAD_LENGTH :]}", max_tokens)


def _format_people(people: Sequence[Recipient]) -> str:
    return ", ".join(
        f"{person['name']} <{person['address']}>".strip() for person in people[:MAX_LISTED_PEOPLE]
    )


def _describe_status(email: EmailItem) -> str | None:
    now = get_utc_now()
    if email.folder is MailFolder.SENT:
        is_waiting = not email.handled and email.follow_up_at is not None and email.follow_up_at <= now
        return "waiting for a reply" if is_waiting else None
    if email.handled:
        return "done"
    if email.snoozed_until and email.snoozed_until > now:
        return "snoozed"
    return "needs action" if email.triage is Triage.NEEDS_ACTION else None
