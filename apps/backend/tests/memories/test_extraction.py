import asyncio
from datetime import timedelta

import pytest
from sqlmodel import col, update

from app.ai.token_budget import estimate_tokens
from app.clock import get_utc_now
from app.models.conversations import Conversation
from app.services.memories.extraction import MAX_FAILURE_COUNT, enqueue_idle_conversations
from dev.fakes.model import ScriptedResponse
from tests.chat.helpers import Chat, create_memory, list_facts, script_reply
from tests.polling import wait_until

STATEMENT = "I manage the Lisbon rollout"
FACT = "Manages the Lisbon rollout"


@pytest.fixture
def chat(client):
    return Chat(client)


@pytest.fixture
def run_extraction(context, jobs):
    """Ends every conversation's idle period, and runs the periodic job."""

    async def run_extraction():
        async with context.database.begin_transaction() as transaction:
            await transaction.session.exec(
                update(Conversation)
                .where(col(Conversation.extraction_due_at).is_not(None))
                .values(extraction_due_at=get_utc_now() - timedelta(seconds=1))
            )
        await enqueue_idle_conversations(context)
        await jobs.run_pending()

    return run_extraction


@pytest.fixture
def start_paused_extraction(fake_model, run_extraction):
    async def start_paused_extraction(*facts):
        script_facts(fake_model, *facts, content_after_resume="")
        extraction = asyncio.create_task(run_extraction())
        await wait_until(lambda: fake_model.find_requests("memory_extraction"))
        return extraction

    return start_paused_extraction


def script_facts(fake_model, *facts, **fields):
    fake_model.queue_responses(
        ScriptedResponse(task="memory_extraction", content={"facts": list(facts)}, **fields)
    )


async def get_only_memory(client):
    [memory] = (await client.get("/memories")).json()["items"]
    return memory


async def test_idle_conversation_yields_fact_with_source(chat, client, run_extraction):
    await chat.send_message(STATEMENT)

    await run_extraction()

    memory = await get_only_memory(client)
    assert (memory["fact"], memory["quotation"], memory["sourceConversationId"]) == (FACT, STATEMENT, chat.id)


async def test_nothing_is_extracted_before_idle_period_ends(chat, client, jobs):
    await chat.send_message(STATEMENT)

    await jobs.run_delayed()

    assert await list_facts(client) == []


async def test_extracted_fact_is_used_in_new_conversation(chat, client, run_extraction):
    await chat.send_message(STATEMENT)
    await run_extraction()

    reply = await Chat(client).send_message("what do I manage?")

    assert reply["memoryIdsUsed"] == [(await get_only_memory(client))["id"]]


async def test_at_most_five_facts_are_stored(chat, client, run_extraction):
    await chat.send_message(" ".join(f"I own project {index}." for index in range(7)))

    await run_extraction()

    assert len(await list_facts(client)) == 5


@pytest.mark.parametrize(
    "fact",
    [
        {"fact": "Manages the Porto office", "quotation": "I manage the Porto office"},
        {"fact": "Prefers long answers", "quotation": "the Lisbon rollout"},
        {"fact": FACT, "quotation": ""},
        {"fact": "Manages " + "x" * 300, "quotation": STATEMENT},
    ],
    ids=["absent quotation", "unrelated quotation", "empty quotation", "too long"],
)
async def test_unsupported_fact_is_dropped(chat, client, fake_model, run_extraction, fact):
    await chat.send_message(STATEMENT)
    script_facts(fake_model, fact)

    await run_extraction()

    assert await list_facts(client) == []


async def test_duplicate_of_known_fact_is_skipped(chat, client, run_extraction):
    await create_memory(client, "manages the LISBON rollout.")
    await chat.send_message(STATEMENT)

    await run_extraction()

    assert await list_facts(client) == ["manages the LISBON rollout."]


async def test_fact_repeated_by_assistant_adds_no_memory(client, fake_model, run_extraction):
    await create_memory(client, FACT)
    for _ in range(3):
        script_reply(fake_model, "You lead the Lisbon rollout.")
        await Chat(client).send_message("thanks")
        script_facts(
            fake_model, {"fact": "Leads the Lisbon rollout", "quotation": "You lead the Lisbon rollout"}
        )

    await run_extraction()

    assert await list_facts(client) == [FACT]


async def test_changed_fact_replaces_old_one(chat, client, run_extraction):
    await chat.send_message("Go-live is 3 May")
    await run_extraction()
    await Chat(client).send_message("Go-live moved to 17 May")

    await run_extraction()

    assert await list_facts(client) == ["Go-live is 17 May"]


async def test_each_message_is_extracted_once(chat, fake_model, run_extraction):
    await chat.send_message(STATEMENT)
    await run_extraction()
    await chat.send_message("I prefer short answers")

    await run_extraction()

    blocks = fake_model.find_requests("memory_extraction")[-1].find_blocks("message")
    assert [block.text for block in blocks] == ["I prefer short answers"]


