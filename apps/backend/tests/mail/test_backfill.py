from datetime import timedelta

from app.integrations.graph.messages import PAGE_SIZE
from app.services.mail.sync import backfill_mailbox
from app.services.mail.sync_lease import acquire_sync_lease
from tests.mail.helpers import deliver_messages, list_email_ids


async def create_unsynced_member(create_member, message_count):
    member = await create_member(is_connected=False)
    email_ids = deliver_messages(member.mailbox, message_count)
    await member.connect_mailbox()
    member.jobs.requests.clear()
    return member, email_ids


async def test_first_sync_returns_after_the_newest_page(create_member):
    member, email_ids = await create_unsynced_member(create_member, PAGE_SIZE + 10)

    response = await member.client.post("/mail/sync")

    assert response.json()["isBackfilling"] is True
    assert await list_email_ids(member.client) == email_ids[:PAGE_SIZE]


async def test_backfill_continues_across_jobs(create_member, monkeypatch):
    monkeypatch.setattr("app.services.mail.folder_sync.MAX_PAGES_PER_RUN", 2)
    member, email_ids = await create_unsynced_member(create_member, 9)
    member.mailbox.behavior.max_page_size = 2

    await member.sync_mail()

    assert await list_email_ids(member.client) == email_ids


async def test_failed_backfill_resumes_at_its_stored_cursor(context, create_member):
    member, email_ids = await create_unsynced_member(create_member, PAGE_SIZE + 10)
    await member.client.post("/mail/sync")
    member.mailbox.arm_fault("graph_unavailable", 4)
    await backfill_mailbox(context, member.user_id)
    member.mailbox.clear_requests()

    await member.client.post("/mail/sync")

    inbox_requests = [
        request for request in member.mailbox.requests if "/inbox/messages/delta" in request.path
    ]
    assert [list(request.query) for request in inbox_requests] == [["$skiptoken"]]
    assert await list_email_ids(member.client) == email_ids


async def test_mail_that_arrives_during_a_backfill_is_stored_when_it_ends(create_member):
    member, _ = await create_unsynced_member(create_member, PAGE_SIZE + 10)
    await member.client.post("/mail/sync")
    message = member.mailbox.deliver_message()

    await member.jobs.run_pending()

    assert message.id in await list_email_ids(member.client)


async def test_sync_request_stores_new_mail_during_a_running_backfill(context, create_member):
    member, _ = await create_unsynced_member(create_member, 2 * PAGE_SIZE + 10)
    await member.client.post("/mail/sync")
    await acquire_sync_lease(context, member.user_id, is_backfill=True)
    message = member.mailbox.deliver_message()

    await member.client.post("/mail/sync")

    assert message.id in await list_email_ids(member.client)


async def test_backfill_completes_after_a_sync_request_took_its_lease(context, create_member):
    member, email_ids = await create_unsynced_member(create_member, 2 * PAGE_SIZE + 10)
    await member.client.post("/mail/sync")
    member.jobs.requests.clear()
    await acquire_sync_lease(context, member.user_id, is_backfill=True)
    message = member.mailbox.deliver_message()

    await member.sync_mail()

    assert sorted(await list_email_ids(member.client)) == sorted([message.id, *email_ids])


async def test_sync_request_honors_the_retry_after_that_a_backfill_received(context, member):
    lease = await acquire_sync_lease(context, member.user_id, is_backfill=True)
    await lease.release(next_sync_delay=timedelta(minutes=1), lock_duration=timedelta(minutes=1))

    response = await member.client.post("/mail/sync")

    assert response.status_code == 429


async def test_messages_past_the_delta_cap_are_paged_from_the_message_list(create_member, monkeypatch):
    monkeypatch.setattr("app.services.mail.folder_cursors.DELTA_MESSAGE_CAP", 4)
    member, email_ids = await create_unsynced_member(create_member, PAGE_SIZE + 10)
    member.mailbox.behavior.delta_cap = 4

    await member.sync_mail()

    assert await list_email_ids(member.client) == email_ids


async def test_delta_resumes_after_the_message_list(create_member, monkeypatch):
    monkeypatch.setattr("app.services.mail.folder_cursors.DELTA_MESSAGE_CAP", 4)
    member, email_ids = await create_unsynced_member(create_member, 6)
    member.mailbox.behavior.delta_cap = 4
    await member.sync_mail()
    member.mailbox.delete_message(email_ids[0])

    await member.sync_mail()

    assert await list_email_ids(member.client) == email_ids[1:]
