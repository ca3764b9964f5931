"""Turns the model's text into a draft body that can request nothing and hides nothing."""

import re

from app.ai.errors import ModelOutputInvalidError
from app.ai.markdown import convert_markdown_to_html
from app.schemas.ai_drafts import AiDraftPublic
from app.schemas.drafts import MAX_SUBJECT_LENGTH

LEADING_HEADERS_PATTERN = re.compile(r"(?:(?:subject|from|to|cc|bcc):.*(?:\n+|$))*", re.IGNORECASE)
SUBJECT_PATTERN = re.compile(r"^subject:(.*)$", re.IGNORECASE | re.MULTILINE)


def parse_ai_draft(output: str, *, needs_subject: bool) -> AiDraftPublic:
    output = output.strip()
    body_text = LEADING_HEADERS_PATTERN.sub("", output, count=1)
    if not body_text:
        raise ModelOutputInvalidError("The draft has no text after its headers")
    subject_match = SUBJECT_PATTERN.search(output.removesuffix(body_text)) if needs_subject else None
    return AiDraftPublic(
        body_html=convert_markdown_to_html(body_text),
        subject=subject_match[1].strip()[:MAX_SUBJECT_LENGTH] if subject_match else None,
    )
