"""A worker is killed during the model call and during the write, in triage and in memory extraction."""

import pytest

from app.services.memories.extraction import enqueue_idle_conversations
from app.services.triage.jobs import enqueue_overdue_triage
from fault_tests.support.injection import fast_forward, kill_worker_at_hold, kill_worker_at_next_write
from fault_tests.support.members import PRIVATE_WORD
from fault_tests.support.providers import AFTER_MODEL_CALL
from tests.chat.helpers import Chat


@pytest.fixture
async def triage_call(holds, member):
    hold = holds.add(AFTER_MODEL_CALL, member.email)
    member.receive_update()
    await member.sync_mail()
    return hold


@pytest.fixture
async def extraction_call(context, holds, member):
    await Chat(member.client).send_message(f"I manage the {PRIVATE_WORD} rollout")
    hold = holds.add(AFTER_MODEL_CALL, "# Task: memory_extraction")
    await fast_forward(context, enqueue_idle_conversations, member)
    return hold


async def test_kill_during_the_triage_call_classifies_the_mail(context, deployment, member, triage_call):
    await kill_worker_at_hold(deployment, triage_call)
    await fast_forward(context, enqueue_overdue_triage, member)

    [email] = await member.wait_for_triage()
    assert email["triage"] == "fyi"


async def test_kill_during_the_triage_write_classifies_the_mail(context, deployment, member, triage_call):
    await kill_worker_at_next_write(context, deployment, member, triage_call)
    await fast_forward(context, enqueue_overdue_triage, member)

    [email] = await member.wait_for_triage()
    assert email["triage"] == "fyi"


async def test_kill_during_the_extraction_call_stores_one_memory(
    context, deployment, member, extraction_call
):
    await kill_worker_at_hold(deployment, extraction_call)
    await fast_forward(context, enqueue_idle_conversations, member)

    [memory] = await member.wait_for_rows("memories", bool)
    assert PRIVATE_WORD in memory["fact"]


async def test_kill_during_the_extraction_write_stores_one_memory(
    context, deployment, member, extraction_call
):
    await kill_worker_at_next_write(context, deployment, member, extraction_call)
    await fast_forward(context, enqueue_idle_conversations, member)

    [memory] = await member.wait_for_rows("memories", bool)
    assert PRIVATE_WORD in memory["fact"]