@pytest.mark.parametrize("next_message", ["What should I do next?", STATEMENT])
async def test_deleted_fact_does_not_return(chat, client, fake_model, run_extraction, next_message):
    await chat.send_message(STATEMENT)
    await run_extraction()
    await client.delete(f"/memories/{(await get_only_memory(client))['id']}")
    await chat.send_message(next_message)
    script_facts(fake_model, {"fact": "Is the manager of the Lisbon rollout", "quotation": STATEMENT})

    await run_extraction()

    assert await list_facts(client) == []


async def test_message_written_while_paused_is_never_extracted(chat, client, run_extraction):
    await client.patch("/me", json={"memoryEnabled": False})
    await chat.send_message(STATEMENT)
    await client.patch("/me", json={"memoryEnabled": True})

    await run_extraction()

    assert await list_facts(client) == []


async def test_message_written_offline_while_paused_is_never_extracted(chat, client, run_extraction):
    await chat.send_message(STATEMENT, isMemoryPaused=True)

    await run_extraction()

    assert await list_facts(client) == []


async def test_pause_before_idle_period_ends_prevents_model_call(chat, client, fake_model, run_extraction):
    await chat.send_message(STATEMENT)
    await client.patch("/me", json={"memoryEnabled": False})

    await run_extraction()

    assert fake_model.find_requests("memory_extraction") == []


async def test_pause_during_extraction_stores_nothing(chat, client, fake_model, start_paused_extraction):
    await chat.send_message(STATEMENT)
    extraction = await start_paused_extraction({"fact": FACT, "quotation": STATEMENT})

    await client.patch("/me", json={"memoryEnabled": False})
    fake_model.resume_responses()
    await extraction

    assert await list_facts(client) == []


async def test_edit_during_extraction_is_not_overwritten(chat, client, fake_model, start_paused_extraction):
    memory = await create_memory(client, "Go-live is 3 May")
    await chat.send_message("Go-live moved to 17 May")
    extraction = await start_paused_extraction(
        {"fact": "Go-live is 17 May", "quotation": "Go-live moved to 17 May", "replaces": 1}
    )

    await client.patch(f"/memories/{memory['id']}", json={"fact": "Go-live is 24 May"})
    fake_model.resume_responses()
    await extraction

    assert "Go-live is 24 May" in await list_facts(client)


async def test_message_sent_during_extraction_is_extracted_later(
    chat, client, fake_model, run_extraction, start_paused_extraction
):
    await chat.send_message("Hello")
    extraction = await start_paused_extraction()
    await chat.send_message(STATEMENT)
    fake_model.resume_responses()
    await extraction

    await run_extraction()

    assert await list_facts(client) == [FACT]


async def test_extraction_outlasts_model_outage(chat, client, fake_model, run_extraction):
    await chat.send_message(STATEMENT)
    fake_model.fail_next_requests(MAX_FAILURE_COUNT + 1)

    for _ in range(MAX_FAILURE_COUNT + 2):
        await run_extraction()

    assert await list_facts(client) == [FACT]


async def test_extraction_gives_up_after_repeated_invalid_output(chat, fake_model, run_extraction):
    await chat.send_message(STATEMENT)

    for _ in range(MAX_FAILURE_COUNT + 2):
        fake_model.queue_responses(ScriptedResponse(task="memory_extraction", content="{"))
        await run_extraction()

    assert len(fake_model.find_requests("memory_extraction")) == MAX_FAILURE_COUNT


async def test_deleting_conversation_keeps_memory_without_source(chat, client, run_extraction):
    await chat.send_message(STATEMENT)
    await run_extraction()

    await client.delete(f"/chats/{chat.id}")

    memory = await get_only_memory(client)
    assert (memory["fact"], memory["quotation"], memory["sourceConversationId"]) == (FACT, None, None)


async def test_older_statement_does_not_replace_newer_fact(chat, client, fake_model, run_extraction):
    await chat.send_message("Go-live is 3 May")
    await create_memory(client, "Go-live is 17 May")
    script_facts(fake_model, {"fact": "Go-live is 3 May", "quotation": "Go-live is 3 May", "replaces": 1})

    await run_extraction()

    assert await list_facts(client) == ["Go-live is 17 May"]


async def test_very_long_message_is_sent_with_related_facts(chat, client, fake_model, run_extraction):
    await create_memory(client, "Go-live is 3 May")
    await chat.send_message("Go-live moved to 17 May. " + "計" * 7000)

    await run_extraction()

    blocks = fake_model.find_requests("memory_extraction")[-1].find_blocks("memory")
    assert [block.text for block in blocks] == ["Go-live is 3 May"]


async def test_many_short_messages_fit_smallest_context(chat, client, context, fake_model, run_extraction):
    context.settings.model_context_tokens = 4096
    for index in range(20):
        await create_memory(client, f"Rollout site {index} opens after the cabling is done")
        await chat.send_message(f"Rollout note {index}. " + "More detail. " * 16)

    await run_extraction()

    request = fake_model.find_requests("memory_extraction")[0]
    assert estimate_tokens(request.text) < context.model.max_prompt_tokens
