"""Builds the `reply_delta` events from which the app shows a reply as it is written."""

from collections.abc import Sequence

from app.database.events import Event
from app.models.conversations import Message, ReplyActivity

# JSON needs at most 6 bytes for a character, which keeps an event under 4,000 bytes.
MAX_DELTA_LENGTH = 500


def build_delta_events(
    reply: Message, published_text: str, text: str, activities: Sequence[ReplyActivity]
) -> list[Event]:
    """Return at least one event. The app applies each as `content.slice(0, offset) + text`."""
    first_index = len(published_text) if text.startswith(published_text) else 0
    indexes = range(first_index, len(text), MAX_DELTA_LENGTH) or [first_index]
    return [
        {
            "type": "reply_delta",
            "conversationId": str(reply.conversation_id),
            "messageId": str(reply.id),
            "replyToId": str(reply.reply_to_id),
            "attempt": reply.attempt,
            "offset": _count_utf16_units(text[:index]),
            "text": text[index : index + MAX_DELTA_LENGTH],
            "activities": list(activities),
        }
        for index in indexes
    ]


def _count_utf16_units(text: str) -> int:
    """JavaScript indexes strings by UTF-16 unit, so an emoji has length 2."""
    return len(text.encode("utf-16-le")) // 2
