"""Converts an RFC 5322 message into a mailbox item, as Exchange does on delivery."""

import html
import re
from collections.abc import Iterator
from datetime import UTC, datetime
from email import policy
from email.message import EmailMessage, MIMEPart
from email.utils import getaddresses, make_msgid

from dev.fakes.exchange.message import Attachment, MailFolderId, Message, Recipient, parse_mime

PREVIEW_LENGTH = 255
# Senders label these Windows supersets with the name of the smaller standard.
CHARSET_SUPERSETS = {
    "ks_c_5601-1987": "cp949",
    "euc-kr": "cp949",
    "shift_jis": "cp932",
    "gb2312": "gb18030",
    "iso-8859-1": "cp1252",
    "us-ascii": "utf-8",
}
# The misspelling is Graph's.
RESPONSE_TYPES = {
    "ACCEPTED": "meetingAccepted",
    "TENTATIVE": "meetingTenativelyAccepted",
    "DECLINED": "meetingDeclined",
}


def convert_mime(
    raw_mime: bytes, mail_folder_id: MailFolderId, received_at: datetime | None = None
) -> Message:
    mime = parse_mime(raw_mime)
    headers = [(name, unfold_header(value)) for name, value in mime.raw_items()]
    values = {name.lower(): value for name, value in headers}
    parts = list(iterate_leaf_parts(mime))
    body_html = convert_body(parts)
    return Message(
        mail_folder_id=mail_folder_id,
        internet_message_id=values.get("message-id") or make_msgid(domain="exchange.example"),
        references=re.findall(r"<[^<>]+>", values.get("references", "") + values.get("in-reply-to", "")),
        sender=next(iter(parse_recipients(values.get("from"))), None),
        to=parse_recipients(values.get("to")),
        cc=parse_recipients(values.get("cc")),
        bcc=parse_recipients(values.get("bcc")),
        reply_to=parse_recipients(values.get("reply-to")),
        subject=decode_encoded_words(values["subject"]) if "subject" in values else None,
        body_html=body_html,
        preview=extract_preview(body_html),
        headers=headers,
        attachments=[convert_attachment(part, body_html) for part in parts if is_attachment(part)],
        meeting_message_type=get_meeting_message_type(parts),
        received_at=(received_at or datetime.now(UTC)).astimezone(UTC),
        is_read=mail_folder_id != "inbox",
    )


def unfold_header(value: str) -> str:
    decoded_value = value.encode(errors="surrogateescape").decode(errors="replace")
    return re.sub(r"\r?\n", "", decoded_value).strip()


def decode_encoded_words(value: str) -> str:
    return str(policy.default.header_factory("subject", value))


def parse_recipients(header_value: str | None) -> list[Recipient]:
    return [
        Recipient(name=decode_encoded_words(name) or address, address=address)
        for name, address in getaddresses([header_value or ""])
        if address
    ]


def iterate_leaf_parts(part: MIMEPart) -> Iterator[MIMEPart]:
    """Unlike `walk`, treats an attached message as one part."""
    if part.get_content_maintype() == "multipart" and part.is_multipart():
        for child in part.iter_parts():
            yield from iterate_leaf_parts(child)
    else:
        yield part


def is_attachment(part: MIMEPart) -> bool:
    if part.is_attachment() or part.get_filename() or part.get_content_type() == "message/rfc822":
        return True
    return part.get_content_maintype() not in ("text", "message", "multipart")


def read_part_bytes(part: MIMEPart) -> bytes:
    if part.get_content_type() == "message/rfc822":
        attached_message = part.get_payload(0)
        return attached_message.as_bytes() if isinstance(attached_message, EmailMessage) else b""
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""


def read_part_text(part: MIMEPart) -> str:
    charset = part.get_content_charset("us-ascii")
    content = read_part_bytes(part)
    try:
        return content.decode(CHARSET_SUPERSETS.get(charset, charset))
    except (LookupError, UnicodeDecodeError):
        return content.decode(errors="replace")


def convert_body(parts: list[MIMEPart]) -> str:
    body_parts = [part for part in parts if not is_attachment(part)]
    html_parts = [part for part in body_parts if part.get_content_type() == "text/html"]
    if html_parts:
        return read_part_text(html_parts[0])
    text = "".join(read_part_text(part) for part in body_parts if part.get_content_type() == "text/plain")
    return convert_text_to_html(text) if text.strip() else ""


def convert_text_to_html(text: str) -> str:
    lines = "<br>\r\n".join(html.escape(line, quote=False) for line in text.splitlines())
    return (
        '<html><head><meta http-equiv="Content-Type" content="text/html; charset=utf-8">'
        '<meta name="Generator" content="Microsoft Exchange Server"><!-- converted from text --></head>'
        f'<body><font size="2"><span style="font-size:11pt;"><div class="PlainText">{lines}</div>'
        "</span></font></body></html>"
    )


def extract_preview(body_html: str) -> str:
    markup = re.sub(r"(?is)<(head|style|script)\b.*?</\1>|<!--.*?-->", "", body_html)
    text = re.sub(r"<[^<>]*>", "", re.sub(r"(?i)<(?=/?(?:br|p|div|td|li|h\d)\b)", " <", markup))
    return " ".join(html.unescape(text).split())[:PREVIEW_LENGTH]


def convert_attachment(part: MIMEPart, body_html: str) -> Attachment:
    content_id = str(part.get("Content-ID", "")).strip("<> ")
    content = read_part_bytes(part)
    name = part.get_filename()
    if not name and part.get_content_type() == "message/rfc822":
        name = parse_mime(content)["Subject"]
    return Attachment(
        name=str(name or "ATT00001"),
        content=content,
        content_type=part.get_content_type(),
        content_id=content_id if content_id and f"cid:{content_id}" in body_html else None,
    )


def get_meeting_message_type(parts: list[MIMEPart]) -> str | None:
    calendar_part = next((part for part in parts if part.get_content_type() == "text/calendar"), None)
    if calendar_part is None:
        return None
    calendar = re.sub(r"\r?\n[ \t]", "", read_part_text(calendar_part))
    if "METHOD:REQUEST" in calendar:
        return "meetingRequest"
    if "METHOD:CANCEL" in calendar:
        return "meetingCancelled"
    if "METHOD:REPLY" in calendar and (status := re.search(r"PARTSTAT=(\w+)", calendar)):
        return RESPONSE_TYPES.get(status[1])
    return None
