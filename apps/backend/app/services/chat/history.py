"""Converts a conversation's earlier messages for a prompt, and trims them oldest first."""

from collections.abc import Iterable, Sequence
from itertools import dropwhile, groupby

from app.ai.language_model import PromptMessage
from app.ai.prompting import delimit_untrusted
from app.ai.token_budget import TOKENS_PER_MESSAGE, take_within_budget, truncate_to_tokens
from app.models.conversations import MessageRole
from app.services.chat.reply_text import remove_citation_markers
from app.services.chat.retrieval import EarlierMessage


def convert_message(message: EarlierMessage, max_text_tokens: int) -> PromptMessage:
    if message.role is MessageRole.USER:
        return PromptMessage("user", truncate_to_tokens(message.content, max_text_tokens))
    text = truncate_to_tokens(remove_citation_markers(message.content), max_text_tokens)
    # A proposal's title and preview quote senders and subjects.
    proposal_blocks = [
        delimit_untrusted(f"{proposal['title']}: {proposal['preview']}", "proposal")
        for proposal in message.proposals
    ]
    return PromptMessage("assistant", "\n".join([text, *proposal_blocks]))


def trim_history(history: Sequence[PromptMessage], max_tokens: int) -> list[PromptMessage]:
    """Return the newest messages that fit. Many chat templates reject one that starts with the assistant."""
    texts = take_within_budget(
        (message.content for message in reversed(history)), max_tokens, TOKENS_PER_MESSAGE
    )
    return list(dropwhile(lambda message: message.role != "user", history[len(history) - len(texts) :]))


def merge_repeated_roles(messages: Iterable[PromptMessage]) -> list[PromptMessage]:
    """A failed reply leaves two questions in a row, which many chat templates reject."""
    return [
        PromptMessage(role, "\n\n".join(message.content for message in group))
        for role, group in groupby(messages, key=lambda message: message.role)
    ]
