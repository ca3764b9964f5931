from datetime import timedelta

from sqlmodel import select, update

from app.clock import get_utc_now
from app.models.conversations import Message, MessageStatus
from app.services.chat.leases import fail_interrupted_replies
from tests.chat.helpers import list_feed_rows, script_reply, start_paused_reply
from tests.polling import wait_until


async def abandon_reply(context, reply):
    """Leaves the row as a killed API process does: still sending, with an expired lease."""
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            update(Message)
            .filter_by(id=reply["id"])
            .values(status=MessageStatus.SENDING, lease_expires_at=get_utc_now() - timedelta(seconds=1))
        )


async def test_reply_finishes_after_app_disconnects(chat, fake_model):
    paused = await start_paused_reply(chat, fake_model)

    paused.request.cancel()
    fake_model.resume_responses()

    async def is_finished():
        return (await chat.get_reply(paused.message_id))["status"] == "sent"

    await wait_until(is_finished)
    assert (await chat.get_reply(paused.message_id))["content"] == "First half second half"


async def test_app_backgrounded_during_reply_causes_one_model_call(chat, fake_model):
    paused = await start_paused_reply(chat, fake_model)
    paused.request.cancel()
    fake_model.resume_responses()

    reply = await chat.send_message("Hello", id=paused.message_id)

    assert (reply["content"], len(fake_model.find_requests("chat"))) == ("First half second half", 1)


async def test_stop_keeps_partial_text(chat, fake_model):
    paused = await start_paused_reply(chat, fake_model)

    await chat.stop_reply(paused.message_id)
    fake_model.resume_responses()

    reply = (await paused.request).json()["reply"]
    assert (reply["status"], reply["isStopped"], reply["content"]) == ("sent", True, "First half")


async def test_stop_ends_request_while_model_is_silent(chat, fake_model):
    paused = await start_paused_reply(chat, fake_model)

    await chat.stop_reply(paused.message_id)

    assert (await paused.request).status_code == 200


async def test_stop_after_completion_changes_nothing(chat):
    reply = await chat.send_message("Hello")

    assert await chat.stop_reply(reply["replyToId"]) == reply


async def test_late_stop_of_earlier_attempt_leaves_retry_running(chat, fake_model):
    script_reply(fake_model, status_code=503)
    failed_reply = await chat.send_message("Hello")
    paused = await start_paused_reply(chat, fake_model, id=failed_reply["replyToId"], attempt=2)

    await chat.stop_reply(paused.message_id, attempt=1)
    fake_model.resume_responses()

    assert (await paused.request).json()["reply"]["content"] == "First half second half"


async def test_stopped_attempt_cannot_overwrite_retry(chat, fake_model):
    paused = await start_paused_reply(chat, fake_model)
    await chat.stop_reply(paused.message_id)
    script_reply(fake_model, "Second attempt")
    await chat.send_message("Hello", id=paused.message_id, attempt=2)

    fake_model.resume_responses()
    await paused.request

    assert (await chat.get_reply(paused.message_id))["content"] == "Second attempt"


async def test_deletion_during_reply_leaves_no_message(chat, client, fake_model):
    paused = await start_paused_reply(chat, fake_model)

    await client.delete(f"/chats/{chat.id}")
    fake_model.resume_responses()
    await paused.request

    assert await list_feed_rows(client, "messages") == []


async def test_lease_is_renewed_while_model_is_silent(chat, context, fake_model):
    paused = await start_paused_reply(chat, fake_model)
    reply_id = (await chat.get_reply(paused.message_id))["id"]

    async def get_lease_expiry():
        async with context.database.open_session() as session:
            return await session.scalar(select(Message.lease_expires_at).filter_by(id=reply_id))

    first_expiry = await get_lease_expiry()

    async def is_renewed():
        return await get_lease_expiry() > first_expiry

    assert await wait_until(is_renewed)
    fake_model.resume_responses()
    await paused.request


async def test_recovery_job_fails_reply_with_expired_lease(chat, context):
    reply = await chat.send_message("Hello")
    await abandon_reply(context, reply)

    await fail_interrupted_replies(context)

    recovered = await chat.get_reply(reply["replyToId"])
    assert (recovered["status"], recovered["errorCode"]) == ("failed", "reply_interrupted")


async def test_recovery_job_skips_reply_with_valid_lease(chat, context, fake_model):
    paused = await start_paused_reply(chat, fake_model)

    await fail_interrupted_replies(context)
    fake_model.resume_responses()

    assert (await paused.request).json()["reply"]["status"] == "sent"


async def test_replay_after_expired_lease_fails_without_generating(chat, context, fake_model):
    reply = await chat.send_message("Hello")
    await abandon_reply(context, reply)

    replayed = await chat.send_message("Hello", id=reply["replyToId"])

    assert (replayed["status"], len(fake_model.find_requests("chat"))) == ("failed", 1)
