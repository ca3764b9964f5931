from datetime import timedelta

import pytest

from app.clock import get_utc_now
from tests.chat.helpers import create_note, get_last_tool_result, script_reply, script_tool_call


async def test_mail_found_by_tool_can_be_cited(chat, client, budget_mail, fake_model):
    await client.patch(f"/mail/{budget_mail.id}", json={"handled": True})
    script_tool_call(fake_model, "search_mail", {"query": "Lisbon"})
    script_reply(fake_model, "Maya asked. [S1]")

    reply = await chat.send_message("Hello")

    assert [citation["id"] for citation in reply["citations"]] == [budget_mail.id]


async def test_read_thread_returns_other_messages_of_thread(chat, member, budget_mail, fake_model):
    member.mailbox.deliver_message(
        in_reply_to=budget_mail.id, subject="RE: Lisbon budget", text="Can you do it by noon?"
    )
    await member.sync_mail()
    script_tool_call(fake_model, "read_thread", {"mail_id": "S1"})

    await chat.send_message("Hello")

    assert "184,000 euros" in get_last_tool_result(fake_model)


async def test_search_notes_returns_note_text(chat, client, fake_model):
    await create_note(client, "Rollout plan", "No site access on the 19th.")
    script_tool_call(fake_model, "search_notes", {"query": "rollout"})

    await chat.send_message("Hello")

    assert "No site access on the 19th." in get_last_tool_result(fake_model)


async def test_list_events_returns_events_of_later_day(chat, member, fake_model):
    start = get_utc_now() + timedelta(days=3)
    member.mailbox.add_event(subject="Vendor review", start=start, end=start + timedelta(hours=1))
    await member.sync_mail()
    script_tool_call(fake_model, "list_events", {"first_date": f"{start:%Y-%m-%d}"})

    await chat.send_message("Hello")

    assert "Vendor review" in get_last_tool_result(fake_model)


@pytest.mark.parametrize(
    ("name", "arguments", "expected_error"),
    [
        ("send_mail", {}, "Error: Unknown tool"),
        ("search_mail", '{"query": ', "Error: Invalid arguments"),
        ("search_mail", {"text": "budget"}, "Error: Invalid arguments: query"),
        ("list_events", {"first_date": "tomorrow"}, "Error: Invalid arguments: first_date"),
        ("list_events", {"first_date": "9999-12-31"}, "Error: Invalid arguments: first_date"),
        ("read_thread", {"mail_id": "S9"}, "Error: No mail has this id"),
    ],
)
async def test_model_receives_error_for_invalid_call(chat, fake_model, name, arguments, expected_error):
    script_tool_call(fake_model, name, arguments)

    await chat.send_message("Hello")

    assert get_last_tool_result(fake_model).startswith(expected_error)


async def test_search_operators_are_plain_text(chat, fake_model):
    script_tool_call(fake_model, "search_notes", {"query": "' & !(:* \x00 %"})

    await chat.send_message("Hello")

    assert get_last_tool_result(fake_model) == "No results."


async def test_tools_are_withdrawn_after_four_rounds(chat, fake_model):
    for _ in range(6):
        script_tool_call(fake_model, "search_mail", {"query": "budget"}, content="Searching.")

    await chat.send_message("Hello")

    assert [bool(request.tools) for request in fake_model.find_requests("chat")] == [True] * 4 + [False]


async def test_text_of_each_round_is_its_own_paragraph(chat, fake_model):
    script_tool_call(fake_model, "search_mail", {"query": "budget"}, content="Let me look.")
    script_reply(fake_model, "Nothing found.")

    assert (await chat.send_message("Hello"))["content"] == "Let me look.\n\nNothing found."
