"""Renders the original message below a reply or forward."""

from collections.abc import Iterable
from zoneinfo import ZoneInfo

import nh3

from app.models.emails import EmailItem, Recipient
from app.services.templates import render_template

# The original is someone else's markup. Without positioning or margins it cannot cover the user's own text.
QUOTED_STYLE_PROPERTIES = {
    "background",
    "background-color",
    "border",
    "border-bottom",
    "border-collapse",
    "border-left",
    "border-right",
    "border-top",
    "color",
    "display",
    "font-family",
    "font-size",
    "font-style",
    "font-weight",
    "height",
    "line-height",
    "max-height",
    "max-width",
    "opacity",
    "overflow",
    "padding",
    "padding-left",
    "text-align",
    "text-decoration",
    "vertical-align",
    "visibility",
    "white-space",
    "width",
}

_cleaner = nh3.Cleaner(
    tags=nh3.ALLOWED_TAGS | {"font"},
    clean_content_tags={"script", "style", "title"},
    attributes={
        **nh3.ALLOWED_ATTRIBUTES,
        "*": {"align", "bgcolor", "cellpadding", "cellspacing", "color", "dir", "style", "valign", "width"},
    },
    url_schemes={"cid", "http", "https", "mailto", "tel"},
    filter_style_properties=QUOTED_STYLE_PROPERTIES,
)


def render_quoted_message(original: EmailItem, original_html: str, timezone: str) -> str:
    sent_at = original.received_at.astimezone(ZoneInfo(timezone))
    headers = {
        "From": _format_recipients([{"name": original.from_name, "address": original.from_address}]),
        "Sent": f"{sent_at:%A}, {sent_at.day} {sent_at:%B %Y %H:%M %Z}",
        "To": _format_recipients(original.to),
        "Cc": _format_recipients(original.cc),
        "Subject": original.subject,
    }
    return render_template("quoted_message.html", headers=headers, body_html=_cleaner.clean(original_html))


def _format_recipients(recipients: Iterable[Recipient]) -> str:
    return "; ".join(
        f"{recipient['name']} <{recipient['address']}>"
        if recipient["name"] not in ("", recipient["address"])
        else recipient["address"]
        for recipient in recipients
    )
