"""Turns the model's text into a draft body that can request nothing and hides nothing."""

import re

from markdown_it import MarkdownIt

from app.ai.errors import ModelOutputInvalidError
from app.schemas.ai_drafts import AiDraftPublic
from app.schemas.drafts import MAX_SUBJECT_LENGTH

LEADING_HEADERS_PATTERN = re.compile(r"(?:(?:subject|from|to|cc|bcc):.*(?:\n+|$))*", re.IGNORECASE)
SUBJECT_PATTERN = re.compile(r"^subject:(.*)$", re.IGNORECASE | re.MULTILINE)
MARKDOWN_IMAGE_PATTERN = re.compile(r"!\[[^\[\]]*\]\([^()]*\)")

# Without the link and html rules, a URL stays text that the user sees in full.
_markdown = MarkdownIt("zero", {"breaks": True}).enable(["emphasis", "escape", "list", "newline"])


def parse_ai_draft(output: str, *, needs_subject: bool) -> AiDraftPublic:
    output = MARKDOWN_IMAGE_PATTERN.sub("", output).strip()
    body_text = LEADING_HEADERS_PATTERN.sub("", output, count=1)
    if not body_text:
        raise ModelOutputInvalidError("The draft has no text after its headers")
    subject_match = SUBJECT_PATTERN.search(output.removesuffix(body_text)) if needs_subject else None
    return AiDraftPublic(
        body_html=_markdown.render(body_text).replace("\n", ""),
        subject=subject_match[1].strip()[:MAX_SUBJECT_LENGTH] if subject_match else None,
    )
