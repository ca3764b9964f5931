import pytest

from app.services.mail_content import sanitize_mail_html, sanitize_rich_text


def test_script_and_event_handler_are_removed():
    mail = sanitize_mail_html('<p onclick="run()">Hello</p><script>run()</script>')

    assert mail.body_html == "<div><p>Hello</p></div>"


@pytest.mark.parametrize("url", ["javascript:run()", "data:text/html,x", "clearday://auth", "/relative"])
def test_unsafe_link_target_is_removed(url):
    assert "href" not in sanitize_mail_html(f'<a href="{url}">Open</a>').body_html


def test_remote_image_is_deferred():
    mail = sanitize_mail_html('<img src="https://example.com/pixel.png">')

    assert mail.body_html == '<div><img data-remote-src="https://example.com/pixel.png"></div>'
    assert mail.has_remote_images


def test_inline_image_is_kept():
    mail = sanitize_mail_html('<img src="cid:logo">')

    assert mail.body_html == '<div><img src="cid:logo"></div>'
    assert not mail.has_remote_images


def test_background_keeps_its_color_without_its_image():
    mail = sanitize_mail_html('<p style="background: #000 url(https://example.com/a.png)">Hello</p>')

    assert mail.body_html == '<div><p style="background-color:rgba(0, 0, 0, 1.0)">Hello</p></div>'


def test_style_sheet_is_applied_to_elements():
    mail = sanitize_mail_html('<style>p.line { margin: 0 }</style><p class="line">Hello</p>')

    assert mail.body_html == '<div><p style="margin:0">Hello</p></div>'


def test_rich_text_keeps_editor_formatting():
    html = '<div><b>Plan</b></div><ul><li><a href="https://example.com/">One</a></li></ul>'

    assert sanitize_rich_text(html) == html


def test_rich_text_drops_images_and_styles():
    assert (
        sanitize_rich_text('<p style="color:red">Plan<img src="https://example.com/a.png"></p>')
        == "<p>Plan</p>"
    )


@pytest.mark.parametrize(
    "attribute", ['face="Calibri"', 'style="font-family:Calibri"', 'style="font:11pt Calibri"']
)
def test_typeface_is_removed(attribute):
    assert "Calibri" not in sanitize_mail_html(f"<font {attribute}>Hello</font>").body_html
