from html import escape

import pytest

from app.services.mail_content import convert_html_to_text, extract_unique_text, sanitize_mail_html

OUTLOOK_HISTORY = (
    "<hr><div><b>From:</b> Maya &lt;maya@example.com&gt;<br><b>Sent:</b> Monday 4 January<br>"
    "<b>To:</b> Alex<br><b>Subject:</b> Budget</div><p>Can you approve the budget?</p>"
)
HISTORIES = {
    "outlook": OUTLOOK_HISTORY,
    "outlook_german": "<p>Von: Maya<br>Gesendet: Montag<br>An: Alex<br>Betreff: Budget</p>Approve?",
    "date_first": "<hr>Date: 4 Jan<br>Subject: Budget<br>From: maya@example.com<br>To: Alex<br>Approve?",
    "gmail": '<div>On 4 Jan, Maya wrote:<br><blockquote class="gmail_quote">Approve?</blockquote></div>',
    "apple": '<blockquote type="cite"><div>On 4 Jan, Maya wrote:</div><div>Approve?</div></blockquote>',
    "plain_text": "<pre>On 4 Jan, Maya wrote:\n\n&gt; Approve?</pre>",
    "wrapped_attribution": "On 4 Jan 2027, Maya<br>&lt;maya@example.com&gt; wrote:<br>&gt; Approve?",
    "separator": "<pre>-----Original Message-----\nFrom: Maya\nSent: Monday\nTo: Alex\n\nApprove?</pre>",
}
INTERLEAVED_REPLY = "On 4 Jan, Maya wrote:\n> Which floor?\nFloor 2.\n> Which date?\nThe 21st.\n> Thanks"


@pytest.mark.parametrize("history", HISTORIES.values(), ids=HISTORIES)
def test_unique_text_omits_history(history):
    assert extract_unique_text(f"<p>Approved.</p>{history}") == "Approved."


@pytest.mark.parametrize("history", HISTORIES.values(), ids=HISTORIES)
def test_only_the_reply_is_expanded(history):
    mail = sanitize_mail_html(f"<p>Approved.</p>{history}")

    assert mail.body_html == "<div><p>Approved.</p></div>"


@pytest.mark.parametrize("history", HISTORIES.values(), ids=HISTORIES)
def test_history_stays_available(history):
    mail = sanitize_mail_html(f"<p>Approved.</p>{history}")

    assert convert_html_to_text(mail.quoted_html) == convert_html_to_text(history)


def test_unique_text_keeps_interleaved_answers():
    assert extract_unique_text(f"<pre>{escape(INTERLEAVED_REPLY)}</pre>") == "Floor 2.\nThe 21st."


def test_interleaved_answers_are_expanded_with_their_questions():
    mail = sanitize_mail_html(f"<pre>{escape(INTERLEAVED_REPLY)}</pre>")

    assert convert_html_to_text(mail.body_html) == INTERLEAVED_REPLY.removesuffix("\n> Thanks")


def test_answers_typed_into_outlook_history_are_expanded():
    mail = sanitize_mail_html(f"<p>My answers are below in red.</p>{OUTLOOK_HISTORY}<p>Yes, up to 5,000.</p>")

    assert "Yes, up to 5,000." in mail.body_html


@pytest.mark.parametrize("subject", ["FW: Budget", "[External] Doorst: Budget", "转发：预算"])
def test_forwarded_message_is_not_history(subject):
    text = extract_unique_text(f"<p>Please handle this.</p>{OUTLOOK_HISTORY}", subject)

    assert "Can you approve the budget?" in text


def test_message_with_only_history_is_kept_whole():
    assert "Can you approve the budget?" in extract_unique_text(OUTLOOK_HISTORY)


@pytest.mark.parametrize(
    "html",
    [
        "<p>Our motto:</p><blockquote>Ship early.</blockquote>",
        "Growth this year:<br>&gt;5% in every region",
        "Your trip<br>From: Lisbon<br>To: Porto<br>Date: 4 May<br>Please confirm by Friday.",
    ],
    ids=["pull_quote", "comparison", "itinerary"],
)
def test_text_that_resembles_history_is_kept(html):
    assert extract_unique_text(html) == convert_html_to_text(html)


def test_very_long_line_of_dashes_above_history_is_kept():
    line = "-" * 1_000_000 + "!"

    assert extract_unique_text(f"<p>{line}</p>{OUTLOOK_HISTORY}") == line
