"""The fake model's unscripted answers, which a newcomer sees in development."""

from datetime import timedelta

import pytest

from app.clock import get_utc_now
from tests.chat.helpers import create_note

STARTER_PROMPTS = {
    "Draft a status update": ["email"],
    "Plan my day": ["note"],
    "Who owes me a reply?": ["reply"],
    "What needs me on the rollout this morning?": ["reply"],
    "Prepare me for Rollout stand-up": [],
    "How large is the Lisbon budget?": ["reply"],
    "Mark the budget mail done": ["mark_done"],
}


@pytest.fixture
async def workday(member, budget_mail):
    now = get_utc_now()
    member.mailbox.add_sent(
        to=["Tomás Reis <tomas@partner.example>"],
        subject="Survey date",
        text="Which day suits you?",
        received_at=now - timedelta(days=10),
    )
    member.mailbox.add_event(subject="Rollout stand-up", start=now, end=now + timedelta(minutes=15))
    await member.sync_mail()
    await create_note(member.client, "Rollout plan", "No site access on the 19th.")


@pytest.mark.parametrize("prompt", STARTER_PROMPTS)
async def test_starter_prompt_cites_sources(chat, workday, prompt):
    assert (await chat.send_message(prompt))["citations"]


@pytest.mark.parametrize(("prompt", "expected_types"), STARTER_PROMPTS.items())
async def test_starter_prompt_proposes_action(chat, workday, prompt, expected_types):
    reply = await chat.send_message(prompt)

    assert [proposal["type"] for proposal in reply["proposals"]] == expected_types


@pytest.mark.parametrize("prompt", STARTER_PROMPTS)
async def test_starter_prompt_is_answered_in_empty_workspace(chat, prompt):
    assert (await chat.send_message(prompt))["status"] == "sent"
