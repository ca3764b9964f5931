"""Mail that is removed, disconnected or sent leaves its text in no table."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from app.clock import get_utc_now
from app.models.drafts import Draft
from app.models.uploads import Upload
from app.services.sending.retention import (
    SENT_CONTENT_RETENTION,
    UNREFERENCED_UPLOAD_RETENTION,
    erase_sent_drafts,
    prune_uploads,
)
from dev.fakes.exchange.message import Attachment
from dev.fakes.model import ScriptedResponse
from tests.polling import wait_until
from tests.triage.helpers import get_email


@pytest.fixture
async def message(member, word):
    """A synced message with the word in each of its parts, and a reply without it."""
    message = member.mailbox.deliver_message(
        sender=f"{word} <{word}@partner.example>",
        subject=word,
        text=f"Can you approve {word}?",
        attachments=[Attachment(name=f"{word}.txt", content=word.encode(), content_type="text/plain")],
    )
    await member.sync_mail()
    member.mailbox.deliver_message(in_reply_to=message.id, subject="Update", text="It is on schedule.")
    await member.sync_mail()
    return message


async def request_summary(member, message, fake_model, **script):
    fake_model.queue_responses(ScriptedResponse(task="thread_summary", **script))
    thread_id = (await get_email(member, message))["threadId"]
    return await member.client.post(f"/mail/threads/{thread_id}/summary")


async def create_upload(client, word):
    response = await client.put(f"/uploads/{uuid4()}", files={"file": ("plan.txt", word.encode())})
    return response.raise_for_status().json()["id"]


async def send_draft(member, word):
    draft = {
        "id": str(uuid4()),
        "to": [f"{word}@partner.example"],
        "subject": word,
        "bodyHtml": f"<p>{word}</p>",
        "uploadIds": [await create_upload(member.client, word)],
    }
    (await member.client.post("/mail/send", json=draft)).raise_for_status()
    await member.jobs.run_pending()
    return draft["id"]


async def backdate_column(context, column, age):
    async with context.database.begin_transaction() as transaction:
        value = get_utc_now() - age - timedelta(seconds=1)
        await transaction.session.exec(update(column.class_).values({column: value}))


async def test_search_finds_stored_mail_and_uploads(member, message, fake_model, word, find_tables):
    await request_summary(member, message, fake_model, content=word)
    await create_upload(member.client, word)

    expected = {"email_bodies", "email_search_entries", "emails", "thread_summaries", "upload_chunks"}
    assert set(await find_tables()) == expected


@pytest.mark.parametrize("mail_folder_id", ["deleteditems", "archive"])
async def test_mail_removed_in_outlook_is_erased_with_its_summary(
    member, message, fake_model, word, find_tables, mail_folder_id
):
    await request_summary(member, message, fake_model, content=word)

    member.mailbox.move_message(message.id, mail_folder_id)
    await member.sync_mail()

    assert await find_tables() == []


async def test_mail_removed_during_its_summary_is_erased(member, message, fake_model, word, find_tables):
    summary_task = asyncio.create_task(
        request_summary(member, message, fake_model, content=word, content_after_resume="")
    )
    await wait_until(lambda: fake_model.find_requests("thread_summary"))

    member.mailbox.delete_message(message.id)
    await member.sync_mail()
    fake_model.resume_responses()
    await summary_task

    assert await find_tables() == []


async def test_event_removed_in_outlook_is_erased(member, word, find_tables):
    event = member.mailbox.add_event(subject=word)
    await member.sync_mail()

    member.mailbox.delete_event(event.id)
    await member.sync_mail()

    assert await find_tables() == []


async def test_disconnect_erases_mail_summaries_and_events(member, message, fake_model, word, find_tables):
    member.mailbox.add_event(subject=word)
    await member.sync_mail()
    await request_summary(member, message, fake_model, content=word)

    await member.client.delete("/mail/connect")

    assert await find_tables() == []


async def test_upload_is_erased_once_it_is_sent(member, word, find_tables):
    await send_draft(member, word)

    assert "upload_chunks" not in await find_tables()


async def test_sent_draft_is_erased_after_its_retention(context, member, word, find_tables):
    await send_draft(member, word)
    [sent_copy] = member.mailbox.list_messages("sentitems")
    member.mailbox.delete_message(sent_copy.id)
    await member.sync_mail()
    await backdate_column(context, Draft.updated_at, SENT_CONTENT_RETENTION)

    await erase_sent_drafts(context)

    assert await find_tables() == []


async def test_discarded_draft_is_erased_with_its_upload(member, word, find_tables):
    member.mailbox.arm_fault("send_rejected")
    draft_id = await send_draft(member, word)

    await member.client.post(f"/drafts/{draft_id}/discard")

    assert await find_tables() == []


async def test_upload_that_was_never_sent_is_erased_after_its_retention(context, client, word, find_tables):
    await create_upload(client, word)
    await backdate_column(context, Upload.created_at, UNREFERENCED_UPLOAD_RETENTION)

    await prune_uploads(context)

    assert await find_tables() == []
