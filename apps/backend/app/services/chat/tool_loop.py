"""Asks the model for a reply, and runs the tools that it calls."""

from collections.abc import Sequence
from contextlib import aclosing
from zoneinfo import ZoneInfo

from app.ai.errors import ModelOutputInvalidError
from app.ai.language_model import LanguageModel, PromptMessage, TextDelta, ToolCall, ToolDefinition
from app.ai.token_budget import estimate_prompt_tokens
from app.clock import get_utc_now
from app.context import AppContext
from app.models.conversations import MessageRole, ReplyActivity
from app.services.chat.exchanges import Exchange
from app.services.chat.grounding import Grounding, load_grounding
from app.services.chat.progress import ReplyProgress
from app.services.chat.prompt import build_chat_prompt
from app.services.chat.tools.base import ToolContext
from app.services.chat.tools.registry import TOOL_DEFINITION_TOKENS, TOOL_DEFINITIONS, run_tool_call

MAX_TOOL_ROUNDS = 4
MAX_TOOL_CALLS_PER_ROUND = 8
PROPOSAL_ONLY_TEXT = "Here is a suggestion for you to review."


async def run_tool_loop(context: AppContext, exchange: Exchange, progress: ReplyProgress) -> None:
    local_time = get_utc_now().astimezone(ZoneInfo(exchange.user.timezone))
    grounding = await load_grounding(context, exchange, local_time.date())
    max_tokens = context.model.max_prompt_tokens - TOOL_DEFINITION_TOKENS
    prompt = build_chat_prompt(exchange, grounding, progress.sources, local_time, max_tokens)
    progress.memory_ids = prompt.memory_ids
    _report_searches(progress, grounding)
    tool_context = ToolContext(
        context.database, exchange.user, progress, _join_user_text(exchange, grounding)
    )

    tool_rounds: list[PromptMessage] = []
    for _ in range(MAX_TOOL_ROUNDS):
        messages = prompt.build_messages(tool_rounds)
        response = await _stream_response(context.model, messages, TOOL_DEFINITIONS, progress)
        earlier_proposal_count = len(progress.proposals)
        free_tokens = max_tokens - estimate_prompt_tokens([*messages, response])
        tool_rounds += [response, *await _run_tool_calls(tool_context, response.tool_calls, free_tokens)]
        if _is_complete(response, len(progress.proposals) - earlier_proposal_count):
            break
    else:
        await _stream_response(context.model, prompt.build_messages(tool_rounds), (), progress)

    if not progress.model_text.strip():
        if not progress.proposals:
            raise ModelOutputInvalidError("Reply has no text")
        progress.append_text(PROPOSAL_ONLY_TEXT)


async def _run_tool_calls(
    context: ToolContext, calls: Sequence[ToolCall], free_tokens: int
) -> list[PromptMessage]:
    results: list[PromptMessage] = []
    for index, call in enumerate(calls):
        # A result gets at most half of the remaining tokens, so that later rounds have room.
        max_result_tokens = (free_tokens - estimate_prompt_tokens(results)) // max(len(calls) - index, 2)
        result = await run_tool_call(context, call, max_result_tokens)
        results.append(PromptMessage("tool", result, tool_call_id=call.id))
    return results


def _report_searches(progress: ReplyProgress, grounding: Grounding) -> None:
    if grounding.matching_emails:
        progress.report_activity(ReplyActivity.SEARCH_MAIL)
    if grounding.matching_notes:
        progress.report_activity(ReplyActivity.SEARCH_NOTES)


def _join_user_text(exchange: Exchange, grounding: Grounding) -> str:
    earlier_texts = [message.content for message in grounding.history if message.role is MessageRole.USER]
    return "\n".join(
        [exchange.message.content, *earlier_texts, *(memory.fact for memory in grounding.memories)]
    )


def _is_complete(response: PromptMessage, new_proposal_count: int) -> bool:
    """An answer whose calls were all valid proposals has no result to wait for."""
    if not response.tool_calls:
        return True
    return bool(response.content) and new_proposal_count == len(response.tool_calls)


async def _stream_response(
    model: LanguageModel,
    messages: Sequence[PromptMessage],
    tools: Sequence[ToolDefinition],
    progress: ReplyProgress,
) -> PromptMessage:
    progress.start_paragraph()
    text = ""
    tool_calls: list[ToolCall] = []
    async with aclosing(model.stream_reply(messages, tools)) as stream:
        async for event in stream:
            if isinstance(event, TextDelta):
                text += event.text
                progress.append_text(event.text)
            else:
                tool_calls.append(event)
    return PromptMessage("assistant", text, tuple(tool_calls[:MAX_TOOL_CALLS_PER_ROUND]))
