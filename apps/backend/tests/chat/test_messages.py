import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select, update

from app.clock import get_utc_now
from app.models.activity import ActivityEvent, DailyUsage
from app.models.users import User
from app.services.chat import messages
from app.services.rate_limits import RateLimit
from tests.chat.helpers import Chat, create_id, list_feed_rows, script_reply


async def list_rows(context, model):
    async with context.database.open_session() as session:
        return (await session.exec(select(model))).all()


async def test_response_contains_whole_reply(chat, fake_model):
    script_reply(fake_model, "Here is **the** answer.")

    reply = await chat.send_message("Hello")

    assert (reply["status"], reply["content"]) == ("sent", "Here is **the** answer.")


async def test_first_message_titles_conversation(chat):
    await chat.send_message("Draft a status update")

    response = await chat.post_message("Make it shorter")

    assert response.json()["title"] == "Draft a status update"


async def test_replayed_message_returns_same_reply(chat):
    message_id = create_id()
    first_reply = await chat.send_message("Hello", id=message_id)

    assert await chat.send_message("Hello", id=message_id) == first_reply


async def test_concurrent_requests_with_one_id_generate_once(chat, fake_model):
    message_id = create_id()

    await asyncio.gather(*(chat.send_message("Hello", id=message_id) for _ in range(3)))

    assert len(fake_model.find_requests("chat")) == 1


async def test_message_id_from_another_conversation_is_refused(chat, client):
    message_id = create_id()
    await chat.send_message("Hello", id=message_id)

    response = await Chat(client).post_message("Hello", id=message_id)

    assert response.json()["code"] == "message_id_conflict"


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [("😀" * 8000, 200), ("x" * 8001, 422), (" \n", 422)],
    ids=["max", "over", "blank"],
)
async def test_content_length_is_validated(chat, content, expected_status):
    assert (await chat.post_message(content)).status_code == expected_status


@pytest.mark.parametrize(
    ("script", "expected_code"),
    [
        ({"status_code": 503}, "model_unavailable"),
        ({"status_code": 429}, "model_rate_limited"),
        ({"status_code": 400, "error_code": "content_filter"}, "model_content_filtered"),
        ({"content": "Partial", "finish_reason": None}, "model_output_truncated"),
        ({"content": ""}, "model_output_invalid"),
    ],
)
async def test_model_failure_marks_reply_failed(chat, fake_model, script, expected_code):
    script_reply(fake_model, **script)

    reply = await chat.send_message("Hello")

    assert (reply["status"], reply["errorCode"]) == ("failed", expected_code)


async def test_silent_model_times_out(chat, context, fake_model):
    context.settings.model_timeout_seconds = 0.05
    script_reply(fake_model, content_after_resume="Too late")

    assert (await chat.send_message("Hello"))["errorCode"] == "model_timeout"


async def test_failed_reply_keeps_user_message(chat, client, fake_model):
    script_reply(fake_model, status_code=503)

    await chat.send_message("Hello")

    rows = await list_feed_rows(client, "messages")
    assert [row["content"] for row in rows if row["role"] == "user"] == ["Hello"]


async def test_replay_of_failed_attempt_does_not_generate(chat, fake_model):
    script_reply(fake_model, status_code=503)
    failed_reply = await chat.send_message("Hello")

    assert await chat.send_message("Hello", id=failed_reply["replyToId"]) == failed_reply


async def test_retry_replaces_failed_reply(chat, client, fake_model):
    script_reply(fake_model, "Partial", finish_reason=None)
    script_reply(fake_model, "Complete")
    failed_reply = await chat.send_message("Hello")

    await chat.send_message("Hello", id=failed_reply["replyToId"], attempt=2)

    replies = [row for row in await list_feed_rows(client, "messages") if row["role"] == "assistant"]
    assert [(row["status"], row["content"], row["errorCode"]) for row in replies] == [
        ("sent", "Complete", None)
    ]


async def test_retry_of_complete_reply_does_not_generate(chat):
    reply = await chat.send_message("Hello")

    assert await chat.send_message("Hello", id=reply["replyToId"], attempt=2) == reply


async def test_messages_keep_arrival_order_when_device_clock_is_behind(chat):
    first_reply = await chat.send_message("First")

    response = await chat.post_message("Second", createdAt="2001-01-01T00:00:00Z")

    assert response.json()["message"]["createdAt"] > first_reply["createdAt"]


async def test_first_exchange_counts_one_conversation_and_two_messages(chat, client):
    await chat.send_message("Draft a status update")

    analytics = (await client.get("/analytics")).json()
    assert (analytics["conversationCount"], analytics["messageCount"]) == (1, 2)


async def test_retried_reply_records_one_activity_event(chat, context, fake_model):
    script_reply(fake_model, status_code=503)
    failed_reply = await chat.send_message("Hello")

    await chat.send_message("Hello", id=failed_reply["replyToId"], attempt=2)

    assert [event.type for event in await list_rows(context, ActivityEvent)] == ["chat_reply"]


async def test_offline_message_counts_on_day_it_was_written(chat, context):
    written_at = get_utc_now() - timedelta(days=2)
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(update(User).values(created_at=written_at - timedelta(days=1)))

    await chat.send_message("Hello", createdAt=written_at.isoformat())

    usage = await list_rows(context, DailyUsage)
    assert [day.local_date for day in usage if day.user_message_count] == [written_at.date()]


async def test_message_over_rate_limit_is_refused(chat, monkeypatch):
    monkeypatch.setattr(messages, "CHAT_RATE_LIMIT", RateLimit("chat", 1, timedelta(days=3650)))
    await chat.send_message("Hello")

    assert (await chat.post_message("Hello again")).status_code == 429
