import pytest

from app.services.mail_content import convert_html_to_text
from app.services.mail_content.document import MAX_HTML_CHARACTERS, TRUNCATION_NOTICE


@pytest.mark.parametrize(
    "style",
    [
        "display: none",
        "DISPLAY:/**/NONE !important; display: block",
        "visibility: hidden",
        "opacity: 0",
        "font-size: 0",
        "font-size: 1px",
        "color: #fff",
        "color: transparent",
        "color: rgb(255 255 255)",
        "color: #fff; background: url(https://outside.example/blank.png)",
        "font: bold 0px Arial",
        "font: 700 1px Arial",
        "color: navy; background: #000080",
        "max-height: 0; overflow: hidden",
        "position: absolute; left: -9999px",
    ],
)
def test_text_hidden_by_an_inline_style_is_omitted(style):
    assert convert_html_to_text(f'<p>Shown</p><div style="{style}"><b>Hidden</b></div>') == "Shown"


@pytest.mark.parametrize(
    "hidden_html",
    [
        '<style>.note { display: none }</style><p class="note">Hidden</p>',
        "<p hidden>Hidden</p>",
        "<!-- Hidden -->",
        "<script>Hidden</script>",
        '<font color="white">Hidden</font>',
        '<font color="FFFFFF">Hidden</font>',
    ],
)
def test_text_hidden_by_markup_is_omitted(hidden_html):
    assert convert_html_to_text(f"<p>Shown</p>{hidden_html}") == "Shown"


@pytest.mark.parametrize(
    "html",
    [
        '<table bgcolor="#003366"><tr><td style="color: #fff">Shown</td></tr></table>',
        '<table bgcolor="003366"><tr><td style="color: #fff">Shown</td></tr></table>',
        '<div style="background: rgb(0 51 102); color: #fff">Shown</div>',
        '<div style="font: italic 700 14px Arial">Shown</div>',
        '<div style="font-size: 0"><span style="font-size: 14px">Shown</span></div>',
        '<?xml version="1.0" encoding="ISO-8859-1"?><html><body>Shown</body></html>',
        "<html><body></body></html>Shown",
        "Sh\x00o&#1;wn",
    ],
)
def test_visible_text_is_kept(html):
    assert convert_html_to_text(html) == "Shown"


def test_paragraphs_are_separated_by_a_blank_line():
    assert (
        convert_html_to_text("<p>One<br>two</p>\n<p>Three&nbsp;&amp; four</p>") == "One\ntwo\n\nThree & four"
    )


def test_empty_html_has_no_text():
    assert convert_html_to_text("") == ""


@pytest.mark.parametrize("excess", ["<div>" * 50_000, "x" * MAX_HTML_CHARACTERS], ids=["nesting", "size"])
def test_html_past_a_limit_ends_with_a_notice(excess):
    text = convert_html_to_text(f"<p>Start</p>{excess}End")

    assert text.startswith("Start")
    assert text.endswith(TRUNCATION_NOTICE)
