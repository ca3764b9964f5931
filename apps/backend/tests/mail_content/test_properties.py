from html import escape

from hypothesis import given, settings
from hypothesis import strategies as st
from lxml.html import fragment_fromstring

from app.services.mail_content import (
    convert_html_to_text,
    extract_unique_text,
    sanitize_mail_html,
    sanitize_rich_text,
)
from app.services.mail_content.sanitizer import MAIL_TAGS, RICH_TEXT_TAGS

seeded = settings(derandomize=True, deadline=None, max_examples=300)

TAGS = [
    "a",
    "b",
    "blockquote",
    "body",
    "br",
    "div",
    "form",
    "iframe",
    "img",
    "math",
    "meta",
    "noscript",
    "p",
    "pre",
]
TAGS += ["script", "style", "svg", "table", "td", "textarea", "title", "plaintext", "frameset"]
ATTRIBUTES = [
    "",
    'onerror="run()"',
    'href="javascript:run()"',
    'href=" JaVa\tScript:run()"',
    'src="https://example.com/a&#1;.png"',
    'src="//example.com/a.png"',
    'srcset="https://example.com/a.png"',
    'background="https://example.com/a.png"',
    'style="background:red url(https://example.com/a.png)"',
    'style="list-style:url(https://example.com/a.png)"',
    'style="display:none"',
    'type="cite"',
]
markup = st.lists(
    st.one_of(
        st.builds("<{} {}>".format, st.sampled_from(TAGS), st.sampled_from(ATTRIBUTES)),
        st.builds("</{}>".format, st.sampled_from(TAGS)),
        st.sampled_from(["<!--", "-->", "<![CDATA[", "&#0;", "&#1;", "\n", "&gt; ", "On 1 May, Sam wrote:"]),
        st.text(max_size=8),
    ),
    max_size=30,
).map("".join)
answers = st.lists(st.from_regex(r"Answer [a-z]{1,12}", fullmatch=True), min_size=1, max_size=6)


def list_elements(html):
    return list(fragment_fromstring(html, create_parent="div").iter())


def sanitize_whole_mail(html):
    mail = sanitize_mail_html(html)
    return mail.body_html + (mail.quoted_html or "")


@seeded
@given(markup)
def test_sanitized_mail_has_only_allowed_tags(html):
    assert {element.tag for element in list_elements(sanitize_whole_mail(html))} <= MAIL_TAGS


@seeded
@given(markup)
def test_sanitized_mail_has_no_attribute_that_runs_code_or_loads_a_url(html):
    attributes = [item for element in list_elements(sanitize_whole_mail(html)) for item in element.items()]

    # A link and a deferred image load their URL only when the reader asks for it.
    unsafe_attributes = [
        (name, value)
        for name, value in attributes
        if "run()" in value or ("example.com" in value and name not in ("data-remote-src", "href"))
    ]
    assert unsafe_attributes == []


@seeded
@given(markup)
def test_sanitized_rich_text_has_only_allowed_tags(html):
    elements = list_elements(f"<div>{sanitize_rich_text(html)}</div>")

    assert {element.tag for element in elements} <= RICH_TEXT_TAGS


@seeded
@given(markup)
def test_unique_text_is_empty_only_when_the_message_has_no_text(html):
    assert bool(extract_unique_text(html)) == bool(convert_html_to_text(html))


@seeded
@given(answers, st.sampled_from(["&gt; Question<br>", '<blockquote type="cite">Question</blockquote>']))
def test_unique_text_is_exactly_the_interleaved_answers(answers, quotation):
    html = (
        "On 1 May, Sam wrote:<br>"
        + "".join(f"{quotation}{escape(answer)}<br>" for answer in answers)
        + quotation
    )

    assert extract_unique_text(html).split("\n") == answers
