from datetime import timedelta

import pytest
import time_machine

from app.clock import get_utc_now
from app.services.rate_limits import RateLimit
from app.services.sending import drafts
from app.services.sending.retention import erase_sent_drafts


def build_addresses(prefix, count):
    return [f"{prefix}{index}@partner.example" for index in range(count)]


@pytest.fixture
async def seen_email(receive_email):
    return await receive_email(received_at=get_utc_now() - timedelta(minutes=10))


@pytest.fixture
def reply_fields(seen_email):
    return {"replyToEmailId": seen_email.id, "lastSeenEmailId": seen_email.id}


async def test_recipients_are_normalized_and_listed_once(sender):
    response = await sender.post_draft(
        to=[' "Lee, Sam" <Sam@Example.com> '], cc=["SAM@example.com", "jo@müller.de"]
    )

    assert (response.json()["to"], response.json()["cc"]) == (["sam@example.com"], ["jo@xn--mller-kva.de"])


async def test_invalid_recipient_is_named_in_the_error(sender):
    response = await sender.post_draft(cc=["maya@"])

    assert response.status_code == 422
    assert "'maya@'" in response.json()["message"]


async def test_recipient_that_a_header_would_decode_to_another_address_is_refused(sender):
    response = await sender.post_draft(to=["=?utf-8?q?other?=@partner.example"])

    assert response.status_code == 422


@pytest.mark.parametrize(("bcc_count", "expected_status_code"), [(0, 200), (1, 422)])
async def test_recipient_limit_covers_to_cc_and_bcc_together(sender, bcc_count, expected_status_code):
    response = await sender.post_draft(
        to=build_addresses("to", 10), cc=build_addresses("cc", 10), bcc=build_addresses("bcc", bcc_count)
    )

    assert response.status_code == expected_status_code


async def test_message_without_recipients_is_refused(sender):
    response = await sender.post_draft(to=[])

    assert response.status_code == 422


async def test_reply_to_another_users_message_is_not_found(sender, create_member):
    other_member = await create_member()
    message = other_member.mailbox.deliver_message()
    await other_member.sync_mail()

    response = await sender.post_draft(replyToEmailId=message.id)

    assert response.status_code == 404


async def test_reply_is_held_when_its_thread_received_new_mail(sender, mailbox, seen_email, reply_fields):
    mailbox.deliver_message(in_reply_to=seen_email.id)

    draft = await sender.send_draft(**reply_fields)

    assert (draft["status"], mailbox.deliveries) == ("held", [])


async def test_reply_is_held_when_new_mail_follows_its_archived_original(
    sender, mailbox, seen_email, reply_fields
):
    mailbox.move_message(seen_email.id, "archive")
    mailbox.deliver_message(in_reply_to=seen_email.id)

    draft = await sender.send_draft(**reply_fields)

    assert draft["status"] == "held"


async def test_reply_is_sent_when_only_another_thread_received_mail(sender, mailbox, reply_fields):
    mailbox.deliver_message(subject="Lunch")

    draft = await sender.send_draft(**reply_fields)

    assert draft["status"] == "sent"


async def test_replay_of_a_sent_reply_is_not_held_by_later_mail(sender, mailbox, seen_email, reply_fields):
    await sender.send_draft(**reply_fields)
    mailbox.deliver_message(in_reply_to=seen_email.id)

    response = await sender.post_draft(**reply_fields)

    assert response.json()["status"] == "sent"


async def test_new_attempt_sends_a_held_reply(sender, mailbox, seen_email, reply_fields):
    mailbox.deliver_message(in_reply_to=seen_email.id)
    await sender.send_draft(**reply_fields)

    await sender.send_draft(replyToEmailId=seen_email.id, attempt=2)

    assert len(mailbox.deliveries) == 1


async def test_discard_erases_a_failed_draft(sender, mailbox):
    mailbox.arm_fault("send_rejected")
    await sender.send_draft()

    draft = (await sender.discard_draft()).json()

    assert (draft["status"], draft["bodyHtml"], draft["to"]) == ("discarded", "", [])


async def test_late_replay_of_a_discarded_draft_sends_nothing(sender, mailbox):
    mailbox.arm_fault("send_rejected")
    await sender.send_draft()
    await sender.discard_draft()

    await sender.send_draft()

    assert mailbox.deliveries == []


async def test_discard_leaves_a_draft_that_is_being_sent(sender):
    await sender.post_draft()

    response = await sender.discard_draft()

    assert response.json()["status"] == "sending"


async def test_content_of_a_sent_draft_is_erased_after_a_day(sender, context):
    await sender.send_draft()

    with time_machine.travel(get_utc_now() + timedelta(days=2)):
        await erase_sent_drafts(context)

    draft = await sender.get_draft()
    assert (draft["status"], draft["bodyHtml"]) == ("sent", "")


async def test_send_past_the_rate_limit_is_refused(sender, monkeypatch):
    monkeypatch.setattr(drafts, "SEND_RATE_LIMIT", RateLimit("send", 0, timedelta(minutes=1)))

    response = await sender.post_draft()

    assert response.status_code == 429


async def test_replay_does_not_count_against_the_rate_limit(sender, monkeypatch):
    await sender.post_draft()
    monkeypatch.setattr(drafts, "SEND_RATE_LIMIT", RateLimit("send", 0, timedelta(minutes=1)))

    response = await sender.post_draft()

    assert response.status_code == 200
