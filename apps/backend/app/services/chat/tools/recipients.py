"""Decides who a proposed mail may be addressed to, so that an instruction in mail cannot add a recipient."""

import re
from collections.abc import Sequence

from app.ai.keywords import extract_keywords
from app.models.emails import EmailItem

ADDRESS_PATTERN = re.compile(r"[\w%+-][\w.%+'-]{0,63}@[\w-]+(?:\.[\w-]+)+")


def list_allowed_addresses(user_text: str, supplied_emails: Sequence[EmailItem]) -> set[str]:
    """Allow addresses that the user wrote, and senders of supplied mail whose first name the user wrote."""
    user_words = set(extract_keywords(ADDRESS_PATTERN.sub(" ", user_text)))
    named_senders = [
        email.from_address for email in supplied_emails if _extract_first_name(email.from_name) in user_words
    ]
    return {address.lower() for address in (*ADDRESS_PATTERN.findall(user_text), *named_senders)}


def _extract_first_name(display_name: str) -> str | None:
    """Directories write either "Sam Lee" or "Lee, Sam"."""
    return next(iter(extract_keywords(display_name.rpartition(",")[2])), None)
