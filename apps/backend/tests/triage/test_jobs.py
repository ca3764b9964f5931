import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from app.clock import get_utc_now
from app.models.triage import TriageLease
from app.services.triage.batches import MAX_DUE_EMAILS_PER_BATCH
from app.services.triage.jobs import MAX_CONCURRENT_MODEL_CALLS, enqueue_overdue_triage, triage_pending_mail
from app.services.triage.results import MAX_ATTEMPTS_WITH_UNUSABLE_OUTPUT, MAX_RETRY_DELAY
from dev.fakes.model.exchange import ScriptedResponse
from tests.polling import wait_until
from tests.triage.helpers import REQUEST_TEXT, get_email, hold_triage_call, sync_one_email


async def run_recovery_after(context, delay):
    with time_machine.travel(get_utc_now() + delay):
        await enqueue_overdue_triage(context)
        await context.jobs.run_pending()


@pytest.mark.parametrize(
    "response",
    [{"status_code": 503}, {"content": "not JSON"}, {"content": {"group": "spam", "reason": ""}}],
    ids=["unavailable", "invalid_json", "unknown_group"],
)
async def test_failure_gives_needs_action_and_not_classified(member, fake_model, response):
    fake_model.queue_responses(ScriptedResponse(task="triage", **response))

    email = await sync_one_email(member)

    assert (email["triage"], email["triageReason"]) == ("needs_action", "Not classified")


async def test_unclassified_mail_is_classified_once_the_model_returns(member, context, fake_model):
    fake_model.fail_next_requests(1)
    message = member.mailbox.deliver_message(text="The office opens at nine.")
    await member.sync_mail()

    await run_recovery_after(context, MAX_RETRY_DELAY)

    assert (await get_email(member, message))["triage"] == "fyi"


@pytest.mark.parametrize(("path", "body"), [("", {"handled": True}), ("/triage", {"triage": "fyi"})])
async def test_unclassified_mail_that_the_user_acted_on_is_not_retried(
    member, context, fake_model, path, body
):
    fake_model.fail_next_requests(1)
    email = await sync_one_email(member)
    await member.client.patch(f"/mail/{email['id']}{path}", json=body)

    await run_recovery_after(context, MAX_RETRY_DELAY)

    assert fake_model.request_count == 1


async def test_mail_that_always_gives_unusable_output_stops_being_retried(member, context, fake_model):
    fake_model.queue_responses(*[ScriptedResponse(task="triage", content="not JSON")] * 10)
    await sync_one_email(member)

    for hour_count in range(1, 6):
        await run_recovery_after(context, timedelta(hours=hour_count))

    assert fake_model.request_count == MAX_ATTEMPTS_WITH_UNUSABLE_OUTPUT


async def test_result_does_not_replace_an_override_made_during_the_call(member, fake_model):
    message = member.mailbox.deliver_message()

    async with hold_triage_call(member, fake_model):
        await member.client.patch(f"/mail/{message.id}/triage", json={"triage": "needs_action"})

    assert (await get_email(member, message))["triage"] == "needs_action"


async def test_result_does_not_apply_to_mail_that_arrived_during_the_call(member, fake_model):
    first_message = member.mailbox.deliver_message()

    async with hold_triage_call(member, fake_model):
        later_message = member.mailbox.deliver_message(in_reply_to=first_message.id, text=REQUEST_TEXT)
        await member.client.post("/mail/sync")

    assert (await get_email(member, later_message))["triage"] == "needs_action"


async def test_second_job_does_not_repeat_a_call_in_flight(member, context, fake_model):
    member.mailbox.deliver_message()

    async with hold_triage_call(member, fake_model):
        await triage_pending_mail(context, member.user_id)

    assert fake_model.request_count == 1


async def test_concurrent_calls_are_limited(member, fake_model):
    for index in range(MAX_CONCURRENT_MODEL_CALLS + 3):
        member.mailbox.deliver_message(subject=f"Update {index}")
        fake_model.queue_responses(ScriptedResponse(task="triage", content_after_resume=""))

    sync_task = asyncio.create_task(member.sync_mail())
    await wait_until(lambda: fake_model.request_count >= MAX_CONCURRENT_MODEL_CALLS)
    await member.client.get("/health")
    calls_in_flight = fake_model.request_count
    fake_model.resume_responses()
    await sync_task

    assert calls_in_flight == MAX_CONCURRENT_MODEL_CALLS


async def test_mail_beyond_one_batch_is_classified(member, fake_model):
    thread_count = MAX_DUE_EMAILS_PER_BATCH + 2
    for index in range(thread_count):
        member.mailbox.deliver_message(subject=f"Update {index}")

    await member.sync_mail()

    assert fake_model.request_count == thread_count


async def test_mail_of_a_killed_job_is_classified_after_its_lease_expires(member, context):
    async with context.database.begin_transaction() as transaction:
        expires_at = get_utc_now() + timedelta(minutes=1)
        transaction.session.add(TriageLease(user_id=member.user_id, holder_id=uuid4(), expires_at=expires_at))
    message = member.mailbox.deliver_message(text=REQUEST_TEXT)
    await member.sync_mail()

    await run_recovery_after(context, timedelta(minutes=2))

    assert (await get_email(member, message))["triage"] == "needs_action"


async def test_mail_that_is_erased_while_it_waits_does_not_reach_the_model(member, fake_model):
    held_response = ScriptedResponse(content={"group": "fyi", "reason": "Held."}, content_after_resume="")
    fake_model.queue_responses(*[held_response] * MAX_CONCURRENT_MODEL_CALLS)
    for _ in range(MAX_CONCURRENT_MODEL_CALLS + 1):
        member.mailbox.deliver_message()
    sync_task = asyncio.create_task(member.sync_mail())
    await wait_until(lambda: fake_model.request_count == MAX_CONCURRENT_MODEL_CALLS)

    await member.client.delete("/mail/connect")
    fake_model.resume_responses()
    await sync_task

    assert fake_model.request_count == MAX_CONCURRENT_MODEL_CALLS
