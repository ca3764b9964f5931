"""An outgoing message and its RFC 5322 form."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, formataddr

# Refolding would turn a Message-ID longer than 78 characters into encoded words, which breaks threading.
MIME_POLICY = policy.SMTP.clone(refold_source="none", cte_type="7bit")
# Keeps an encoded name within RFC 5322's line limit of 998 characters.
MAX_NAME_LENGTH = 100


@dataclass(frozen=True)
class OutgoingAttachment:
    name: str
    content_type: str
    content: bytes
    # Set for an inline image, which the body references as cid:<content_id>.
    content_id: str | None = None


@dataclass(frozen=True)
class OutgoingMessage:
    internet_message_id: str
    sender_name: str
    sender_address: str
    to: Sequence[str]
    subject: str
    body_html: str
    body_text: str
    cc: Sequence[str] = ()
    bcc: Sequence[str] = ()
    names_by_address: Mapping[str, str] = field(default_factory=dict)
    attachments: Sequence[OutgoingAttachment] = ()
    # Message-IDs of the ancestors, oldest first.
    references: Sequence[str] = ()
    # The provider's id of the message that this one answers; None for a new message or a forward.
    reply_to_email_id: str | None = None


def build_mime(message: OutgoingMessage) -> EmailMessage:
    """Returns the message without a Bcc header, since each transport passes `message.bcc` its own way."""
    mime = EmailMessage(MIME_POLICY)
    _set_headers(mime, message)
    mime.set_content(message.body_text, cte="quoted-printable")
    mime.add_alternative(message.body_html, subtype="html", cte="quoted-printable")
    *_, html_part = mime.walk()
    for attachment in message.attachments:
        maintype, subtype = _split_content_type(attachment.content_type)
        if attachment.content_id:
            html_part.add_related(
                attachment.content,
                maintype,
                subtype,
                cid=f"<{attachment.content_id}>",
                filename=attachment.name,
                disposition="inline",
            )
        else:
            mime.add_attachment(attachment.content, maintype, subtype, filename=attachment.name)
    return mime


def _set_headers(mime: EmailMessage, message: OutgoingMessage) -> None:
    # These are set raw, because the email package's folding of a long name can corrupt the header.
    mime.set_raw("From", _format_address(message.sender_name, message.sender_address))
    for header_name, addresses in (("To", message.to), ("Cc", message.cc)):
        if addresses:
            names = message.names_by_address
            lines = [_format_address(names.get(address, ""), address) for address in addresses]
            mime.set_raw(header_name, ",\n ".join(lines))
    if "=?" in message.subject:
        # The header parser would decode subject text that resembles an RFC 2047 encoded word.
        mime.set_raw("Subject", Header(message.subject, "utf-8", header_name="Subject").encode())
    else:
        mime["Subject"] = message.subject
    mime["Date"] = format_datetime(datetime.now(UTC))
    mime.set_raw("Message-ID", message.internet_message_id)
    if message.references:
        mime.set_raw("References", "\n ".join(message.references))
        if message.reply_to_email_id:
            mime.set_raw("In-Reply-To", message.references[-1])


def _format_address(name: str, address: str) -> str:
    printable_name = "".join(filter(str.isprintable, " ".join(name.split())))
    # A reader would decode "=?" as the start of an RFC 2047 encoded word.
    return formataddr((printable_name.replace("=?", "= ?")[:MAX_NAME_LENGTH], address))


def _split_content_type(content_type: str) -> tuple[str, str]:
    maintype, _, subtype = content_type.partition("/")
    # RFC 2045 forbids base64 for composite types, and any other encoding could alter the bytes.
    if maintype in {"message", "multipart"}:
        return "application", "octet-stream"
    return maintype, subtype
