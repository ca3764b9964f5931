"""Tells the lines that the sender wrote from the earlier messages that their mail client quoted."""

import re
from itertools import groupby, takewhile

from app.services.mail_content.lines import Line

FROM_LABELS = frozenset(
    {"from", "de", "von", "van", "da", "fra", "från", "od", "от", "差出人", "发件人", "보낸 사람"}
)
DATE_LABELS = frozenset(
    {"sent", "date", "envoyé", "gesendet", "datum", "enviado", "enviada", "enviado el", "enviada em", "fecha"}
    | {"data", "verzonden", "inviato", "sendt", "skickat", "wysłano", "отправлено", "дата"}
    | {"送信日時", "发送时间", "보낸 날짜"}
)
RECIPIENT_LABELS = frozenset(
    {"to", "à", "an", "para", "aan", "a", "til", "till", "do", "кому", "宛先", "收件人", "받는 사람"}
)
MAX_HEADER_LINE_COUNT = 8
MAX_ATTRIBUTION_LENGTH = 400

HEADER_PATTERN = re.compile(r"\*?([^\W\d][\w -]{0,20}?) ?[:：]")
SEPARATOR_PATTERN = re.compile(r"_{10,}|-{6,}|-{3,}[\w ']+-{3,}")
ATTRIBUTION_PATTERN = re.compile(
    r"(?:wrote|writes|a écrit|schrieb|escribió|escreveu|schreef|ha scritto|skrev"
    r"|napisał|написал|写道|작성).*[:：]$"
    r"|\d{4}.*@.*>[:：]$"
)
ATTRIBUTION_START_PATTERN = re.compile(r"(?:On|Le|Am|El|Em|Op|Il) .*\d")
# Outlook's and Gmail's prefixes in ten languages, after an optional tag such as "[External]".
FORWARD_SUBJECT_PATTERN = re.compile(
    r"\s*(?:\[[^]]*]\s*)?(?:fwd?|wg|tr|rv|enc|i|doorst|vb|pd|转发|轉寄)\s*[:：]", re.IGNORECASE
)
FORWARD_MARKER_PATTERN = re.compile(r"-+ ?forwarded message ?-+|begin forwarded message:", re.IGNORECASE)
# Outlook has no quote markers, so people type answers into the history and say so above it.
INLINE_ANSWERS_PATTERN = re.compile(
    r"\b(?:answers?|comments?|repl(?:y|ies)|responses?)\b.{0,30}"
    r"\b(?:below|in-?line|in (?:red|blue|green|bold))\b"
    r"|\bsee in-?line\b",
    re.IGNORECASE,
)


def is_forward_subject(subject: str) -> bool:
    return FORWARD_SUBJECT_PATTERN.match(subject) is not None


def mark_quoted_lines(lines: list[Line], subject: str) -> list[bool]:
    """Return, for each line, whether it is quoted history. A forwarded message is not history."""
    is_quoted = _mark_quotations(lines)
    header_index = _find_header_block(lines, is_quoted)
    if header_index is not None:
        own_text = " ".join(line.text for line in lines[:header_index])
        if not INLINE_ANSWERS_PATTERN.search(own_text):
            is_quoted[header_index:] = [True] * (len(lines) - header_index)

    leading_lines = lines[: is_quoted.index(True) + 1] if any(is_quoted) else []
    has_forward_marker = any(FORWARD_MARKER_PATTERN.fullmatch(line.text) for line in leading_lines)
    if all(is_quoted) or has_forward_marker or is_forward_subject(subject):
        return [False] * len(lines)
    return is_quoted


def _mark_quotations(lines: list[Line]) -> list[bool]:
    """Mark cited blockquotes and lines that start with ">", with the attribution above them."""
    is_quoted = [False] * len(lines)
    has_seen_citation = False
    runs = groupby(range(len(lines)), key=lambda index: _has_quote_marker(lines[index]))
    for indexes in (list(run) for has_marker, run in runs if has_marker):
        attribution_count = _count_attribution_lines(lines[max(indexes[0] - 2, 0) : indexes[0]])
        # Without a sign of citation, a blockquote is the sender's own formatting, and ">5%" is a number.
        has_seen_citation = has_seen_citation or attribution_count > 0 or _is_citation(lines[indexes[0]])
        if has_seen_citation:
            for index in range(indexes[0] - attribution_count, indexes[-1] + 1):
                is_quoted[index] = True
    return is_quoted


def _has_quote_marker(line: Line) -> bool:
    return line.outermost_blockquote is not None or line.text.startswith(">")


def _is_citation(line: Line) -> bool:
    blockquote = line.outermost_blockquote
    if blockquote is None:
        return line.text.startswith(("> ", ">>"))
    return blockquote.get("type") == "cite" or "gmail_quote" in blockquote.get("class", "")


def _count_attribution_lines(preceding_lines: list[Line]) -> int:
    """An attribution such as "On 3 May, Sam wrote:" may be wrapped onto two lines."""
    texts = [line.text for line in preceding_lines]
    if not texts or len(texts[-1]) > MAX_ATTRIBUTION_LENGTH or not ATTRIBUTION_PATTERN.search(texts[-1]):
        return 0
    is_wrapped = (
        len(texts) == 2
        and not preceding_lines[1].follows_blank_line
        and ATTRIBUTION_START_PATTERN.match(texts[0])
        and not ATTRIBUTION_START_PATTERN.match(texts[1])
    )
    return 2 if is_wrapped else 1


def _find_header_block(lines: list[Line], is_quoted: list[bool]) -> int | None:
    """Return the index at which an Outlook-style "From, Sent, To" block starts, separator included."""
    labels = [_get_header_label(line) for line in lines]
    for index, label in enumerate(labels):
        if is_quoted[index] or (label not in FROM_LABELS and label not in DATE_LABELS):
            continue
        block_labels = set(takewhile(bool, labels[index : index + MAX_HEADER_LINE_COUNT]))
        if not all(block_labels & group for group in (FROM_LABELS, DATE_LABELS, RECIPIENT_LABELS)):
            continue
        # A travel booking also has From, To and Date, but no address and no subject.
        block_text = " ".join(line.text for line in lines[index : index + MAX_HEADER_LINE_COUNT])
        if "@" in block_text or block_labels & {"subject"} or not block_labels & {"date"}:
            has_separator = index > 0 and SEPARATOR_PATTERN.fullmatch(lines[index - 1].text)
            return index - 1 if has_separator else index
    return None


def _get_header_label(line: Line) -> str:
    match = HEADER_PATTERN.match(line.text)
    return match[1].casefold() if match else ""
