import asyncio
from datetime import timedelta

import pytest
import time_machine

from app.clock import get_utc_now
from app.services.sending import delivery

pytestmark = pytest.mark.parametrize("mail_transport", ["graph", "smtp"])


class WorkerKilled(BaseException):
    """Ends a job without running any of its error handling."""


def kill_worker_at(monkeypatch, function_name):
    function = getattr(delivery, function_name)

    async def kill_worker(*_arguments):
        monkeypatch.setattr(delivery, function_name, function)
        raise WorkerKilled

    monkeypatch.setattr(delivery, function_name, kill_worker)


async def test_accepted_message_is_delivered_once_and_marked_sent(sender, mailbox):
    draft = await sender.send_draft()

    assert (draft["status"], len(mailbox.deliveries)) == ("sent", 1)


async def test_retry_after_a_lost_provider_response_delivers_once(sender, mailbox):
    mailbox.arm_fault("send_delivered_then_504")
    await sender.send_draft()

    draft = await sender.send_draft()

    assert (draft["status"], len(mailbox.deliveries)) == ("sent", 1)


async def test_concurrent_requests_with_one_draft_id_deliver_once(sender, mailbox):
    await asyncio.gather(*(sender.post_draft() for _ in range(5)))

    await sender.run_recovery()

    assert len(mailbox.deliveries) == 1


async def test_concurrent_requests_with_one_draft_id_record_one_ai_draft_event(sender):
    await asyncio.gather(*(sender.post_draft(aiAssisted=True) for _ in range(5)))

    await sender.run_recovery()

    assert await sender.count_ai_draft_events() == 1


async def test_failed_ai_draft_records_no_event(sender, mailbox):
    mailbox.arm_fault("send_rejected")

    await sender.send_draft(aiAssisted=True)

    assert await sender.count_ai_draft_events() == 0


async def test_thread_has_one_outgoing_message_after_sent_items_syncs(sender, member, receive_email):
    original = await receive_email(subject="Budget")
    await sender.send_draft(replyToEmailId=original.id, subject="Re: Budget")

    await member.sync_mail()

    emails = (await member.client.get("/mail", params={"segment": "all"})).json()["items"]
    folders = [email["folder"] for email in emails if email["threadId"] == original.conversation_id]
    assert sorted(folders) == ["inbox", "sentitems"]


async def test_rejected_message_is_marked_failed(sender, mailbox):
    mailbox.arm_fault("send_rejected")

    draft = await sender.send_draft()

    assert (draft["status"], mailbox.deliveries) == ("failed", [])


async def test_replay_of_a_failed_attempt_sends_nothing(sender, mailbox):
    mailbox.arm_fault("send_rejected")
    await sender.send_draft()

    draft = await sender.send_draft()

    assert (draft["status"], mailbox.deliveries) == ("failed", [])


async def test_new_attempt_delivers_the_edited_message(sender, mailbox):
    mailbox.arm_fault("send_rejected")
    await sender.send_draft(subject="First")

    await sender.send_draft(subject="Edited", attempt=2)

    assert [message["Subject"] for message in mailbox.deliveries] == ["Edited"]


async def test_new_attempt_of_a_sent_message_sends_nothing(sender, mailbox):
    await sender.send_draft()

    await sender.send_draft(attempt=2)

    assert len(mailbox.deliveries) == 1


async def test_throttled_message_is_delivered_after_the_backoff(sender, mailbox):
    mailbox.arm_fault("send_throttled")
    await sender.send_draft()

    await sender.run_recovery()

    assert ((await sender.get_draft())["status"], len(mailbox.deliveries)) == ("sent", 1)


async def test_message_fails_instead_of_being_sent_long_after_the_tap(sender, mailbox):
    mailbox.arm_fault("send_throttled")
    await sender.send_draft()

    with time_machine.travel(get_utc_now() + timedelta(minutes=20)):
        await sender.run_recovery()

    assert ((await sender.get_draft())["failure"], mailbox.deliveries) == ("provider_unavailable", [])


async def test_unknown_outcome_is_never_sent_again_automatically(sender, mailbox):
    mailbox.arm_fault("send_lost_then_504")
    await sender.send_draft()

    await sender.run_recovery()

    assert ((await sender.get_draft())["status"], mailbox.deliveries) == ("unconfirmed", [])


async def test_user_can_send_an_unconfirmed_message_again(sender, mailbox):
    mailbox.arm_fault("send_lost_then_504")
    await sender.send_draft()

    draft = await sender.send_draft(attempt=2)

    assert (draft["status"], len(mailbox.deliveries)) == ("sent", 1)


@pytest.mark.parametrize("keeps_id_after_send", [True, False])
async def test_unconfirmed_message_becomes_sent_when_its_copy_appears(sender, mailbox, keeps_id_after_send):
    mailbox.behavior.keeps_id_after_send = keeps_id_after_send
    mailbox.behavior.delays_sent_copy = True
    mailbox.arm_fault("send_delivered_then_504")
    assert (await sender.send_draft())["status"] == "unconfirmed"
    mailbox.release_sent_copies()

    await sender.run_recovery()

    assert (await sender.get_draft())["status"] == "sent"


async def test_message_is_delivered_when_its_job_was_lost(sender, mailbox, jobs):
    await sender.post_draft()
    jobs.requests.clear()

    await sender.run_recovery()

    assert len(mailbox.deliveries) == 1


@pytest.mark.parametrize("function_name", ["compose_message", "_set_send_marker", "record_sent"])
async def test_message_is_delivered_once_after_a_worker_is_killed(
    sender, mailbox, monkeypatch, function_name
):
    kill_worker_at(monkeypatch, function_name)
    with pytest.raises(WorkerKilled):
        await sender.send_draft()

    await sender.run_recovery()

    assert ((await sender.get_draft())["status"], len(mailbox.deliveries)) == ("sent", 1)


async def test_worker_that_outlives_its_lease_does_not_submit(sender, mailbox, monkeypatch):
    set_send_marker = delivery._set_send_marker

    async def set_send_marker_after_another_worker(*arguments):
        monkeypatch.setattr(delivery, "_set_send_marker", set_send_marker)
        await sender.run_recovery()
        await set_send_marker(*arguments)

    monkeypatch.setattr(delivery, "_set_send_marker", set_send_marker_after_another_worker)

    await sender.send_draft()

    assert len(mailbox.deliveries) == 1


async def test_message_fails_when_the_mailbox_is_disconnected(sender, client):
    await client.delete("/mail/connect")

    draft = await sender.send_draft()

    assert draft["failure"] == "mail_not_connected"


async def test_message_is_delivered_after_its_access_token_was_rejected(sender, mailbox):
    mailbox.arm_fault("access_token_rejected")

    await sender.send_draft()

    assert len(mailbox.deliveries) == 1
