from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import update

from app.clock import get_utc_now
from app.models.emails import EmailItem
from app.services.chat.context_writer import select_excerpt
from tests.chat.helpers import (
    create_memory,
    create_note,
    get_last_chat_request,
    list_feed_rows,
    list_history,
    script_reply,
)


def list_block_texts(fake_model, kind: str) -> list[str]:
    return [block.text for block in get_last_chat_request(fake_model).find_blocks(kind)]


async def add_event_now(member, **fields):
    now = get_utc_now()
    member.mailbox.add_event(start=now - timedelta(minutes=5), end=now + timedelta(minutes=30), **fields)
    await member.sync_mail()


async def test_request_contains_last_20_messages(chat, fake_model):
    for index in range(12):
        await chat.send_message(f"Message {index}")

    await chat.send_message("Latest")

    assert list_history(fake_model)[::2] == [f"Message {index}" for index in range(2, 12)]


async def test_roles_alternate_after_failed_reply(chat, fake_model):
    script_reply(fake_model, status_code=503)
    await chat.send_message("First")

    await chat.send_message("Second")

    assert [message.role for message in get_last_chat_request(fake_model).messages] == ["system", "user"]


async def test_request_contains_local_date(chat, client, fake_model):
    await client.patch("/me", json={"timezone": "Pacific/Kiritimati"})

    reply = await chat.send_message("Hello")

    local_time = datetime.fromisoformat(reply["createdAt"]).astimezone(ZoneInfo("Pacific/Kiritimati"))
    assert f"It is {local_time:%A %Y-%m-%d}" in get_last_chat_request(fake_model).text


async def test_reply_lists_only_relevant_memories(chat, client):
    relevant = await create_memory(client, "Manages the Lisbon rollout")
    await create_memory(client, "Prefers short answers")

    response = await chat.post_message("what do I manage?")

    assert response.json()["memoryIdsUsed"] == [relevant["id"]]


async def test_request_contains_todays_events(chat, member, fake_model):
    next_week = get_utc_now() + timedelta(days=5)
    member.mailbox.add_event(subject="Offsite", start=next_week, end=next_week + timedelta(hours=1))
    await add_event_now(member, subject="Stand-up")

    await chat.send_message("Hello")

    assert list_block_texts(fake_model, "event") == ["Stand-up"]


async def test_private_event_details_stay_out_of_request(chat, member, fake_model):
    await add_event_now(member, subject="Dentist", location="Smile Clinic", sensitivity="private")

    await chat.send_message("Hello")

    [event] = get_last_chat_request(fake_model).find_blocks("event")
    assert (event.text, set(event.attributes)) == ("Private event", {"kind", "time"})


async def test_all_day_event_keeps_its_date_west_of_utc(chat, client, member, fake_model):
    await client.patch("/me", json={"timezone": "America/Los_Angeles"})
    today = get_utc_now().astimezone(ZoneInfo("America/Los_Angeles"))
    start = datetime(today.year, today.month, today.day, tzinfo=UTC)
    member.mailbox.add_event(subject="Offsite", start=start, end=start + timedelta(days=1), is_all_day=True)
    await member.sync_mail()

    await chat.send_message("Hello")

    [event] = get_last_chat_request(fake_model).find_blocks("event")
    assert event.attributes["time"] == f"All day, {today:%a %Y-%m-%d} to {today:%a %Y-%m-%d}"


async def test_request_contains_open_mail_that_does_not_match_question(chat, budget_mail, fake_model):
    await chat.send_message("Hello")

    [mail] = get_last_chat_request(fake_model).find_blocks("mail")
    assert (mail.attributes["subject"], mail.attributes["status"]) == ("Lisbon budget", "needs action")


async def test_done_mail_that_does_not_match_question_is_omitted(chat, client, budget_mail, fake_model):
    await client.patch(f"/mail/{budget_mail.id}", json={"handled": True})

    await chat.send_message("Hello")

    assert list_block_texts(fake_model, "mail") == []


async def test_done_mail_that_matches_question_is_included(chat, client, budget_mail, fake_model):
    await client.patch(f"/mail/{budget_mail.id}", json={"handled": True})

    await chat.send_message("How large was the budget?")

    assert list_block_texts(fake_model, "mail") == ["Can you approve the budget of 184,000 euros?"]


async def test_request_contains_matching_note(chat, client, fake_model):
    await create_note(client, "Rollout plan", "Tomás has no site access on the 19th.")
    await create_note(client, "Offsite ideas", "Half a day.")

    await chat.send_message("When can tomas visit?")

    assert list_block_texts(fake_model, "note") == ["Tomás has no site access on the 19th."]


async def test_event_id_grounds_later_messages_on_that_meeting(chat, client, member, fake_model):
    start = get_utc_now() + timedelta(days=3)
    member.mailbox.add_event(subject="Vendor review", start=start, end=start + timedelta(hours=1))
    await member.sync_mail()
    await create_note(client, "Vendor questions", "Ask about support.")
    [event] = await list_feed_rows(client, "events")
    await chat.send_message("Hello", eventId=event["id"])

    await chat.send_message("Anything else?")

    assert list_block_texts(fake_model, "note") == ["Ask about support."]


def test_excerpt_of_long_text_contains_matching_passage():
    text = "Filler sentence. " * 500 + "The cabling quote is 9,000 euros." + " More filler." * 500

    assert "cabling quote is 9,000" in select_excerpt(text, "What does cabling cost?", 200)


async def test_mail_with_deadline_is_included_among_many_newer_open_mails(
    chat, context, member, budget_mail, fake_model
):
    for index in range(15):
        member.mailbox.deliver_message(subject=f"Invoice {index}", text="Can you approve the invoice?")
    await member.sync_mail()
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            update(EmailItem).filter_by(id=budget_mail.id).values(due_at=get_utc_now())
        )

    await chat.send_message("Hello")

    assert list_block_texts(fake_model, "mail")[0] == "Can you approve the budget of 184,000 euros?"


async def test_long_thread_does_not_displace_other_open_mail(chat, member, budget_mail, fake_model):
    first_mail = member.mailbox.deliver_message(subject="Invoice", text="Can you approve the invoice?")
    for _ in range(12):
        member.mailbox.deliver_message(
            in_reply_to=first_mail.id, subject="RE: Invoice", text="Can you approve it?"
        )
    await member.sync_mail()

    await chat.send_message("Hello")

    assert "Can you approve the budget of 184,000 euros?" in list_block_texts(fake_model, "mail")


async def test_snoozed_mail_is_included_once_its_snooze_ends(
    chat, client, budget_mail, fake_model, time_machine
):
    snoozed_until = get_utc_now() + timedelta(hours=1)
    await client.patch(f"/mail/{budget_mail.id}", json={"snoozedUntil": snoozed_until.isoformat()})
    await chat.send_message("Hello")
    time_machine.move_to(snoozed_until + timedelta(minutes=1))

    await chat.send_message("Hello again")

    assert len(list_block_texts(fake_model, "mail")) == 1
