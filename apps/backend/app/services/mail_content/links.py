"""Turns the URLs that a message has only as text into links."""

import re

from lxml.html import HtmlElement

# Punctuation at the end belongs to the sentence.
URL_PATTERN = re.compile(r"""(https?://[^\s<>"]*[^\s<>"'.,;:!?)\]])""")
# A browser reads the content of the other three elements as text, tags included.
UNLINKED_TEXT_XPATH = (
    ".//text()[contains(., '://')]"
    "[not(ancestor::a or ancestor::textarea or ancestor::plaintext or ancestor::xmp)]"
)


def link_bare_urls(body: HtmlElement) -> None:
    for text in body.xpath(UNLINKED_TEXT_XPATH):
        element = text.getparent()
        leading_text, *parts = URL_PATTERN.split(text)
        if text.is_tail:
            element.tail = leading_text
        else:
            element.text = leading_text
        # Each link is inserted at the same position, so the last one goes first.
        for url, following_text in reversed(list(zip(parts[::2], parts[1::2], strict=True))):
            link = body.makeelement("a", href=url)
            link.text, link.tail = url, following_text
            if text.is_tail:
                element.addnext(link)
            else:
                element.insert(0, link)
