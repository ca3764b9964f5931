"""Estimates token counts without a tokenizer, since the model is a deployment setting."""

from collections.abc import Iterable

from app.ai.language_model import PromptMessage

# English averages about 4 bytes per token. 3 leaves a margin, and counts a CJK character as one token.
BYTES_PER_TOKEN = 3
TOKENS_PER_MESSAGE = 8
# An `<untrusted>` element with one short attribute.
TOKENS_PER_DELIMITER = 25
ELLIPSIS = "…"


def estimate_tokens(text: str) -> int:
    return -(-len(text.encode()) // BYTES_PER_TOKEN)


def estimate_prompt_tokens(messages: Iterable[PromptMessage]) -> int:
    return sum(
        TOKENS_PER_MESSAGE
        + estimate_tokens(message.content)
        + sum(TOKENS_PER_MESSAGE + estimate_tokens(call.arguments_json) for call in message.tool_calls)
        for message in messages
    )


def truncate_to_tokens(text: str, max_tokens: int) -> str:
    """Return the start of `text`, ending in an ellipsis if anything was removed."""
    if estimate_tokens(text) <= max_tokens:
        return text
    max_bytes = max(max_tokens - estimate_tokens(ELLIPSIS), 0) * BYTES_PER_TOKEN
    return text.encode()[:max_bytes].decode(errors="ignore").rstrip() + ELLIPSIS


def take_within_budget(texts: Iterable[str], max_tokens: int, overhead_tokens: int = 0) -> list[str]:
    """Return the longest prefix of `texts` that fits `max_tokens`, when each adds `overhead_tokens`."""
    taken = []
    for text in texts:
        max_tokens -= estimate_tokens(text) + overhead_tokens
        if max_tokens < 0:
            break
        taken.append(text)
    return taken
