import re

import pytest

from app.services.mail_content import convert_html_to_text, sanitize_mail_html


@pytest.mark.parametrize(
    ("html", "expected_urls"),
    [
        ("See https://a.example/plan.", ["https://a.example/plan"]),
        (
            "See<br>(http://a.example) or https://b.example/?a=1",
            ["http://a.example", "https://b.example/?a=1"],
        ),
        ('<a href="https://a.example"><b>https://b.example</b></a>', ["https://a.example"]),
        ("Open clearday://auth", []),
    ],
)
def test_url_outside_a_link_becomes_a_link(html, expected_urls):
    assert re.findall(r'href="([^"]*)"', sanitize_mail_html(html).body_html) == expected_urls


def test_linking_keeps_the_text_in_order():
    html = "A https://a.example B https://b.example C<br>D https://c.example E https://d.example F<b>G</b>"

    assert convert_html_to_text(sanitize_mail_html(html).body_html) == convert_html_to_text(html)
