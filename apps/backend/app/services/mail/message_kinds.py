import re

from app.models.emails import EmailItem
from app.services.triage.automatic_mail import is_automatic_reply

REPLY_PREFIX = re.compile(r"re\s*:", re.IGNORECASE)


def is_reply(email: EmailItem) -> bool:
    return REPLY_PREFIX.match(email.subject) is not None


def is_automatic_mail(email: EmailItem) -> bool:
    """Whether software sent the message: an out-of-office reply, a notification, a receipt or a bounce."""
    return (
        is_automatic_reply(email)
        or email.triage_headers.get("auto-submitted", "no").lower() != "no"
        or email.triage_headers.get("content-type", "").lower().startswith("multipart/report")
    )
