"""Graph throttles, and the model is unavailable for a while."""

import sys

import pytest

from app.services.mail.sync import schedule_mailbox_syncs
from app.services.memories.extraction import enqueue_idle_conversations
from app.services.triage.jobs import enqueue_overdue_triage
from dev.fakes.model import ScriptedResponse
from fault_tests.support.injection import fast_forward
from fault_tests.support.members import PRIVATE_WORD
from fault_tests.support.polling import wait_until
from tests.chat.helpers import Chat

UNTIL_RESET = sys.maxsize


@pytest.fixture
async def throttled_member(member):
    """Graph has told the first API process to wait for an hour, and has new mail."""
    member.receive_update()
    member.mailbox.behavior.retry_after_seconds = 3600
    member.mailbox.arm_fault("throttled", UNTIL_RESET)

    async def is_throttled():
        return (await member.client.post("/mail/sync")).status_code == 429

    await wait_until(is_throttled)
    member.mailbox.arm_fault("throttled", 0)
    member.mailbox.clear_requests()
    return member


@pytest.fixture
async def unclassified_emails(fake_model, member):
    fake_model.fail_next_requests(UNTIL_RESET)
    member.receive_update()
    member.receive_update()
    await member.sync_mail()
    return await member.wait_for_rows("emails", lambda email: email["triageReason"] == "Not classified", 2)


async def test_other_api_also_honours_retry_after(throttled_member):
    response = await throttled_member.clients[1].post("/mail/sync")

    assert (response.status_code, throttled_member.mailbox.requests) == (429, [])


async def test_throttled_mailbox_syncs_once_retry_after_ends(context, throttled_member):
    await fast_forward(context, schedule_mailbox_syncs, throttled_member)

    assert len(await throttled_member.wait_for_triage()) == 1


async def test_throttled_send_is_delivered_once(member):
    member.mailbox.arm_fault("send_throttled", 2)

    await member.send_mail()

    await member.wait_for_draft_status("sent")
    assert len(member.mailbox.deliveries) == 1


async def test_mail_is_classified_after_the_model_throttles(fake_model, member):
    fake_model.queue_responses(ScriptedResponse(task="triage", match_text=member.email, status_code=429))
    member.receive_update()

    await member.sync_mail()

    [email] = await member.wait_for_triage()
    assert email["triage"] == "fyi"


async def test_unclassified_mail_is_classified_when_the_model_returns(
    context, fake_model, member, unclassified_emails
):
    fake_model.fail_next_requests(0)
    await fast_forward(context, enqueue_overdue_triage, member)

    emails = await member.wait_for_rows("emails", lambda email: email["triage"] == "fyi", 2)
    assert {email["id"] for email in emails} == {email["id"] for email in unclassified_emails}


async def test_unclassified_mail_that_the_user_acted_on_is_not_classified_again(
    context, fake_model, member, unclassified_emails
):
    done_path = f"/mail/{unclassified_emails[0]['id']}"
    await member.client.patch(done_path, json={"handled": True})

    fake_model.fail_next_requests(0)
    await fast_forward(context, enqueue_overdue_triage, member)
    await member.wait_for_rows("emails", lambda email: email["triage"] == "fyi")

    assert (await member.client.get(done_path)).json()["triage"] == "needs_action"


async def test_memory_is_extracted_when_the_model_returns(context, fake_model, member):
    await Chat(member.client).send_message(f"I manage the {PRIVATE_WORD} rollout")
    fake_model.fail_next_requests(UNTIL_RESET)
    await fast_forward(context, enqueue_idle_conversations, member)
    await wait_until(lambda: fake_model.find_requests("memory_extraction"))

    fake_model.fail_next_requests(0)
    await fast_forward(context, enqueue_idle_conversations, member)

    [memory] = await member.wait_for_rows("memories", bool)
    assert PRIVATE_WORD in memory["fact"]
