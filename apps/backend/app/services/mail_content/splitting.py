"""Cuts a body element in two at the start of its quoted history."""

from copy import deepcopy

from lxml.html import HtmlElement

from app.services.mail_content.lines import TextPosition, extract_lines
from app.services.mail_content.quoted_history import mark_quoted_lines

MARKER_TAG = "clearday_history_start"


def detach_quoted_history(body: HtmlElement, subject: str) -> HtmlElement | None:
    """Remove and return the history that follows the sender's last line, so that no answer is hidden."""
    lines = extract_lines(body)
    is_quoted = mark_quoted_lines(lines, subject)
    if not lines or not is_quoted[-1]:
        return None
    history_index = len(lines) - is_quoted[::-1].index(False)
    _insert_marker(lines[history_index].position)
    history = deepcopy(body)
    _remove_before(next(history.iter(MARKER_TAG)))
    _remove_after(next(body.iter(MARKER_TAG)))
    _remove_trailing_space(body)
    return history


def _insert_marker(position: TextPosition) -> None:
    element = position.element
    marker = element.makeelement(MARKER_TAG)
    if position.is_tail:
        text, element.tail = element.tail, None
        element.addnext(marker)
    else:
        text, element.text = element.text, None
        element.insert(0, marker)
    marker.tail = text


def _remove_before(element: HtmlElement) -> None:
    while (parent := element.getparent()) is not None:
        del parent[: parent.index(element)]
        parent.text = None
        element = parent


def _remove_after(element: HtmlElement) -> None:
    while element.tag != "body" and (parent := element.getparent()) is not None:
        del parent[parent.index(element) + 1 :]
        element.tail = None
        element = parent


def _remove_trailing_space(parent: HtmlElement) -> None:
    """Drop the blank lines and rules that separated the reply from its history."""
    for child in reversed(parent):
        if (child.tail or "").strip():
            return
        if child.text_content().strip() or next(child.iter("img"), None) is not None:
            _remove_trailing_space(child)
            return
        parent.remove(child)
