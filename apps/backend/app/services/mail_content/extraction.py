from app.services.mail_content.document import parse_body
from app.services.mail_content.lines import extract_lines, join_lines
from app.services.mail_content.quoted_history import mark_quoted_lines


def convert_html_to_text(html: str) -> str:
    """Return the text that a reader sees."""
    return join_lines(extract_lines(parse_body(html)))


def extract_unique_text(html: str, subject: str = "") -> str:
    """Return the visible text without quoted history. `subject` tells a forward from a reply."""
    lines = extract_lines(parse_body(html))
    is_quoted = mark_quoted_lines(lines, subject)
    return join_lines([line for index, line in enumerate(lines) if not is_quoted[index]])
