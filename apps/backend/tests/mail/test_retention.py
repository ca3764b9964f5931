import pytest
from sqlmodel import select

from app.models.emails import EmailBody, EmailItem, EmailSearchEntry, RemovedEmail, Triage
from app.models.events import CalendarEvent
from app.models.mail_sync import FolderCursor
from app.models.triage import ThreadSummary
from app.services.mail.retention import prune_expired_mail
from tests.mail.helpers import (
    create_synced_email,
    get_email,
    list_email_ids,
    set_email_columns,
    subtract_from_now,
)


async def list_rows(context, *models):
    async with context.database.open_session() as session:
        return [row for model in models for row in await session.exec(select(model))]


@pytest.mark.parametrize(
    ("columns", "is_kept"),
    [
        pytest.param({"triage": Triage.FYI}, False, id="FYI"),
        pytest.param({"triage": Triage.NEEDS_ACTION, "handled": True}, False, id="done"),
        pytest.param({"triage": Triage.NEEDS_ACTION}, True, id="open"),
        pytest.param({"triage": Triage.FYI, "snoozed_until": subtract_from_now(days=-1)}, True, id="snoozed"),
        pytest.param({"triage": Triage.FYI, "snoozed_until": subtract_from_now(days=1)}, True, id="returned"),
    ],
)
async def test_old_mail_is_pruned_unless_snoozed_or_open(context, member, columns, is_kept):
    email_id = await create_synced_email(member)
    await set_email_columns(context, email_id, received_at=subtract_from_now(days=31), **columns)

    await prune_expired_mail(context)

    assert (email_id in await list_email_ids(member.client)) is is_kept


async def test_mail_within_30_days_is_kept(context, member):
    email_id = await create_synced_email(member, received_at=subtract_from_now(days=29))
    await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    await prune_expired_mail(context)

    assert await list_email_ids(member.client) == [email_id]


async def test_deleting_a_message_in_outlook_erases_its_content(context, member):
    email_id = await create_synced_email(member)
    thread_id = (await get_email(member.client, email_id))["threadId"]
    (await member.client.post(f"/mail/threads/{thread_id}/summary")).raise_for_status()
    member.mailbox.delete_message(email_id)

    await member.sync_mail()

    assert await list_rows(context, EmailItem, EmailBody, EmailSearchEntry, ThreadSummary) == []


async def test_disconnect_deletes_everything_that_was_synced(context, member):
    member.mailbox.add_event()
    member.mailbox.delete_message(await create_synced_email(member))
    await create_synced_email(member)

    await member.client.delete("/mail/connect")

    assert await list_rows(context, EmailItem, EmailBody, RemovedEmail, CalendarEvent, FolderCursor) == []


async def test_connecting_again_syncs_the_whole_mailbox(member):
    email_id = await create_synced_email(member)
    await member.client.delete("/mail/connect")

    await member.connect_mailbox()
    await member.jobs.run_pending()

    assert await list_email_ids(member.client) == [email_id]
