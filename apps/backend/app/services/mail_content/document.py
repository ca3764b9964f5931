"""Parses HTML within fixed limits into a body element without hidden elements."""

import re

import css_inline
from lxml import etree
from lxml.html import HtmlElement, HTMLParser, tostring

from app.services.mail_content.styles import parse_style
from app.text import clean_text

MAX_HTML_CHARACTERS = 2_000_000
# Inlining compares every rule with every element. Past this product, style sheets are ignored.
MAX_STYLE_COMPARISONS = 5_000_000
TRUNCATION_NOTICE = "This message is too large to show in full. Open it in Outlook to read the rest."
NON_RENDERED_TAGS = ("head", "title", "script", "style", "template", "iframe", "object", "svg", "math", "xml")
# lxml refuses to store these in a tree.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# Mail gateways append text after </html>, which browsers show as part of the body.
DOCUMENT_END_PATTERN = re.compile(r"</(?:body|html)\s*>", re.IGNORECASE)

# Inlining a <link> would make the server request a URL that the sender chose.
_style_inliner = css_inline.CSSInliner(link_tags="remove")


def parse_body(html: str) -> HtmlElement:
    root, is_too_deep = _parse_document(clean_text(html[:MAX_HTML_CHARACTERS]))
    body = _apply_style_sheets(root).find("body")
    if body is None:
        body = HTMLParser().makeelement("body")
    _clean_text_nodes(body)
    etree.strip_elements(body, *NON_RENDERED_TAGS, with_tail=False)
    for element in body.xpath(".//*[@style or @hidden]"):
        if "hidden" in element.attrib or parse_style(element.get("style")).is_hidden:
            element.drop_tree()
    if is_too_deep or len(html) > MAX_HTML_CHARACTERS:
        etree.SubElement(body, "p").text = TRUNCATION_NOTICE
    return body


def remove_control_characters(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub("", text)


def serialize_element(element: HtmlElement) -> str:
    return tostring(element, encoding="unicode")


def _parse_document(html: str) -> tuple[HtmlElement, bool]:
    """Also report whether libxml2 stopped at its limit of 256 nested elements."""
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    # The default lookup calls Python for each element, only to give form controls their own classes.
    parser.set_element_class_lookup(etree.ElementDefaultClassLookup(element=HtmlElement))
    root = etree.fromstring(f"<html>{DOCUMENT_END_PATTERN.sub('', html)}".encode(), parser)
    return root, any(error.type_name == "ERR_RESOURCE_LIMIT" for error in parser.error_log)


def _apply_style_sheets(root: HtmlElement) -> HtmlElement:
    rule_count = sum(
        (sheet.text or "").count("{") + (sheet.text or "").count(",") for sheet in root.iter("style")
    )
    if rule_count == 0 or rule_count * root.xpath("count(//*)") > MAX_STYLE_COMPARISONS:
        return root
    try:
        return _parse_document(_style_inliner.inline(serialize_element(root)))[0]
    except css_inline.InlineError:
        return root


def _clean_text_nodes(body: HtmlElement) -> None:
    """Runs after parsing, because a character reference such as &#1; produces one."""
    if not CONTROL_CHARACTER_PATTERN.search(body.text_content()):
        return
    for element in body.iter():
        element.text = remove_control_characters(element.text or "")
        element.tail = remove_control_characters(element.tail or "")
