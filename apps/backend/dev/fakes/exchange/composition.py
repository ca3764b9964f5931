"""Builds RFC 5322 messages for tests, the control API and the seed."""

from datetime import UTC, datetime
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, formataddr, make_msgid

from pydantic import AwareDatetime, with_config
from typing_extensions import TypedDict

from dev.fakes.exchange.message import Attachment, Message, Recipient
from dev.fakes.schema import CAMEL_CASE_CONFIG

# The default length would turn a long Message-ID in References into encoded words.
MIME_POLICY = policy.SMTP.clone(max_line_length=998, refold_source="none")


@with_config(CAMEL_CASE_CONFIG)
class MessageFields(TypedDict, total=False):
    """Addresses are `name@domain` or `Name <name@domain>`. `None` omits a header or the body."""

    sender: str | None
    to: list[str]
    cc: list[str]
    reply_to: list[str]
    subject: str | None
    text: str | None
    html: str
    headers: dict[str, str]
    attachments: list[Attachment]
    calendar: str
    """An iCalendar object, which makes the message a meeting request or response."""
    in_reply_to: str
    """The id of a message in the same mailbox."""
    received_at: AwareDatetime
    is_read: bool


def format_recipient(recipient: Recipient) -> str:
    return formataddr((recipient.name, recipient.address))


def compose_mime(fields: MessageFields, parent: Message | None = None) -> bytes:
    headers = {
        "From": fields.get("sender"),
        "To": ", ".join(fields.get("to", [])),
        "Cc": ", ".join(fields.get("cc", [])),
        "Reply-To": ", ".join(fields.get("reply_to", [])),
        "Subject": fields.get("subject"),
        "Date": format_datetime(fields.get("received_at") or datetime.now(UTC)),
        "Message-ID": make_msgid(domain="mail.example"),
    }
    if parent:
        headers |= build_thread_headers(parent)

    mime = EmailMessage(policy=policy.SMTP)
    set_body(mime, fields)
    for attachment in fields.get("attachments", []):
        add_attachment(mime, attachment)
    for name, value in (headers | fields.get("headers", {})).items():
        if value:
            del mime[name]
            mime[name] = value
    return mime.as_bytes(policy=MIME_POLICY)


def build_thread_headers(parent: Message) -> dict[str, str]:
    references = dict.fromkeys([*parent.references, parent.internet_message_id])
    return {"In-Reply-To": parent.internet_message_id, "References": " ".join(references)}


def set_body(mime: EmailMessage, fields: MessageFields) -> None:
    if "html" in fields:
        mime.set_content(fields["html"], subtype="html")
    elif text := fields.get("text"):
        mime.set_content(text)
    if "calendar" in fields:
        mime.add_alternative(fields["calendar"], subtype="calendar")


def add_attachment(mime: EmailMessage, attachment: Attachment) -> None:
    maintype, _, subtype = attachment.content_type.partition("/")
    mime.add_attachment(
        attachment.content,
        maintype=maintype,
        subtype=subtype,
        # MIME forbids base64 for an attached message.
        cte="8bit" if maintype == "message" else "base64",
        filename=attachment.name,
        disposition="inline" if attachment.content_id else "attachment",
        cid=f"<{attachment.content_id}>" if attachment.content_id else None,
    )
