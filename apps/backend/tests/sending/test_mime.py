from app.integrations.outgoing_mail.message import OutgoingMessage, build_mime
from dev.fakes.exchange.message import parse_mime


def test_sender_name_adds_no_header():
    message = OutgoingMessage(
        internet_message_id="<1@contoso.example>",
        sender_name="=?utf-8?q?Alex=0D=0AX-Added=3A_yes?=",
        sender_address="alex@contoso.example",
        to=["maya@partner.example"],
        subject="Budget",
        body_html="<p>Approved.</p>",
        body_text="Approved.",
    )

    mime = parse_mime(build_mime(message).as_bytes())

    assert "X-Added" not in mime
