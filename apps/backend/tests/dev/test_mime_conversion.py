from dev.fakes.exchange.message import Attachment


def test_body_is_decoded_from_its_declared_charset(outlook):
    raw_mime = b"Content-Type: text/plain; charset=ks_c_5601-1987\r\n\r\n" + "안녕하세요".encode("cp949")

    assert outlook.deliver_mime(raw_mime).preview == "안녕하세요"


def test_plain_text_becomes_escaped_html(outlook):
    message = outlook.deliver_message(text="a < b\nc")

    assert "a &lt; b<br>\r\nc" in message.body_html


def test_message_can_lack_sender_subject_and_body(outlook):
    message = outlook.deliver_message(sender=None, subject=None, text=None)

    assert (message.sender, message.subject, message.body_html) == (None, None, "")


def test_reply_joins_the_conversation_of_its_parent(outlook):
    parent = outlook.deliver_message()

    assert outlook.reply_to_message(parent.id).conversation_id == parent.conversation_id


def test_image_that_the_body_references_is_inline(outlook):
    image = Attachment(name="logo.png", content=b"png", content_type="image/png", content_id="logo")

    message = outlook.deliver_message(html='<img src="cid:logo">', attachments=[image])

    assert message.attachments[0].content_id == "logo"


def test_attached_message_stays_one_attachment(outlook):
    attached = Attachment(name="a.eml", content=b"Subject: Old\r\n\r\nInner", content_type="message/rfc822")

    message = outlook.deliver_message(text="Outer", attachments=[attached])

    assert (message.preview, len(message.attachments)) == ("Outer", 1)


def test_calendar_reply_is_a_meeting_response(outlook):
    message = outlook.deliver_message(
        calendar="METHOD:REPLY\nATTENDEE;PARTSTAT=DECLINED:mailto:a@partner.example"
    )

    assert message.meeting_message_type == "meetingDeclined"
