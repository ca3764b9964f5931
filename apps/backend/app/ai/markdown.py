import re

from markdown_it import MarkdownIt

IMAGE_PATTERN = re.compile(r"!\[[^\[\]]*\]\([^()]*\)")

# Without the link and html rules, a URL stays text that the user sees in full.
_markdown = MarkdownIt("zero", {"breaks": True}).enable(["emphasis", "escape", "heading", "list", "newline"])


def convert_markdown_to_html(model_text: str) -> str:
    """Return rich text that can request nothing and hides nothing."""
    html: str = _markdown.render(IMAGE_PATTERN.sub("", model_text))
    return html.replace("\n", "")
