import pytest

from app.integrations.outgoing_mail.message import OutgoingMessage, build_mime
from dev.fakes.exchange.message import parse_mime

ENCODED_LINE_BREAK_NAME = "=?utf-8?q?Alex=0D=0AX-Added=3A_yes?="


def build_parsed_mime(sender_name="Alex Marin", recipient_name=""):
    message = OutgoingMessage(
        internet_message_id="<1@contoso.example>",
        sender_name=sender_name,
        sender_address="alex@contoso.example",
        to=["maya@partner.example"],
        names_by_address={"maya@partner.example": recipient_name},
        subject="Budget",
        body_html="<p>Approved.</p>",
        body_text="Approved.",
    )
    return parse_mime(build_mime(message).as_bytes())


def test_sender_name_adds_no_header():
    assert "X-Added" not in build_parsed_mime(sender_name=ENCODED_LINE_BREAK_NAME)


@pytest.mark.parametrize(
    "name",
    [
        "Okafor, Maya",
        "Müller, Søren (予算)",
        "Maya <other@partner.example>, " * 5,
        "Dr. " + "Long." * 40,
        "Maya." + " Okafor" * 40,
        "é" * 200,
        ENCODED_LINE_BREAK_NAME,
    ],
)
def test_recipient_name_adds_no_recipient(name):
    mime = build_parsed_mime(recipient_name=name)

    assert [address.addr_spec for address in mime["To"].addresses] == ["maya@partner.example"]


@pytest.mark.parametrize("name", ["Okafor, Maya", "Müller, Søren (予算)"])
def test_recipient_name_is_kept(name):
    assert build_parsed_mime(recipient_name=name)["To"].addresses[0].display_name == name
