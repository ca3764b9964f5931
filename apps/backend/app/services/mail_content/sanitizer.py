"""Allow-lists for received mail and for the rich text that users write."""

import re
from dataclasses import dataclass

import nh3
from lxml.html import HtmlElement

from app.services.mail_content.document import parse_body, remove_control_characters, serialize_element
from app.services.mail_content.links import link_bare_urls
from app.services.mail_content.splitting import detach_quoted_history
from app.services.mail_content.styles import find_attribute_color, parse_style

LINK_SCHEMES = {"http", "https", "mailto", "tel"}
RICH_TEXT_TAG_NAMES = """
a b blockquote br code div em h1 h2 h3 h4 h5 h6 hr i li ol p pre s strike strong table tbody td th thead
tr u ul
"""
MAIL_ONLY_TAG_NAMES = """
abbr address article big caption center cite col colgroup dd del dl dt font footer header img ins mark
section small span sub sup tfoot
"""
RICH_TEXT_TAGS = set(RICH_TEXT_TAG_NAMES.split())
MAIL_TAGS = RICH_TEXT_TAGS | set(MAIL_ONLY_TAG_NAMES.split())
MAIL_ATTRIBUTES = {
    "*": {"align", "bgcolor", "dir", "height", "style", "valign", "width"},
    "a": {"href"},
    "font": {"color", "size"},
    "img": {"alt", "data-remote-src", "src"},
    "ol": {"start", "type"},
    "table": {"border", "cellpadding", "cellspacing"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
# None of these can load a URL or move content over the rest of the screen.
# Typefaces are omitted so that the app's applies: a phone lacks Outlook's, and would fall back to Times.
MAIL_STYLE_PROPERTY_NAMES = """
background-color border border-bottom border-collapse border-color border-left border-radius border-right
border-spacing border-style border-top border-width color direction display float font-size
font-style font-weight height letter-spacing line-height list-style-type margin margin-bottom margin-left
margin-right margin-top max-width padding padding-bottom padding-left padding-right padding-top text-align
text-decoration text-transform vertical-align white-space width word-break
"""
MAIL_STYLE_PROPERTIES = set(MAIL_STYLE_PROPERTY_NAMES.split())
REMOTE_URL_PATTERN = re.compile(r"https?://", re.IGNORECASE)
EMBEDDED_IMAGE_PATTERN = re.compile(r"cid:|data:image/(?:gif|jpeg|png|webp);base64,", re.IGNORECASE)


@dataclass(frozen=True)
class SanitizedMail:
    """A remote image has its address in data-remote-src, so that it loads only when the reader asks."""

    body_html: str
    quoted_html: str | None
    has_remote_images: bool


def _filter_mail_attribute(_tag: str, attribute: str, value: str) -> str | None:
    match attribute:
        case "href":
            return value if value.strip().partition(":")[0].lower() in LINK_SCHEMES else None
        case "src":
            return value if EMBEDDED_IMAGE_PATTERN.match(value) else None
        case "data-remote-src":
            return value if REMOTE_URL_PATTERN.match(value) else None
    return value


_mail_cleaner = nh3.Cleaner(
    tags=MAIL_TAGS,
    attributes=MAIL_ATTRIBUTES,
    attribute_filter=_filter_mail_attribute,
    filter_style_properties=MAIL_STYLE_PROPERTIES,
    url_schemes=LINK_SCHEMES | {"cid", "data"},
    url_relative="deny",
)
_rich_text_cleaner = nh3.Cleaner(
    tags=RICH_TEXT_TAGS,
    attributes={"a": {"href"}},
    url_schemes=LINK_SCHEMES,
    url_relative="deny",
    link_rel=None,
)


def sanitize_mail_html(html: str, subject: str = "") -> SanitizedMail:
    """`subject` tells a forward, which is shown whole, from a reply."""
    body = parse_body(html)
    has_remote_images = _defer_remote_images(body)
    _keep_background_colors(body)
    history = detach_quoted_history(body, subject)
    return SanitizedMail(
        body_html=_clean_mail_body(body),
        quoted_html=None if history is None else _clean_mail_body(history),
        has_remote_images=has_remote_images,
    )


def sanitize_rich_text(html: str) -> str:
    """Keep the formatting that the app's editor produces: no styles and no images."""
    return _rich_text_cleaner.clean(html)


def _clean_mail_body(body: HtmlElement) -> str:
    link_bare_urls(body)
    # As a div, the body keeps the background on which its text is readable.
    body.tag = "div"
    return _mail_cleaner.clean(serialize_element(body))


def _defer_remote_images(body: HtmlElement) -> bool:
    remote_images = [
        image for image in body.iter("img") if REMOTE_URL_PATTERN.match(image.get("src", "").strip())
    ]
    for image in remote_images:
        image.set("data-remote-src", remove_control_characters(image.attrib.pop("src").strip()))
    return bool(remote_images)


def _keep_background_colors(body: HtmlElement) -> None:
    """The `background` shorthand is dropped because it can load a URL, so copy its colour."""
    for element in body.xpath("descendant-or-self::*[contains(@style, 'background:') or @bgcolor]"):
        css = element.get("style", "")
        if color := parse_style(css).background_color or find_attribute_color(element.get("bgcolor", "")):
            channels = ", ".join(str(round(channel * 255)) for channel in color[:3])
            element.set(
                "style", remove_control_characters(f"{css};background-color:rgba({channels}, {color.alpha})")
            )
