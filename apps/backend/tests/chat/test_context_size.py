import pytest

from app.ai.token_budget import estimate_tokens
from app.services.chat.tools.registry import TOOL_DEFINITION_TOKENS
from tests.chat.helpers import (
    create_memory,
    get_last_chat_request,
    list_history,
    script_reply,
    script_tool_call,
)

SMALLEST_CONTEXT_TOKENS = 4096


@pytest.fixture
async def long_mails(member):
    for index in range(15):
        member.mailbox.deliver_message(subject=f"Budget {index}", text="Can you approve the budget? " * 300)
    await member.sync_mail()


@pytest.fixture
async def long_memories(client):
    for index in range(8):
        await create_memory(client, f"Budget {index} " + "計" * 280)


def estimate_last_request_tokens(fake_model) -> int:
    return estimate_tokens(get_last_chat_request(fake_model).text) + TOOL_DEFINITION_TOKENS


async def test_history_is_trimmed_oldest_first(chat, fake_model):
    for index in range(6):
        await chat.send_message(f"{index}" * 8000)

    await chat.send_message("Latest")

    assert [content[0] for content in list_history(fake_model)[::2]] == ["3", "4", "5"]


async def test_long_latest_exchange_is_kept_beside_much_mail(chat, long_mails, fake_model):
    script_reply(fake_model, "Draft " * 1500)
    await chat.send_message("Notes " * 1300)

    await chat.send_message("Make the budget part shorter")

    assert [content[:5] for content in list_history(fake_model)] == ["Notes", "Draft"]


@pytest.mark.parametrize(("context_tokens", "word_count"), [(SMALLEST_CONTEXT_TOKENS, 100), (8192, 1000)])
async def test_request_fits_context(
    chat, context, long_mails, long_memories, fake_model, context_tokens, word_count
):
    context.settings.model_context_tokens = context_tokens
    await chat.send_message("budget " * word_count)

    await chat.send_message("budget " * word_count)

    assert estimate_last_request_tokens(fake_model) < context.model.max_prompt_tokens


async def test_request_after_long_tool_round_fits_context(chat, context, fake_model):
    for index in range(3):
        await chat.send_message(f"{index}" * 8000)
    script_tool_call(fake_model, "search_mail", {"query": "budget"}, content="Thinking. " * 1200)

    await chat.send_message("Latest")

    assert estimate_last_request_tokens(fake_model) < context.model.max_prompt_tokens


async def test_reply_lists_only_memories_that_fit(chat, context, long_memories, fake_model):
    context.settings.model_context_tokens = 8192

    reply = await chat.send_message("budget")

    assert len(reply["memoryIdsUsed"]) == len(get_last_chat_request(fake_model).find_blocks("memory")) < 8


async def test_message_larger_than_context_fails_without_model_call(chat, context, fake_model):
    context.settings.model_context_tokens = SMALLEST_CONTEXT_TOKENS

    reply = await chat.send_message("計" * 8000)

    assert (reply["errorCode"], fake_model.find_requests("chat")) == ("model_context_overflow", [])
