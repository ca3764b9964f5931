import pytest

from app.services.chat.reply_text import remove_incomplete_markup, render_reply_text
from app.services.chat.sources import SourceRegistry
from tests.chat.helpers import create_note, get_last_chat_request, script_reply


async def test_citation_identifies_supplied_mail(chat, budget_mail, fake_model):
    script_reply(fake_model, "Maya needs an approval. [S1]")

    reply = await chat.send_message("Hello")

    [citation] = reply["citations"]
    assert (citation["id"], citation["threadId"]) == (budget_mail.id, budget_mail.conversation_id)


async def test_citations_are_numbered_by_first_use(chat, client, budget_mail, fake_model):
    await create_note(client, "Budget limits", "At most 200,000.")
    script_reply(fake_model, "It is within the limit [S2]. Maya asked [S1, S2].")

    reply = await chat.send_message("Is the budget fine?")

    assert reply["content"] == "It is within the limit [^1]. Maya asked [^2] [^1]."


async def test_citation_of_unsupplied_source_is_dropped(chat, budget_mail, fake_model):
    script_reply(fake_model, "It was approved [S7] yesterday [^1].")

    reply = await chat.send_message("Hello")

    assert (reply["content"], reply["citations"]) == ("It was approved yesterday.", [])


async def test_history_omits_citation_markers(chat, budget_mail, fake_model):
    script_reply(fake_model, "Maya needs an approval. [S1]")
    await chat.send_message("Hello")

    await chat.send_message("Thanks")

    assert get_last_chat_request(fake_model).messages[2].content == "Maya needs an approval."


@pytest.mark.parametrize(
    "text", ["Use `items[1]` and `vec![1](x)`.", "See [the plan](https://contoso.example)."]
)
def test_other_brackets_are_preserved(text):
    assert render_reply_text(text, SourceRegistry()) == (text, [])


@pytest.mark.parametrize("tail", ["[", "[S1", "[S1, S", "![chart", "![chart](https://exa"])
def test_incomplete_markup_is_held_back(tail):
    assert remove_incomplete_markup(f"Done {tail}") == "Done "


@pytest.mark.parametrize(
    "text",
    ["![a][S9](https://outside.example/p)", "![![a](https://outside.example/p)](https://outside.example/p)"],
    ids=["around a dropped citation", "around another image"],
)
def test_image_that_a_removal_completes_is_removed(text):
    assert render_reply_text(text, SourceRegistry()) == ("a", [])
