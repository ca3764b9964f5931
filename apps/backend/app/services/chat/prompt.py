"""Fits a reply's grounding into the model's context."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import partial
from itertools import dropwhile, groupby, zip_longest
from zoneinfo import ZoneInfo

from app.ai.language_model import PromptMessage
from app.ai.prompting import render_prompt
from app.ai.token_budget import (
    TOKENS_PER_MESSAGE,
    estimate_prompt_tokens,
    estimate_tokens,
    take_within_budget,
)
from app.models.conversations import Message, MessageRole
from app.models.events import CalendarEvent
from app.services.chat.context_writer import ContextWriter
from app.services.chat.exchanges import Exchange
from app.services.chat.grounding import HISTORY_MESSAGE_COUNT, Grounding
from app.services.chat.reply_text import remove_citation_markers
from app.services.chat.sources import Source, SourceRegistry

# Shares of the tokens that the instructions, memories and question leave. The history gets the rest.
EVENT_SHARE = 0.15
SOURCE_SHARE = 0.45
TOOL_RESULT_SHARE = 0.2

MATCH_EXCERPT_TOKENS = 350
OPEN_ITEM_EXCERPT_TOKENS = 90


def build_chat_prompt(
    exchange: Exchange, grounding: Grounding, sources: SourceRegistry, local_time: datetime, max_tokens: int
) -> list[PromptMessage]:
    create_writer = partial(ContextWriter, sources, ZoneInfo(exchange.user.timezone))
    render_chat_prompt = partial(
        render_prompt,
        "chat",
        user=exchange.user,
        local_time=local_time,
        memories=grounding.memories,
        is_mail_connected=grounding.is_mail_connected,
        meeting=_write_events(create_writer(max_tokens), [grounding.meeting] if grounding.meeting else []),
        question=exchange.message.content,
    )
    free_tokens = max_tokens - estimate_prompt_tokens(render_chat_prompt(events="", sources=""))
    event_text = _write_events(create_writer(int(free_tokens * EVENT_SHARE)), grounding.events)
    source_text = _write_sources(create_writer(int(free_tokens * SOURCE_SHARE)), grounding)
    history_tokens = int(free_tokens * (1 - TOOL_RESULT_SHARE)) - estimate_tokens(event_text + source_text)

    instructions, question = render_chat_prompt(events=event_text, sources=source_text)
    return [instructions, *_alternate_roles([*_trim_history(grounding.history, history_tokens), question])]


def _write_events(writer: ContextWriter, events: Sequence[CalendarEvent]) -> str:
    for event in events:
        writer.write_event(event)
    return writer.text


def _write_sources(writer: ContextWriter, grounding: Grounding) -> str:
    """Take from each list in turn, so that a small context keeps the best of each."""
    matches: list[Source] = [*grounding.matching_emails, *grounding.matching_notes]
    matching_ids = {source.id for source in matches}
    ranks = zip_longest(
        grounding.matching_emails,
        grounding.matching_notes,
        grounding.needs_action_emails,
        grounding.waiting_emails,
    )
    sources_by_id = {source.id: source for rank in ranks for source in rank if source is not None}
    for source in sources_by_id.values():
        if source.id in matching_ids:
            writer.write_source(source, MATCH_EXCERPT_TOKENS, grounding.query)
        else:
            writer.write_source(source, OPEN_ITEM_EXCERPT_TOKENS)
    return writer.text


def _trim_history(newest_first: Sequence[Message], max_tokens: int) -> list[PromptMessage]:
    text_tokens = max_tokens - HISTORY_MESSAGE_COUNT * TOKENS_PER_MESSAGE
    kept_count = len(take_within_budget((message.content for message in newest_first), text_tokens))
    return [_convert_message(message) for message in reversed(newest_first[:kept_count])]


def _convert_message(message: Message) -> PromptMessage:
    if message.role is MessageRole.USER:
        return PromptMessage("user", message.content)
    proposal_lines = [
        f"(Proposed: {proposal['title']}: {proposal['preview']})" for proposal in message.proposals
    ]
    return PromptMessage("assistant", "\n".join([remove_citation_markers(message.content), *proposal_lines]))


def _alternate_roles(messages: Iterable[PromptMessage]) -> list[PromptMessage]:
    """Many chat templates reject a history that starts with the assistant or repeats a role."""
    from_first_question = dropwhile(lambda message: message.role != "user", messages)
    return [
        PromptMessage(role, "\n\n".join(message.content for message in group))
        for role, group in groupby(from_first_question, key=lambda message: message.role)
    ]
