"""A worker is killed at each step of a first sync, which spans three pages."""

import pytest

from app.services.mail.sync import schedule_mailbox_syncs
from fault_tests.support.injection import fast_forward, kill_worker_at_hold, kill_worker_at_next_write
from fault_tests.support.providers import AFTER_INBOX_PAGE

EMAIL_COUNT = 110


@pytest.fixture
async def member(create_member):
    """Has mail, and has not connected the mailbox yet."""
    member = await create_member(is_connected=False)
    first_message = member.receive_update()
    # One thread, so that triage needs few model calls.
    for _ in range(EMAIL_COUNT - 1):
        member.mailbox.deliver_message(in_reply_to=first_message.id)
    return member


async def assert_each_message_is_stored_once(member):
    emails = await member.wait_for_rows("emails", bool, EMAIL_COUNT)
    expected_ids = [message.id for message in member.mailbox.list_messages()]
    assert sorted(email["id"] for email in emails) == sorted(expected_ids)


async def test_kill_while_the_first_page_downloads_loses_no_mail(context, deployment, holds, member):
    hold = holds.add(AFTER_INBOX_PAGE, member.email)
    await member.connect_mailbox()

    await kill_worker_at_hold(deployment, hold)
    await fast_forward(context, schedule_mailbox_syncs, member)

    await assert_each_message_is_stored_once(member)


async def test_kill_while_a_page_is_stored_loses_no_mail(context, deployment, holds, member):
    hold = holds.add(AFTER_INBOX_PAGE, member.email)
    await member.connect_mailbox()

    await kill_worker_at_next_write(context, deployment, member, hold)
    await fast_forward(context, schedule_mailbox_syncs, member)

    await assert_each_message_is_stored_once(member)


async def test_kill_during_the_backfill_loses_no_mail(context, deployment, holds, member):
    holds.add(AFTER_INBOX_PAGE, member.email).release()
    second_page = holds.add(AFTER_INBOX_PAGE, member.email)
    await member.connect_mailbox()

    await kill_worker_at_hold(deployment, second_page)
    await fast_forward(context, schedule_mailbox_syncs, member)

    await assert_each_message_is_stored_once(member)


async def test_kill_while_the_calendar_downloads_loses_no_event(context, deployment, holds, member):
    meeting = member.mailbox.add_event()
    hold = holds.add("after GET .*/calendarView", member.email)
    await member.connect_mailbox()

    await kill_worker_at_hold(deployment, hold)
    await fast_forward(context, schedule_mailbox_syncs, member)

    events = await member.wait_for_rows("events", bool)
    assert [event["id"] for event in events] == [meeting.id]
