"""Decides whether a sent message waits for an answer, and until when."""

import re
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

FOLLOW_UP_WEEKDAY_COUNT = 3
SATURDAY = 5

URL_PATTERN = re.compile(r"(?:https?://|www\.)\S+", re.IGNORECASE)
# A signature, or the header block of a forwarded message.
OWN_TEXT_END = re.compile(
    r"^(?:-- ?$|(?:From|Von|De) ?: |-+ ?Forwarded message|Begin forwarded)", re.MULTILINE
)
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n")
REQUEST_PATTERN = re.compile(
    r"[?？؟]|\b(?:please|pls|kindly|let (?:me|us) know|(?:can|could|would|will) you|get back to (?:me|us)"
    r"|(?:i|we) (?:still )?need (?:you|your)|(?:waiting|wait) (?:for|on) your?)\b",
    re.IGNORECASE,
)
# Greetings, closings and footers that have the form of a request and expect no answer.
COURTESY_PATTERN = re.compile(
    r"\b(?:please (?:find|see|note|ignore|disregard|consider the environment|feel free|do not|don['’]t)"
    r"|if (?:you have|there are) any (?:\w+ )?(?:questions|concerns|issues)|if you need any(?:thing)?"
    r"|received this \S+ in error|not the intended recipient|how are (?:you|things)(?: doing)?\?)",
    re.IGNORECASE,
)


def asks_for_answer(text: str) -> bool:
    own_text = OWN_TEXT_END.split(URL_PATTERN.sub("", text), maxsplit=1)[0]
    return any(
        REQUEST_PATTERN.search(sentence) and not COURTESY_PATTERN.search(sentence)
        for sentence in SENTENCE_BOUNDARY.split(own_text)
    )


def compute_follow_up_time(sent_at: datetime, timezone: ZoneInfo) -> datetime:
    """Returns the same local time, three weekdays after `sent_at`."""
    local_time = sent_at.astimezone(timezone)
    remaining_weekday_count = FOLLOW_UP_WEEKDAY_COUNT
    while remaining_weekday_count > 0:
        local_time += timedelta(days=1)
        if local_time.weekday() < SATURDAY:
            remaining_weekday_count -= 1
    return local_time.astimezone(UTC)
