"""Describes messages to the model."""

from collections.abc import Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from app.ai.token_budget import truncate_to_tokens
from app.models.emails import EmailItem, Recipient
from app.models.users import User

BULK_HEADER_NAMES = ("auto-submitted", "list-id", "list-unsubscribe", "precedence")
MAX_TOKENS_PER_MAIL = 1_500
MAX_HEADER_TOKENS = 40
# The most that one message's sender, subject and other attributes can take.
TOKENS_PER_MAIL_HEADER = 150
MIN_TOKENS_PER_MAIL = TOKENS_PER_MAIL_HEADER + 100


@dataclass(frozen=True)
class PromptMail:
    text: str
    sender: str = ""
    subject: str = ""
    received: str = ""
    user_in: str = ""
    bulk_headers: str = ""
    meeting: str | None = None


def describe_mails(emails: Sequence[EmailItem], user: User, max_tokens: int) -> list[PromptMail]:
    """Give each message an equal share of max_tokens."""
    max_text_tokens = min(max_tokens // len(emails) - TOKENS_PER_MAIL_HEADER, MAX_TOKENS_PER_MAIL)
    return [
        PromptMail(
            text=truncate_to_tokens(email.unique_body_text, max_text_tokens),
            sender=truncate_to_tokens(f"{email.from_name} <{email.from_address}>", MAX_HEADER_TOKENS),
            subject=truncate_to_tokens(email.subject, MAX_HEADER_TOKENS),
            received=email.received_at.astimezone(ZoneInfo(user.timezone)).strftime("%A %Y-%m-%dT%H:%M"),
            user_in=_get_recipient_field(email, user),
            bulk_headers=", ".join(name for name in BULK_HEADER_NAMES if name in email.triage_headers),
            meeting=email.meeting_message_type,
        )
        for email in emails
    ]


def _get_recipient_field(email: EmailItem, user: User) -> str:
    def includes_user(recipients: list[Recipient]) -> bool:
        return any(recipient["address"].casefold() == user.email.casefold() for recipient in recipients)

    if includes_user(email.to):
        return "To"
    return "Cc" if includes_user(email.cc) else "neither"
