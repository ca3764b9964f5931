from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from app.services.mail.follow_ups import asks_for_answer, compute_follow_up_time
from tests.mail.helpers import create_synced_email, list_email_ids, subtract_from_now


async def create_sent_question(member, age_days=7, **fields):
    message = member.mailbox.add_sent(
        text="Can you send the quote?", received_at=subtract_from_now(days=age_days), **fields
    )
    await member.sync_mail()
    return message.id


async def list_waiting_ids(member):
    return await list_email_ids(member.client, segment="waiting")


@pytest.mark.parametrize(
    "text",
    [
        "Does Thursday work?",
        "Please send the signed copy.",
        "Let me know which date you prefer.",
        "Please find the draft attached. Could you review it",
        "Kannst du das prüfen?",
    ],
)
def test_request_asks_for_an_answer(text):
    assert asks_for_answer(text)


@pytest.mark.parametrize(
    "text",
    [
        "Approved, thanks.",
        "Please find the report attached.",
        "Please let me know if you have any questions.",
        "The deck is at https://example.com/view?id=1",
        "Done.\n-- \nWant a demo? Call us.",
        "FYI\nFrom: Maya\nCan you approve this?",
    ],
)
def test_statement_asks_for_no_answer(text):
    assert not asks_for_answer(text)


def test_follow_up_time_skips_the_local_weekend():
    # Friday in UTC is already Saturday in Auckland.
    sent_at = datetime(2027, 1, 8, 20, tzinfo=UTC)
    timezone = ZoneInfo("Pacific/Auckland")

    assert compute_follow_up_time(sent_at, timezone) == datetime(2027, 1, 13, 9, tzinfo=timezone)


def test_follow_up_time_keeps_the_local_hour_across_daylight_saving():
    timezone = ZoneInfo("Europe/Lisbon")
    sent_at = datetime(2027, 3, 26, 9, tzinfo=timezone)

    assert compute_follow_up_time(sent_at, timezone) == datetime(2027, 3, 31, 9, tzinfo=timezone)


async def test_unanswered_question_is_waiting(member):
    email_id = await create_sent_question(member)

    assert await list_waiting_ids(member) == [email_id]


async def test_recent_question_is_not_waiting_yet(member):
    await create_sent_question(member, age_days=1)

    assert await list_waiting_ids(member) == []


async def test_question_to_oneself_is_not_waiting(member):
    await create_sent_question(member, to=[member.email])

    assert await list_waiting_ids(member) == []


async def test_answer_ends_the_wait(member):
    email_id = await create_sent_question(member)

    await create_synced_email(member, in_reply_to=email_id)

    assert await list_waiting_ids(member) == []


async def test_answer_stored_before_the_question_ends_the_wait(member):
    question = member.mailbox.add_sent(text="Any news?", received_at=subtract_from_now(days=7))
    member.mailbox.move_message(question.id, "archive")
    await create_synced_email(member, in_reply_to=question.id)
    member.mailbox.move_message(question.id, "sentitems")

    await member.sync_mail()

    assert await list_waiting_ids(member) == []


async def test_out_of_office_reply_does_not_end_the_wait(member):
    email_id = await create_sent_question(member)

    await create_synced_email(member, in_reply_to=email_id, headers={"Auto-Submitted": "auto-replied"})

    assert await list_waiting_ids(member) == [email_id]


async def test_follow_up_restarts_the_wait(member):
    email_id = await create_sent_question(member)

    await create_sent_question(member, age_days=0, in_reply_to=email_id)

    assert await list_waiting_ids(member) == []


async def test_done_ends_the_wait(member):
    email_id = await create_sent_question(member)

    await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    assert await list_waiting_ids(member) == []
