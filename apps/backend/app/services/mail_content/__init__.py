"""Turns untrusted HTML into safe HTML and into the text that a reader sees."""

from app.services.mail_content.extraction import convert_html_to_text, extract_unique_text
from app.services.mail_content.quoted_history import is_forward_subject
from app.services.mail_content.sanitizer import SanitizedMail, sanitize_mail_html, sanitize_rich_text

__all__ = [
    "SanitizedMail",
    "convert_html_to_text",
    "extract_unique_text",
    "is_forward_subject",
    "sanitize_mail_html",
    "sanitize_rich_text",
]
