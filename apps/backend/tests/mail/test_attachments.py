from base64 import b64encode
from random import Random

import pytest

from app.integrations.graph.attachments import MAX_BATCH_SIZE
from app.services.mail.file_names import sanitize_content_type, sanitize_file_name
from dev.fakes.exchange.message import Attachment
from tests.mail.helpers import build_delta_entry, create_synced_email, get_email

REPORT = Attachment(
    name="Relatório.pdf", content=Random(1).randbytes(300_000), content_type="application/pdf"
)
LOGO = Attachment(
    name="logo.png", content=b"\x89PNG logo", content_type="image/png", content_id="logo@example"
)
LOGO_HTML = '<p>Our logo: <img src="cid:logo@example"></p>'


async def download_first_attachment(client, email_id):
    [attachment] = (await get_email(client, email_id))["attachments"]
    return await client.get(f"/mail/{email_id}/attachments/{attachment['id']}")


async def test_sync_lists_the_attachments_of_every_message(member):
    for _ in range(MAX_BATCH_SIZE + 1):
        member.mailbox.deliver_message(attachments=[REPORT])

    await member.sync_mail()

    emails = (await member.client.get("/mail")).json()["items"]
    assert [email["attachments"][0]["name"] for email in emails] == ["Relatório.pdf"] * (MAX_BATCH_SIZE + 1)


async def test_failed_attachment_listing_does_not_stop_the_sync(member):
    member.mailbox.script_delta_pages([[build_delta_entry("purged", hasAttachments=True)]])

    await member.sync_mail()

    assert (await get_email(member.client, "purged"))["isComplete"] is False


async def test_attachments_that_sync_could_not_list_are_listed_on_opening(member, monkeypatch):
    async def list_no_attachments(graph, message_ids):
        return {}

    monkeypatch.setattr(
        "app.services.mail.page_preparation.fetch_attachments_in_batches", list_no_attachments
    )
    email_id = await create_synced_email(member, attachments=[REPORT])

    email = await get_email(member.client, email_id)

    assert [attachment["name"] for attachment in email["attachments"]] == ["Relatório.pdf"]


async def test_download_returns_the_exact_bytes(member):
    email_id = await create_synced_email(member, attachments=[REPORT])

    response = await download_first_attachment(member.client, email_id)

    assert response.content == REPORT.content


async def test_download_of_a_cloud_link_names_the_cause(member):
    message = member.mailbox.deliver_message()
    message.attachments = [Attachment(name="Budget.xlsx", content=b"", is_cloud_link=True)]
    await member.sync_mail()

    response = await download_first_attachment(member.client, message.id)

    assert response.json()["code"] == "cloud_link_not_downloadable"


async def test_download_encodes_the_file_name(member):
    email_id = await create_synced_email(member, attachments=[REPORT])

    response = await download_first_attachment(member.client, email_id)

    assert response.headers["Content-Disposition"] == "attachment; filename*=UTF-8''Relat%C3%B3rio.pdf"


async def test_download_from_a_purged_message_is_a_404(member):
    email_id = await create_synced_email(member, attachments=[REPORT])
    member.mailbox.purge_message(email_id)

    response = await download_first_attachment(member.client, email_id)

    assert (response.status_code, response.json()["code"]) == (404, "attachment_not_found")


async def test_download_of_another_members_attachment_is_a_404(member, create_member):
    owner = await create_member()
    email_id = await create_synced_email(owner, attachments=[REPORT])
    [attachment] = (await get_email(owner.client, email_id))["attachments"]

    response = await member.client.get(f"/mail/{email_id}/attachments/{attachment['id']}")

    assert response.status_code == 404


async def test_attached_message_is_named_as_an_eml_file(member):
    attachment = Attachment(
        name="Notes", content=b"Subject: Notes\r\n\r\nText", content_type="message/rfc822"
    )
    email_id = await create_synced_email(member, attachments=[attachment])

    email = await get_email(member.client, email_id)

    assert email["attachments"][0]["name"] == "Notes.eml"


async def test_cid_image_is_embedded_in_the_body(member):
    email_id = await create_synced_email(member, html=LOGO_HTML, attachments=[LOGO])

    email = await get_email(member.client, email_id)

    assert f'src="data:image/png;base64,{b64encode(LOGO.content).decode()}"' in email["bodyHtml"]


async def test_embedded_image_is_not_listed_as_an_attachment(member):
    email_id = await create_synced_email(member, html=LOGO_HTML, attachments=[LOGO, REPORT])

    email = await get_email(member.client, email_id)

    assert [attachment["name"] for attachment in email["attachments"]] == ["Relatório.pdf"]


async def test_cid_svg_is_listed_instead_of_embedded(member):
    svg = LOGO.model_copy(update={"name": "logo.svg", "content_type": "image/svg+xml"})
    email_id = await create_synced_email(member, html=LOGO_HTML, attachments=[svg])

    email = await get_email(member.client, email_id)

    assert [attachment["name"] for attachment in email["attachments"]] == ["logo.svg"]


async def test_text_is_readable_when_its_images_cannot_be_loaded(member):
    email_id = await create_synced_email(member, html=LOGO_HTML, attachments=[LOGO])
    member.mailbox.behavior.retry_after_seconds = 120
    member.mailbox.arm_fault("throttled")

    email = await get_email(member.client, email_id)

    assert ("Our logo" in email["bodyHtml"], email["isComplete"]) == (True, False)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../notes.txt", "notes.txt"),
        ("C:\\Users\\plan.xlsx", "C__Users_plan.xlsx"),
        ('a"\r\nX-Header: b.pdf', "a_X-Header_ b.pdf"),
        ("invoice\u202efdp.exe", "invoicefdp.exe"),
        ("..", "attachment"),
        ("é" * 300 + ".pdf", "é" * 98 + ".pdf"),
    ],
)
def test_file_name_becomes_neither_a_path_nor_a_header(name, expected_name):
    assert sanitize_file_name(name) == expected_name


@pytest.mark.parametrize("content_type", ["application/octet-stream", "text/html\r\nX-Header: b", ""])
def test_unusable_content_type_is_taken_from_the_extension(content_type):
    assert sanitize_content_type(content_type, "report.pdf") == "application/pdf"
