import re

from app.models.emails import EmailItem
from app.services.triage.automatic_mail import is_automatic_reply

# Outlook's and Gmail's prefixes in English, German, French, Spanish, Portuguese, Italian, Dutch, Swedish,
# Polish and Chinese.
FORWARD_PREFIX = re.compile(r"(?:fwd?|wg|tr|rv|enc|i|doorst|vb|pd|转发|轉寄)\s*[:：]", re.IGNORECASE)
REPLY_PREFIX = re.compile(r"re\s*:", re.IGNORECASE)


def is_forward(email: EmailItem) -> bool:
    return FORWARD_PREFIX.match(email.subject) is not None


def is_reply(email: EmailItem) -> bool:
    return REPLY_PREFIX.match(email.subject) is not None


def is_automatic_mail(email: EmailItem) -> bool:
    """Whether software sent the message: an out-of-office reply, a notification, a receipt or a bounce."""
    return (
        is_automatic_reply(email)
        or email.triage_headers.get("auto-submitted", "no").lower() != "no"
        or email.triage_headers.get("content-type", "").lower().startswith("multipart/report")
    )
