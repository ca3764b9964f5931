import pytest

pytestmark = pytest.mark.parametrize("mail_transport", ["graph", "smtp"])


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


async def test_message_has_a_plain_text_alternative(sender, mailbox):
    await sender.send_draft(bodyHtml="<p>Approved at <b>€184,000</b>.</p>")

    assert get_body(mailbox.deliveries[0], "plain").strip() == "Approved at €184,000."


async def test_scripts_and_images_are_removed_from_the_body(sender, mailbox):
    await sender.send_draft(bodyHtml='<p>Hi</p><script>run()</script><img src="https://example.com/a.png">')

    assert get_body(mailbox.deliveries[0], "html").strip() == "<p>Hi</p>"


async def test_every_recipient_receives_the_message(sender, mailbox):
    await sender.send_draft(to=["a@partner.example"], cc=["b@partner.example"], bcc=["c@partner.example"])

    assert mailbox.delivered_recipients == [["a@partner.example", "b@partner.example", "c@partner.example"]]


async def test_bcc_recipient_is_not_disclosed(sender, mailbox):
    await sender.send_draft(bcc=["hidden@partner.example"])

    assert "hidden@" not in mailbox.deliveries[0].as_string()


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Orçamento 予算 🙂", "Orçamento 予算 🙂"),
        ("Budget\r\nBcc: other@partner.example", "Budget Bcc: other@partner.example"),
        ("=?utf-8?q?Budget?=", "=?utf-8?q?Budget?="),
    ],
)
async def test_subject_stays_text(sender, mailbox, subject, expected_subject):
    await sender.send_draft(subject=subject)

    assert mailbox.deliveries[0]["Subject"] == expected_subject


async def test_reply_references_its_ancestors_in_order(sender, mailbox, receive_email):
    first = await receive_email()
    second = await receive_email(in_reply_to=first.id)

    await sender.send_draft(replyToEmailId=second.id)

    references = mailbox.deliveries[0]["References"].split()
    assert references == [first.internet_message_id, second.internet_message_id]


async def test_reply_names_its_recipient_as_the_original_did(sender, mailbox, receive_email):
    original = await receive_email(sender="Maya Okafor <Maya@partner.example>")

    await sender.send_draft(replyToEmailId=original.id)

    assert mailbox.deliveries[0]["To"] == "Maya Okafor <maya@partner.example>"


async def test_reply_quotes_the_original_below_the_answer(sender, mailbox, receive_email):
    original = await receive_email(text="Can you approve?")

    await sender.send_draft(replyToEmailId=original.id, bodyHtml="<p>Approved.</p>")

    text = get_body(mailbox.deliveries[0], "plain")
    assert text.index("Approved.") < text.index("From: Maya Okafor") < text.index("Can you approve?")


async def test_quoted_original_is_sanitized(sender, mailbox, receive_email):
    original = await receive_email(
        html='<p style="position:fixed" onclick="run()">Hi</p><script>run()</script>'
    )

    await sender.send_draft(replyToEmailId=original.id)

    html = get_body(mailbox.deliveries[0], "html")
    assert [text for text in ("position", "run()") if text in html] == []


async def test_sent_reply_reads_without_its_quoted_history(sender, member, receive_email):
    original = await receive_email(subject="Budget", text="Can you approve?")

    await sender.send_draft(replyToEmailId=original.id, subject="Re: Budget", bodyHtml="<p>Approved.</p>")

    (sent_email,) = (await member.client.get("/mail", params={"segment": "sent"})).json()["items"]
    assert sent_email["uniqueBodyText"] == "Approved."


async def test_reply_from_the_app_leaves_the_original_unhandled(sender, client, receive_email):
    original = await receive_email(subject="Budget")

    await sender.send_draft(replyToEmailId=original.id, subject="Re: Budget")

    assert (await client.get(f"/mail/{original.id}")).json()["handled"] is False
