"""Decides who a proposed mail may be addressed to, so that an instruction in mail cannot add a recipient."""

import re

from app.ai.keywords import split_words
from app.services.chat import retrieval
from app.services.chat.tools.base import ToolContext

ADDRESS_PATTERN = re.compile(r"[\w%+-][\w.%+'-]{0,63}@[\w-]+(?:\.[\w-]+)+")


async def is_recipient_allowed(context: ToolContext, lowercase_address: str) -> bool:
    """Allow an address that the user wrote, or a known sender whose first name the user wrote."""
    if lowercase_address in ADDRESS_PATTERN.findall(context.user_text.lower()):
        return True
    user_words = set(split_words(ADDRESS_PATTERN.sub(" ", context.user_text)))
    for email in context.progress.sources.list_emails():
        is_sender = email.from_address.lower() == lowercase_address
        if is_sender and _extract_first_name(email.from_name) in user_words:
            return await _is_known_address(context, email.from_address)
    return False


async def _is_known_address(context: ToolContext, address: str) -> bool:
    """A stranger can choose any display name, such as "Maya" or "Invoice"."""
    if address.lower().rpartition("@")[2] == context.user.email.rpartition("@")[2]:
        return True
    async with context.database.open_session() as session:
        return await retrieval.has_sent_mail_to(session, context.user.id, address)


def _extract_first_name(display_name: str) -> str | None:
    """Directories write either "Sam Lee" or "Lee, Sam"."""
    return next(iter(split_words(display_name.rpartition(",")[2])), None)
