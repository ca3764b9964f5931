"""Lays a body element out as the lines of text that a reader sees."""

import re
from typing import NamedTuple

from lxml.html import HtmlElement
from tinycss2.color3 import RGBA

from app.services.mail_content.styles import find_attribute_color, is_color_invisible, parse_style

PARAGRAPH_TAGS = frozenset({"p", "h1", "h2", "h3", "h4", "h5", "h6"})
BLOCK_TAGS = PARAGRAPH_TAGS | {
    *("address", "article", "blockquote", "center", "dd", "div", "dl", "dt", "footer", "header", "hr"),
    *("li", "ol", "pre", "section", "table", "tr", "ul"),
}
BLACK = RGBA(0, 0, 0, 1)
WHITE = RGBA(1, 1, 1, 1)
STYLE_ATTRIBUTES = frozenset({"style", "color", "bgcolor"})
CELL_TAGS = frozenset({"td", "th"})
# Newsletters pad their previews with these. The zero-width joiner stays, because emoji need it.
ZERO_WIDTH_PATTERN = re.compile("[\u00ad\u034f\u200b\u200e\u200f\u2060\ufeff]|(?<!\\w)\u200c")


class TextPosition(NamedTuple):
    """The start of an element's text, or of the text that follows the element."""

    element: HtmlElement
    is_tail: bool


class Line(NamedTuple):
    """A line with visible text."""

    text: str
    position: TextPosition
    follows_blank_line: bool
    outermost_blockquote: HtmlElement | None


class _InheritedState(NamedTuple):
    color: RGBA = BLACK
    # The sanitizer removes background images, so only the colour is behind the text.
    background_color: RGBA = WHITE
    is_font_tiny: bool = False
    is_preformatted: bool = False
    outermost_blockquote: HtmlElement | None = None

    @property
    def is_visible(self) -> bool:
        return not self.is_font_tiny and not is_color_invisible(self.color, self.background_color)


def extract_lines(body: HtmlElement) -> list[Line]:
    """Turns preformatted line breaks in `body` into <br>, so that each line starts at a TextPosition."""
    collector = _LineCollector()
    collector.visit_element(body, _InheritedState())
    collector.end_line()
    return collector.lines


def join_lines(lines: list[Line]) -> str:
    return "\n".join(f"\n{line.text}" if line.follows_blank_line else line.text for line in lines).strip()


def _inherit_state(element: HtmlElement, state: _InheritedState) -> _InheritedState:
    if element.tag == "blockquote" and state.outermost_blockquote is None:
        state = state._replace(outermost_blockquote=element)
    if element.tag != "pre" and STYLE_ATTRIBUTES.isdisjoint(element.keys()):
        return state
    style = parse_style(element.get("style", ""))
    background_color = (
        style.background_color or find_attribute_color(element.get("bgcolor", "")) or state.background_color
    )
    return _InheritedState(
        color=style.color or find_attribute_color(element.get("color", "")) or state.color,
        background_color=background_color,
        is_font_tiny=state.is_font_tiny if style.is_font_tiny is None else style.is_font_tiny,
        is_preformatted=state.is_preformatted or style.is_preformatted or element.tag == "pre",
        outermost_blockquote=state.outermost_blockquote,
    )


def _replace_newlines_with_breaks(element: HtmlElement) -> None:
    def create_break(following_text: str) -> HtmlElement:
        line_break = element.makeelement("br")
        line_break.tail = following_text
        return line_break

    element.text, *following_lines = (element.text or "").split("\n")
    children = [create_break(line) for line in following_lines]
    for child in element:
        child.tail, *following_lines = (child.tail or "").split("\n")
        children += [child, *map(create_break, following_lines)]
    element[:] = children


class _LineCollector:
    def __init__(self) -> None:
        self.lines: list[Line] = []
        self._fragments: list[str] = []
        self._start: tuple[TextPosition, HtmlElement | None] | None = None
        self._has_blank_line = False

    def visit_element(self, element: HtmlElement, parent_state: _InheritedState) -> None:
        if element.tag == "br":
            self._has_blank_line |= self._start is None
            self.end_line()
            return
        state = _inherit_state(element, parent_state)
        if state.is_preformatted:
            _replace_newlines_with_breaks(element)
        if element.tag in BLOCK_TAGS:
            self.end_line()
        self._add_text(element.text, element, state, is_tail=False)
        for child in element:
            self.visit_element(child, state)
            self._add_text(child.tail, child, state, is_tail=True)
        if element.tag in CELL_TAGS:
            self._fragments.append(" ")
        elif element.tag in BLOCK_TAGS:
            self.end_line()
            # Outlook writes each line as a paragraph without margins.
            self._has_blank_line |= element.tag in PARAGRAPH_TAGS and "Mso" not in element.get("class", "")

    def end_line(self) -> None:
        if not self._fragments:
            return
        raw_text = "".join(self._fragments)
        text = " ".join((raw_text if raw_text.isascii() else ZERO_WIDTH_PATTERN.sub("", raw_text)).split())
        if text and self._start:
            position, blockquote = self._start
            self.lines.append(Line(text, position, self._has_blank_line, blockquote))
            self._has_blank_line = False
        elif "\u00a0" in raw_text:
            self._has_blank_line = True
        self._fragments.clear()
        self._start = None

    def _add_text(
        self, text: str | None, element: HtmlElement, state: _InheritedState, *, is_tail: bool
    ) -> None:
        if not text or not state.is_visible:
            return
        self._fragments.append(text)
        if self._start is None and not text.isspace():
            self._start = TextPosition(element, is_tail), state.outermost_blockquote
