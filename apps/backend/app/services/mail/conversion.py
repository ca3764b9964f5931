"""Converts a Graph message into the rows that store it."""

import re
from dataclasses import dataclass
from html import escape
from zoneinfo import ZoneInfo

import structlog

from app.integrations.graph import resources
from app.integrations.graph.resources import GraphMessage, ItemBody
from app.models.emails import (
    TRIAGE_HEADER_NAMES,
    EmailBody,
    EmailItem,
    EmailSearchEntry,
    MailFolder,
    Recipient,
    Triage,
)
from app.models.users import User
from app.services.mail.follow_ups import asks_for_answer, compute_follow_up_time
from app.services.mail.message_kinds import is_automatic_mail, is_reply
from app.services.mail.search_terms import build_search_entry
from app.services.mail_content import extract_unique_text, is_forward_subject
from app.services.mail_content.document import MAX_HTML_CHARACTERS

UNKNOWN_SENDER_NAME = "Unknown sender"
EMPTY_SUBJECT = "(No subject)"
# One character past the parser's limit, which makes it tell the reader that the message is cut.
MAX_HTML_LENGTH = MAX_HTML_CHARACTERS + 1
MAX_UNIQUE_TEXT_LENGTH = 50_000
MAX_HEADER_LENGTH = 1_000
PREVIEW_LENGTH = 255
MAX_REFERENCE_COUNT = 100
# The column is indexed, and PostgreSQL refuses an index entry above about 2,700 bytes.
MAX_MESSAGE_ID_LENGTH = 500
MESSAGE_ID_PATTERN = re.compile(r"<[^<>\s]{1,500}>")
# Delta reveals only the subtype, which does not tell an acceptance from a refusal.
MEETING_MESSAGE_TYPES = {
    "#microsoft.graph.eventMessageRequest": "meetingRequest",
    "#microsoft.graph.eventMessageResponse": "meetingResponse",
    "#microsoft.graph.eventMessage": "meetingCancelled",
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class EmailRows:
    email: EmailItem
    body: EmailBody
    search_entry: EmailSearchEntry


def convert_message(message: GraphMessage, user: User, folder: MailFolder) -> EmailRows:
    assert message.received_date_time is not None
    html = _convert_body(message.body)
    unique_text = _extract_text(message, html)
    headers = {header.name.lower(): header.value for header in message.internet_message_headers}
    sender = convert_recipient(message.from_recipient)
    email = EmailItem(
        user_id=user.id,
        id=message.id,
        thread_id=message.conversation_id or message.id,
        folder=folder,
        internet_message_id=message.internet_message_id[:MAX_MESSAGE_ID_LENGTH] or None,
        references=_parse_references(headers),
        conversation_index=message.conversation_index,
        from_address=sender["address"],
        from_name=sender["name"] or sender["address"] or UNKNOWN_SENDER_NAME,
        to=_convert_recipients(message.to_recipients),
        cc=_convert_recipients(message.cc_recipients),
        bcc=_convert_recipients(message.bcc_recipients),
        reply_to=_convert_recipients(message.reply_to),
        subject=normalize_line(message.subject) or EMPTY_SUBJECT,
        preview=normalize_line(unique_text)[:PREVIEW_LENGTH],
        unique_body_text=unique_text,
        received_at=message.received_date_time,
        has_unlisted_attachments=message.has_attachments,
        is_read=bool(message.is_read),
        triage_headers={name: normalize_line(headers[name]) for name in TRIAGE_HEADER_NAMES & headers.keys()},
        meeting_message_type=MEETING_MESSAGE_TYPES.get(message.odata_type),
        triage=Triage.PENDING if folder is MailFolder.INBOX else Triage.FYI,
    )
    if _expects_answer(email, user):
        email.follow_up_at = compute_follow_up_time(email.received_at, ZoneInfo(user.timezone))
    return EmailRows(
        email, EmailBody(user_id=user.id, email_id=email.id, html=html), build_search_entry(email)
    )


def normalize_line(text: str) -> str:
    return " ".join(text[:MAX_HEADER_LENGTH].split())


def convert_recipient(recipient: resources.Recipient) -> Recipient:
    email_address = recipient.email_address
    return Recipient(name=normalize_line(email_address.name), address=normalize_line(email_address.address))


def _convert_recipients(recipients: list[resources.Recipient]) -> list[Recipient]:
    return [convert_recipient(recipient) for recipient in recipients if recipient.email_address.address]


def _convert_body(body: ItemBody) -> str:
    content = body.content[:MAX_HTML_LENGTH]
    if body.content_type.lower() == "text":
        return "<br>".join(escape(content).splitlines())
    return content


def _extract_text(message: GraphMessage, html: str) -> str:
    try:
        return extract_unique_text(html, message.subject)[:MAX_UNIQUE_TEXT_LENGTH]
    except Exception as error:
        # Anyone can send any HTML, and an error here would fail this page at every later sync too.
        logger.error("mail_text_not_extracted", exc_info=error)
        return message.body_preview


def _parse_references(headers: dict[str, str]) -> list[str]:
    message_ids = MESSAGE_ID_PATTERN.findall(headers.get("references", "") + headers.get("in-reply-to", ""))
    return list(dict.fromkeys(message_ids))[-MAX_REFERENCE_COUNT:]


def _expects_answer(email: EmailItem, user: User) -> bool:
    if email.folder is not MailFolder.SENT or email.meeting_message_type or is_automatic_mail(email):
        return False
    addresses = {recipient["address"].lower() for recipient in (*email.to, *email.cc, *email.bcc)}
    # A reply or forward inherits its subject, so a question there is not the user's.
    own_subject = "" if is_reply(email) or is_forward_subject(email.subject) else email.subject
    return bool(addresses - {user.email}) and asks_for_answer(f"{own_subject}\n{email.unique_body_text}")
