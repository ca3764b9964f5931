"""Turns the model's Markdown into the text that the user sees."""

import re

from app.schemas.conversations import Citation
from app.services.chat.sources import SourceRegistry

SOURCE_ID_PATTERN = re.compile(r"S\d+")
MODEL_CITATION_PATTERN = re.compile(r" ?\[(S\d+(?:[,;] ?S\d+)*)\]")
CITATION_MARKER_PATTERN = re.compile(r" ?\[\^\d+\]")
REMOTE_IMAGE_PATTERN = re.compile(r"!\[([^\]\n]{0,300})\]\(\s*<?(?:https?:|//)[^)]*\)", re.IGNORECASE)
INCOMPLETE_MARKUP_PATTERN = re.compile(
    r"(?:\[[\^S\d,; ]{0,40}|!\[[^\]\n]{0,300}(?:\](?:\([^)\n]{0,2000})?)?)\Z"
)


def render_reply_text(model_text: str, sources: SourceRegistry) -> tuple[str, list[Citation]]:
    """Number the citations of supplied sources as `[^1]`, and remove other citations and remote images."""
    citations_by_source_id: dict[str, Citation] = {}

    def replace_citations(match: re.Match[str]) -> str:
        markers = ""
        for source_id in SOURCE_ID_PATTERN.findall(match[1]):
            citation = sources.build_citation(source_id, len(citations_by_source_id) + 1)
            if citation is not None:
                markers += f" [^{citations_by_source_id.setdefault(source_id, citation).number}]"
        return markers

    text = MODEL_CITATION_PATTERN.sub(replace_citations, remove_citation_markers(model_text))
    return _remove_remote_images(text).strip(), list(citations_by_source_id.values())


def _remove_remote_images(text: str) -> str:
    """Repeats, because removing one image can complete another around it."""
    while REMOTE_IMAGE_PATTERN.search(text):
        text = REMOTE_IMAGE_PATTERN.sub(r"\1", text)
    return text


def remove_citation_markers(text: str) -> str:
    return CITATION_MARKER_PATTERN.sub("", text)


def remove_model_citations(text: str) -> str:
    return MODEL_CITATION_PATTERN.sub("", remove_citation_markers(text))


def remove_incomplete_markup(model_text: str) -> str:
    """Hold back a citation or image that is still being written, so that it never flashes on screen."""
    return INCOMPLETE_MARKUP_PATTERN.sub("", model_text)
