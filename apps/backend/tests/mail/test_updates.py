import pytest

from app.services.mail.read_states import MAX_UPDATES_PER_JOB
from tests.mail.helpers import (
    create_synced_email,
    deliver_messages,
    get_changes,
    get_email,
    get_feed_cursor,
    list_email_ids,
    subtract_from_now,
)

REQUEST_TEXT = "Can you approve the budget today?"


async def test_done_marks_the_message_read(member):
    email_id = await create_synced_email(member)

    response = await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    assert response.json()["isRead"] is True


async def test_done_message_leaves_its_group(member):
    email_id = await create_synced_email(member, text=REQUEST_TEXT)

    await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    assert await list_email_ids(member.client, segment="needs_action") == []


async def test_repeated_update_changes_no_feed_row(member):
    email_id = await create_synced_email(member)
    await member.client.patch(f"/mail/{email_id}", json={"handled": True})
    cursor = await get_feed_cursor(member.client)

    await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    assert await get_changes(member.client, cursor) == {}


@pytest.mark.parametrize(("minutes_ago", "is_listed"), [(-60, False), (1, True)])
async def test_snoozed_message_is_out_of_its_group_until_the_time(member, minutes_ago, is_listed):
    email_id = await create_synced_email(member, text=REQUEST_TEXT)
    snoozed_until = subtract_from_now(minutes=minutes_ago).isoformat()

    await member.client.patch(f"/mail/{email_id}", json={"snoozedUntil": snoozed_until})

    assert (email_id in await list_email_ids(member.client, segment="needs_action")) is is_listed


@pytest.mark.parametrize(
    ("update", "is_snoozed"),
    [({"snoozedUntil": None}, False), ({"handled": True}, False), ({"isRead": True}, True)],
)
async def test_only_null_or_done_ends_a_snooze(member, update, is_snoozed):
    email_id = await create_synced_email(member)
    await member.client.patch(f"/mail/{email_id}", json={"snoozedUntil": "2099-01-01T09:00:00+01:00"})

    response = await member.client.patch(f"/mail/{email_id}", json=update)

    assert (response.json()["snoozedUntil"] is not None) is is_snoozed


@pytest.mark.parametrize("snoozed_until", ["2030-01-01T09:00:00", "9999-12-31T23:59:59-12:00", "tomorrow"])
async def test_invalid_snooze_time_is_a_422(member, snoozed_until):
    email_id = await create_synced_email(member)

    response = await member.client.patch(f"/mail/{email_id}", json={"snoozedUntil": snoozed_until})

    assert response.status_code == 422


async def test_message_cannot_be_moved_to_pending(member):
    email_id = await create_synced_email(member)

    response = await member.client.patch(f"/mail/{email_id}/triage", json={"triage": "pending"})

    assert response.status_code == 422


async def test_batch_update_skips_unknown_ids(member):
    email_ids = deliver_messages(member.mailbox, 2)
    await member.sync_mail()

    response = await member.client.patch("/mail", json={"ids": [*email_ids, "deleted"], "handled": True})

    assert {email["id"]: email["handled"] for email in response.json()["items"]} == dict.fromkeys(
        email_ids, True
    )


async def test_update_of_another_members_message_is_a_404(member, create_member):
    email_id = await create_synced_email(await create_member())

    response = await member.client.patch(f"/mail/{email_id}", json={"handled": True})

    assert response.status_code == 404


async def test_read_state_from_outlook_is_stored(member):
    email_id = await create_synced_email(member)
    member.mailbox.mark_read(email_id)

    await member.sync_mail()

    assert (await get_email(member.client, email_id))["isRead"] is True


async def test_read_states_reach_outlook(member):
    email_ids = deliver_messages(member.mailbox, MAX_UPDATES_PER_JOB + 1)
    await member.sync_mail()

    await member.client.patch("/mail", json={"ids": email_ids, "isRead": True})
    await member.jobs.run_pending()

    assert all(message.is_read for message in member.mailbox.list_messages())


async def test_read_state_is_pushed_again_after_an_update_conflict(member):
    email_id = await create_synced_email(member)
    member.mailbox.arm_fault("update_conflict")

    await member.client.patch(f"/mail/{email_id}", json={"isRead": True})
    await member.jobs.run_pending()

    assert member.mailbox.get_message(email_id).is_read


async def test_read_state_that_failed_is_pushed_after_the_next_sync(member):
    email_id = await create_synced_email(member)
    member.mailbox.arm_fault("graph_unavailable")
    await member.client.patch(f"/mail/{email_id}", json={"isRead": True})
    await member.jobs.run_pending()

    await member.sync_mail()

    assert member.mailbox.get_message(email_id).is_read


async def test_sync_does_not_overwrite_a_read_state_that_is_not_pushed_yet(member):
    email_id = await create_synced_email(member)
    await member.client.patch(f"/mail/{email_id}", json={"isRead": True})
    member.mailbox.script_delta_pages([[{"id": email_id, "isRead": False}]])

    await member.client.post("/mail/sync")

    assert (await get_email(member.client, email_id))["isRead"] is True
