from uuid import uuid4

import pytest

from tests.mail.helpers import create_synced_email, get_email, list_email_ids, subtract_from_now

AUTOMATIC_HEADERS = {"Auto-Submitted": "auto-replied"}
FAR_FUTURE = "2099-01-01T09:00:00Z"


async def is_handled(member, email_id):
    return (await get_email(member.client, email_id))["handled"]


async def create_snoozed_email(member):
    email_id = await create_synced_email(member, received_at=subtract_from_now(hours=1))
    await member.client.patch(f"/mail/{email_id}", json={"snoozedUntil": FAR_FUTURE})
    return email_id


@pytest.mark.parametrize("omits_sent_headers", [False, True])
async def test_reply_in_outlook_marks_only_its_ancestors_handled(member, omits_sent_headers):
    member.mailbox.behavior.omits_sent_headers = omits_sent_headers
    root_id = await create_synced_email(member)
    parent_id = await create_synced_email(member, in_reply_to=root_id)
    sibling_id = await create_synced_email(member, in_reply_to=root_id)
    member.mailbox.reply_to_message(parent_id)

    await member.sync_mail()

    states = [await is_handled(member, email_id) for email_id in (root_id, parent_id, sibling_id)]
    assert states == [True, True, False]


async def test_reply_stored_before_its_ancestor_marks_it_handled(member):
    message = member.mailbox.deliver_message(received_at=subtract_from_now(hours=1))
    member.mailbox.reply_to_message(message.id)
    member.mailbox.move_message(message.id, "archive")
    await member.sync_mail()
    member.mailbox.move_message(message.id, "inbox")

    await member.sync_mail()

    assert await is_handled(member, message.id)


async def test_reply_with_a_new_subject_marks_its_ancestor_in_another_thread_handled(member):
    email_id = await create_synced_email(member)
    member.mailbox.add_sent(in_reply_to=email_id, subject="New topic").conversation_id = "another-thread"

    await member.sync_mail()

    assert await is_handled(member, email_id)


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"subject": "FW: Project update"}, id="forward"),
        pytest.param({"subject": "Have a look", "to": ["jonas@contoso.example"]}, id="renamed forward"),
        pytest.param({"headers": AUTOMATIC_HEADERS}, id="automatic reply"),
    ],
)
async def test_sent_mail_that_is_no_answer_leaves_its_ancestor_open(member, fields):
    email_id = await create_synced_email(member)
    member.mailbox.add_sent(in_reply_to=email_id, **fields)

    await member.sync_mail()

    assert not await is_handled(member, email_id)


async def test_reply_from_this_app_leaves_its_ancestor_open(member):
    email_id = await create_synced_email(member)
    draft = {"to": ["maya@partner.example"], "subject": "Re: Project update", "bodyHtml": "<p>Agreed.</p>"}
    await member.client.post("/mail/send", json={"id": str(uuid4()), "replyToEmailId": email_id, **draft})
    await member.jobs.run_pending()

    await member.sync_mail()

    assert len(await list_email_ids(member.client, segment="sent")) == 1
    assert not await is_handled(member, email_id)


async def test_message_reopened_after_an_outlook_reply_stays_open(member):
    email_id = await create_synced_email(member)
    member.mailbox.reply_to_message(email_id)
    await member.sync_mail()
    await member.client.patch(f"/mail/{email_id}", json={"handled": False})

    await create_synced_email(member, in_reply_to=email_id)

    assert not await is_handled(member, email_id)


async def test_new_mail_reopens_a_done_thread(member):
    done_id = await create_synced_email(member)
    await member.client.patch(f"/mail/{done_id}", json={"handled": True})

    new_id = await create_synced_email(member, in_reply_to=done_id, text="Can you approve this today?")

    assert await list_email_ids(member.client, segment="needs_action") == [new_id]


async def test_new_reply_ends_a_snooze(member):
    email_id = await create_snoozed_email(member)

    await create_synced_email(member, in_reply_to=email_id)

    assert await list_email_ids(member.client, segment="snoozed") == []


async def test_out_of_office_reply_does_not_end_a_snooze(member):
    email_id = await create_snoozed_email(member)

    await create_synced_email(member, in_reply_to=email_id, headers=AUTOMATIC_HEADERS)

    assert await list_email_ids(member.client, segment="snoozed") == [email_id]
