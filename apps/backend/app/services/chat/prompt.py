"""Fits a reply's grounding into the model's context."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from itertools import zip_longest
from uuid import UUID
from zoneinfo import ZoneInfo

from app.ai.errors import ModelContextOverflowError
from app.ai.language_model import PromptMessage
from app.ai.prompting import render_prompt
from app.ai.token_budget import TOKENS_PER_DELIMITER, estimate_prompt_tokens, take_within_budget
from app.models.events import CalendarEvent
from app.services.chat.context_writer import ContextWriter
from app.services.chat.exchanges import Exchange
from app.services.chat.grounding import Grounding
from app.services.chat.history import convert_message, merge_repeated_roles, trim_history
from app.services.chat.sources import Source, SourceRegistry

# Shares of the tokens that the instructions and the question leave.
MEMORY_SHARE = 0.25
MEETING_SHARE = 0.15
EARLIER_MESSAGE_SHARE = 0.3
# Shares of the tokens that those and the latest exchange leave. Older messages get the rest.
EVENT_SHARE = 0.15
SOURCE_SHARE = 0.45
TOOL_RESULT_SHARE = 0.2

MATCH_EXCERPT_TOKENS = 350
OPEN_ITEM_EXCERPT_TOKENS = 90


@dataclass(frozen=True)
class ChatPrompt:
    instructions: PromptMessage
    history: list[PromptMessage]
    question: PromptMessage
    memory_ids: list[UUID]
    max_tokens: int

    def build_messages(self, tool_rounds: Sequence[PromptMessage]) -> list[PromptMessage]:
        """Drop more of the history as the tool rounds grow."""
        required_tokens = estimate_prompt_tokens([self.instructions, self.question, *tool_rounds])
        if required_tokens > self.max_tokens:
            # Some model servers would silently cut off the instructions instead of refusing.
            raise ModelContextOverflowError(f"Prompt needs {required_tokens} of {self.max_tokens} tokens")
        history = trim_history(self.history, self.max_tokens - required_tokens)
        return [self.instructions, *merge_repeated_roles([*history, self.question]), *tool_rounds]


def build_chat_prompt(
    exchange: Exchange, grounding: Grounding, sources: SourceRegistry, local_time: datetime, max_tokens: int
) -> ChatPrompt:
    create_writer = partial(ContextWriter, sources, ZoneInfo(exchange.user.timezone))
    render_chat_prompt = partial(
        render_prompt,
        "chat",
        user=exchange.user,
        local_time=local_time,
        is_mail_connected=grounding.is_mail_connected,
        question=exchange.message.content,
        memories=[],
        meeting="",
        events="",
        sources="",
    )
    free_tokens = max_tokens - estimate_prompt_tokens(render_chat_prompt())
    facts = (memory.fact for memory in grounding.memories)
    memory_count = len(take_within_budget(facts, int(free_tokens * MEMORY_SHARE), TOKENS_PER_DELIMITER))
    memories = grounding.memories[:memory_count]
    meetings = [grounding.meeting] if grounding.meeting else []
    meeting_text = _write_events(create_writer(int(free_tokens * MEETING_SHARE)), meetings)
    history = [
        convert_message(message, int(free_tokens * EARLIER_MESSAGE_SHARE)) for message in grounding.history
    ]
    render_chat_prompt = partial(render_chat_prompt, memories=memories, meeting=meeting_text)

    # The latest exchange takes priority over mail, because "make it shorter" means nothing without it.
    free_tokens = max_tokens - estimate_prompt_tokens([*render_chat_prompt(), *history[-2:]])
    instructions, question = render_chat_prompt(
        events=_write_events(create_writer(int(free_tokens * EVENT_SHARE)), grounding.events),
        sources=_write_sources(create_writer(int(free_tokens * SOURCE_SHARE)), grounding),
    )
    history_tokens = (
        max_tokens - estimate_prompt_tokens([instructions, question]) - int(free_tokens * TOOL_RESULT_SHARE)
    )
    memory_ids = [memory.id for memory in memories]
    return ChatPrompt(instructions, trim_history(history, history_tokens), question, memory_ids, max_tokens)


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
