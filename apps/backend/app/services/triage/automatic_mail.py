"""Classifies the messages that mail systems generate, which need no model call."""

import re

from app.models.emails import EmailItem, Triage
from app.services.triage.results import TriageResult

AUTOMATIC_REPLY_SUBJECT_PATTERN = re.compile(
    r"(?:automatic reply|auto-?reply|automatische antwort|réponse automatique"
    r"|resp(?:uesta|osta) automática) ?:",
    re.IGNORECASE,
)
READ_RECEIPT_TEXT_PATTERN = re.compile(r"was read on|was deleted without being read")
# A question mark inside a link is followed by its query.
QUESTION_PATTERN = re.compile(r"\?(?!\w)|？")
MEETING_MESSAGES_THAT_REACH_THE_MODEL = (None, "none", "meetingRequest", "meetingCancelled")


def classify_automatic_mail(email: EmailItem) -> TriageResult | None:
    sender = email.from_name or email.from_address
    # A bounce also carries Auto-Submitted: auto-replied, so it is recognized first.
    if _is_bounce(email):
        return TriageResult(Triage.NEEDS_ACTION, "A message that you sent could not be delivered.")
    if _is_read_receipt(email):
        return TriageResult(Triage.FYI, f"A read receipt from {sender}.")
    if _is_meeting_response(email) and not QUESTION_PATTERN.search(email.unique_body_text):
        return TriageResult(Triage.FYI, f"{sender} responded to your meeting invitation.")
    if is_automatic_reply(email):
        return TriageResult(Triage.FYI, f"An automatic reply from {sender}.")
    return None


def is_automatic_reply(email: EmailItem) -> bool:
    return (
        _get_header(email, "auto-submitted").startswith("auto-replied")
        or "x-autoreply" in email.triage_headers
        or bool(AUTOMATIC_REPLY_SUBJECT_PATTERN.match(email.subject))
    )


def _is_meeting_response(email: EmailItem) -> bool:
    return email.meeting_message_type not in MEETING_MESSAGES_THAT_REACH_THE_MODEL


def _is_bounce(email: EmailItem) -> bool:
    return (
        "delivery-status" in _get_header(email, "content-type")
        or "x-failed-recipients" in email.triage_headers
        or "x-ms-exchange-message-is-ndr" in email.triage_headers
        or email.from_address.casefold().startswith("mailer-daemon@")
        or email.subject.startswith("Undeliverable:")
    )


def _is_read_receipt(email: EmailItem) -> bool:
    # Within one Exchange organization a receipt has no report headers.
    has_receipt_wording = email.subject.startswith(("Read:", "Not read:")) and bool(
        READ_RECEIPT_TEXT_PATTERN.search(email.unique_body_text)
    )
    return has_receipt_wording or "disposition-notification" in _get_header(email, "content-type")


def _get_header(email: EmailItem, name: str) -> str:
    return email.triage_headers.get(name, "").casefold()
