import json
from datetime import timedelta

import pytest

from app.clock import get_utc_now
from tests.chat.helpers import (
    Chat,
    create_memory,
    create_note,
    get_last_tool_result,
    list_feed_rows,
    script_tool_call,
)

SECRET = "zanzibar"


@pytest.fixture
async def colleague_chat(create_member, member, fake_model):
    """A colleague whose mail, calendar, note, memory and conversation all contain SECRET."""
    colleague = await create_member()
    text = f"Can you approve the budget for {SECRET}?"
    colleague.mailbox.deliver_message(subject="Budget", text=text)
    colleague.mailbox.add_sent(subject="Budget", text=text, received_at=get_utc_now() - timedelta(days=10))
    colleague.mailbox.add_event(subject=text, start=get_utc_now(), end=get_utc_now() + timedelta(hours=1))
    await colleague.sync_mail()
    await create_note(colleague.client, "Budget", text)
    await create_memory(colleague.client, text)
    chat = Chat(colleague.client)
    await chat.send_message(text)
    fake_model.reset()
    return chat


async def test_no_model_request_contains_another_users_data(
    client, colleague_chat, context, fake_model, jobs
):
    context.settings.memory_idle_seconds = 0
    [event] = await list_feed_rows(colleague_chat.client, "events")
    script_tool_call(fake_model, "search_mail", {"query": "budget"})
    script_tool_call(fake_model, "search_notes", {"query": "budget"})
    script_tool_call(fake_model, "list_events", {"first_date": f"{get_utc_now():%Y-%m-%d}"})

    await Chat(client, colleague_chat.id).send_message("I manage the budget", eventId=event["id"])
    await jobs.run_pending()

    assert SECRET not in json.dumps(list(fake_model.request_bodies))


@pytest.mark.parametrize("id_field", ["id", "threadId"])
async def test_another_users_id_is_tool_error(chat, colleague_chat, fake_model, id_field):
    emails = await list_feed_rows(colleague_chat.client, "emails")
    script_tool_call(fake_model, "read_thread", {"mail_id": emails[0][id_field]})

    await chat.send_message("Hello")

    assert get_last_tool_result(fake_model).startswith("Error: No mail has this id")


async def test_another_users_reply_is_not_found(client, colleague_chat):
    reply = await colleague_chat.send_message("Hello")

    response = await client.get(colleague_chat.get_reply_path(reply["replyToId"]))

    assert response.status_code == 404
