import asyncio
from uuid import uuid4

from sqlmodel import update

from app.models.mail_sync import FolderCursor, MailboxSync
from app.services.mail.sync import schedule_mailbox_syncs, sync_mailbox
from app.services.mail.sync_lease import acquire_sync_lease
from tests.mail.helpers import (
    create_synced_email,
    get_changes,
    get_email,
    get_feed_cursor,
    list_email_ids,
    set_email_columns,
    subtract_from_now,
)


async def resync_mailbox(member):
    member.mailbox.arm_fault("delta_expired", 2)
    await member.sync_mail()


async def start_held_sync(context, member):
    """Return once Graph has built the Inbox page, with a function that lets the sync finish."""
    hold = member.mailbox.hold_next_delta()
    task = asyncio.create_task(sync_mailbox(context, member.user_id))
    await hold.reached.wait()

    async def finish_sync():
        hold.released.set()
        await task

    return finish_sync


async def expire_sync_times(context):
    past = subtract_from_now(seconds=1)
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(update(MailboxSync).values(locked_until=past, next_sync_at=past))


async def test_resync_removes_mail_deleted_while_the_cursor_was_expired(member):
    kept_id = await create_synced_email(member)
    member.mailbox.delete_message(await create_synced_email(member))

    await resync_mailbox(member)

    assert await list_email_ids(member.client) == [kept_id]


async def test_resync_keeps_mail_outside_the_enumerated_range(context, member):
    email_id = await create_synced_email(member)
    member.mailbox.get_message(email_id).received_at = subtract_from_now(days=40)
    await set_email_columns(context, email_id, received_at=subtract_from_now(days=40))

    await resync_mailbox(member)

    assert await list_email_ids(member.client) == [email_id]


async def test_resync_keeps_overrides_and_handled(member):
    email_id = await create_synced_email(member, text="For your information only.")
    await member.client.patch("/mail", json={"ids": [email_id], "triage": "needs_action", "handled": True})

    await resync_mailbox(member)

    email = await get_email(member.client, email_id)
    assert (email["triage"], email["handled"]) == ("needs_action", True)


async def test_resync_sends_no_unchanged_row_to_devices(member):
    await create_synced_email(member)
    cursor = await get_feed_cursor(member.client)

    await resync_mailbox(member)

    assert await get_changes(member.client, cursor) == {}


async def test_cursor_on_another_origin_starts_a_resync(context, member):
    other_origin = context.settings.public_url
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(update(FolderCursor).values(link=f"{other_origin}/health"))

    email_id = await create_synced_email(member)

    assert await list_email_ids(member.client) == [email_id]


async def test_second_sync_job_makes_no_request_while_the_lease_is_held(context, member):
    await acquire_sync_lease(context, member.user_id)

    await sync_mailbox(context, member.user_id)

    assert member.mailbox.requests == []


async def test_sync_request_during_a_sync_stores_the_mail_that_it_missed(context, member):
    finish_sync = await start_held_sync(context, member)
    message = member.mailbox.deliver_message()

    await asyncio.gather(member.client.post("/mail/sync"), finish_sync())

    assert await list_email_ids(member.client) == [message.id]


async def test_sync_commits_nothing_after_a_disconnect(context, member):
    member.mailbox.deliver_message()
    finish_sync = await start_held_sync(context, member)
    await member.client.delete("/mail/connect")

    await finish_sync()

    assert await list_email_ids(member.client) == []


async def test_sync_commits_nothing_after_losing_its_lease(context, member):
    member.mailbox.deliver_message()
    finish_sync = await start_held_sync(context, member)
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(update(MailboxSync).values(lease_id=uuid4()))

    await finish_sync()

    assert await list_email_ids(member.client) == []


async def test_scheduler_resumes_a_sync_whose_lease_expired(context, member):
    message = member.mailbox.deliver_message()
    await acquire_sync_lease(context, member.user_id)
    await expire_sync_times(context)

    await schedule_mailbox_syncs(context)
    await member.jobs.run_pending()

    assert await list_email_ids(member.client) == [message.id]


async def test_scheduler_enqueues_a_due_mailbox_once(context, member):
    await expire_sync_times(context)

    await schedule_mailbox_syncs(context)
    await schedule_mailbox_syncs(context)

    assert [request.function for request in member.jobs.requests] == [sync_mailbox]


async def test_scheduler_starts_a_first_sync_whose_job_was_lost(context, create_member):
    member = await create_member(is_connected=False)
    await member.connect_mailbox()
    member.jobs.requests.clear()

    await schedule_mailbox_syncs(context)

    assert [request.function for request in member.jobs.requests] == [sync_mailbox]


async def test_scheduler_skips_a_mailbox_that_just_synced(context, member):
    await schedule_mailbox_syncs(context)

    assert member.jobs.requests == []
