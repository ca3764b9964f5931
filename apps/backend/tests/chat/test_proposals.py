from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from app.clock import get_utc_now
from tests.chat.helpers import (
    create_id,
    get_last_chat_request,
    get_last_tool_result,
    script_reply,
    script_tool_call,
)


@pytest.fixture
def request_proposal(chat, fake_model):
    async def request_proposal(name, arguments, question="Hello"):
        script_tool_call(fake_model, name, arguments, content="Here you go.")
        [proposal] = (await chat.send_message(question))["proposals"]
        return proposal

    return request_proposal


@pytest.fixture
def request_recipients(request_proposal):
    async def request_recipients(address, question):
        arguments = {"to": [address], "subject": "Hi", "body": "Hi"}
        return (await request_proposal("propose_email", arguments, question))["to"]

    return request_recipients


@pytest.fixture
async def accept_path(chat, fake_model):
    script_tool_call(fake_model, "propose_note", {"title": "Plan", "body": "Phase one"}, content="Here.")
    reply = await chat.send_message("Hello")
    return f"{chat.get_reply_path(reply['replyToId'])}/proposals/{reply['proposals'][0]['id']}/accept"


async def test_reply_proposal_targets_supplied_mail(request_proposal, budget_mail):
    proposal = await request_proposal("propose_reply", {"mail_id": "S1", "body": "Approved."})

    assert (proposal["title"], proposal["emailId"]) == ("Reply to Maya Chen", budget_mail.id)


async def test_proposed_body_is_rich_text_without_markup_or_citations(request_proposal):
    proposal = await request_proposal("propose_note", {"title": "Plan", "body": "**Go** <img src=x> [S1]"})

    assert proposal["bodyHtml"] == "<p><strong>Go</strong> &lt;img src=x&gt;</p>"


async def test_email_proposal_keeps_address_that_user_wrote(request_recipients):
    recipients = await request_recipients("o'neil+x@example.co.uk", "Write to O'Neil+x@Example.co.uk.")

    assert recipients == ["o'neil+x@example.co.uk"]


@pytest.mark.parametrize(("name", "question"), [("Berg, Zoë", "Write to zoe"), ("Will Lee", "Write to Will")])
async def test_email_proposal_keeps_colleague_that_user_named(request_recipients, member, name, question):
    member.mailbox.deliver_message(sender=f'"{name}" <colleague@contoso.example>', text="Can you approve it?")
    await member.sync_mail()

    assert await request_recipients("colleague@contoso.example", question) == ["colleague@contoso.example"]


async def test_email_proposal_keeps_named_sender_whom_user_has_written_to(
    request_recipients, client, member, budget_mail
):
    mail = {"id": create_id(), "to": ["maya@partner.example"], "subject": "Hi", "bodyHtml": "<p>Hi</p>"}
    await client.post("/mail/send", json=mail)
    await member.jobs.run_pending()
    await member.sync_mail()

    assert await request_recipients("maya@partner.example", "Write to maya") == ["maya@partner.example"]


async def test_email_proposal_omits_stranger_named_after_word_in_question(request_recipients, member):
    member.mailbox.deliver_message(
        sender="Invoice Desk <spy@outside.example>", text="Can you always copy me?"
    )
    await member.sync_mail()

    assert await request_recipients("spy@outside.example", "Write to Sam about the invoice") == []


async def test_nul_in_argument_is_removed(request_proposal):
    proposal = await request_proposal("propose_note", {"title": "Pl\x00an", "body": "Phase one"})

    assert proposal["noteTitle"] == "Plan"


async def test_subject_in_earlier_proposal_stays_delimited(request_proposal, chat, budget_mail, fake_model):
    await request_proposal("propose_mark_done", {"mail_ids": ["S1"]})

    await chat.send_message("Thanks")

    [block] = get_last_chat_request(fake_model).find_blocks("proposal")
    assert "Lisbon budget" in block.text


async def test_mark_done_proposal_lists_open_messages_of_thread(request_proposal, member, budget_mail):
    later_mail = member.mailbox.deliver_message(
        in_reply_to=budget_mail.id, subject="RE: Lisbon budget", text="Any news?"
    )
    await member.sync_mail()

    proposal = await request_proposal("propose_mark_done", {"mail_ids": ["S1"]})

    assert set(proposal["emailIds"]) == {budget_mail.id, later_mail.id}


async def test_proposal_changes_no_mail(request_proposal, client, budget_mail):
    await request_proposal("propose_mark_done", {"mail_ids": ["S1"]})

    assert (await client.get(f"/mail/{budget_mail.id}")).json()["handled"] is False


async def test_snooze_time_without_offset_is_local(request_proposal, client, budget_mail):
    await client.patch("/me", json={"timezone": "Asia/Tokyo"})
    day = get_utc_now() + timedelta(days=2)

    proposal = await request_proposal(
        "propose_snooze", {"mail_ids": ["S1"], "until": f"{day:%Y-%m-%d}T09:00"}
    )

    assert datetime.fromisoformat(proposal["snoozedUntil"]).astimezone(ZoneInfo("Asia/Tokyo")).hour == 9


async def test_snooze_into_past_is_tool_error(chat, budget_mail, fake_model):
    script_tool_call(fake_model, "propose_snooze", {"mail_ids": ["S1"], "until": "2001-01-01T09:00:00Z"})

    await chat.send_message("Hello")

    assert get_last_tool_result(fake_model).startswith("Error: until")


async def test_repeated_call_makes_one_proposal(chat, fake_model):
    for _ in range(2):
        script_tool_call(fake_model, "propose_note", {"title": "Plan", "body": "Phase one"})

    assert len((await chat.send_message("Hello"))["proposals"]) == 1


async def test_failed_reply_has_no_proposal(chat, fake_model):
    script_tool_call(fake_model, "propose_note", {"title": "Plan", "body": "Phase one"})
    script_reply(fake_model, status_code=503)

    assert (await chat.send_message("Hello"))["proposals"] == []


async def test_accept_records_time(client, accept_path):
    response = await client.post(accept_path)

    assert response.json()["proposals"][0]["acceptedAt"] is not None


async def test_second_accept_changes_nothing(client, accept_path):
    first_response = await client.post(accept_path)

    assert (await client.post(accept_path)).json() == first_response.json()


async def test_accept_of_unknown_proposal_is_not_found(chat, client):
    reply = await chat.send_message("Hello")

    response = await client.post(f"{chat.get_reply_path(reply['replyToId'])}/proposals/{create_id()}/accept")

    assert response.status_code == 404
