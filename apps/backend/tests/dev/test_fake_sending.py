from base64 import b64encode

import aiosmtplib
import httpx
import pytest

from dev.fakes.driver import MailboxDriver
from dev.fakes.entra.tokens import Grant, encode_token

RAW_MIME = b"To: kim@contoso.example\r\nBcc: lee@partner.example\r\nSubject: Plan\r\n\r\nHello\r\n"


@pytest.fixture
async def draft_id(graph):
    response = await graph.post(
        "/me/messages", content=b64encode(RAW_MIME), headers={"Content-Type": "text/plain"}
    )
    return response.json()["id"]


async def submit_through_smtp(fakes, outlook, smtp_port):
    async def create_token():
        return encode_token(Grant(fakes.directory.get_account(outlook.email), []), "smtp")

    await aiosmtplib.send(
        RAW_MIME,
        sender=outlook.email,
        recipients=["kim@contoso.example"],
        hostname="127.0.0.1",
        port=smtp_port,
        start_tls=True,
        username=outlook.email,
        oauth_token_generator=create_token,
    )


async def test_delivery_omits_the_bcc_header(graph, outlook, draft_id):
    await graph.post(f"/me/messages/{draft_id}/send")

    assert "Bcc" not in outlook.deliveries[0]


async def test_sent_message_reaches_another_fake_mailbox(graph, fakes, draft_id):
    recipient_mailbox = MailboxDriver(fakes, "kim@contoso.example")

    await graph.post(f"/me/messages/{draft_id}/send")

    assert [message.subject for message in recipient_mailbox.list_messages()] == ["Plan"]


@pytest.mark.parametrize(("keeps_id", "expected_status"), [(True, 200), (False, 404)])
async def test_draft_id_survives_sending_only_when_configured(
    graph, outlook, draft_id, keeps_id, expected_status
):
    outlook.behavior.keeps_id_after_send = keeps_id

    await graph.post(f"/me/messages/{draft_id}/send")

    assert (await graph.get(f"/me/messages/{draft_id}")).status_code == expected_status


async def test_send_can_deliver_and_still_answer_504(graph, outlook, draft_id):
    outlook.arm_fault("send_delivered_then_504")

    response = await graph.post(f"/me/messages/{draft_id}/send")

    assert (response.status_code, len(outlook.deliveries)) == (504, 1)


async def test_uploaded_attachment_is_delivered_intact(graph, outlook, draft_id):
    content = bytes(range(256)) * 13_000
    item = {"attachmentType": "file", "name": "plan.bin", "size": len(content)}
    session = await graph.post(
        f"/me/messages/{draft_id}/attachments/createUploadSession", json={"AttachmentItem": item}
    )
    async with httpx.AsyncClient() as uploader:
        content_range = f"bytes 0-{len(content) - 1}/{len(content)}"
        await uploader.put(
            session.json()["uploadUrl"], content=content, headers={"Content-Range": content_range}
        )

    await graph.post(f"/me/messages/{draft_id}/send")

    assert next(outlook.deliveries[0].iter_attachments()).get_content() == content


async def test_smtp_submission_is_copied_to_sent_items(fakes, outlook, smtp_port):
    await submit_through_smtp(fakes, outlook, smtp_port)

    assert [message.subject for message in outlook.list_messages("sentitems")] == ["Plan"]


async def test_smtp_can_deliver_and_then_drop_the_connection(fakes, outlook, smtp_port):
    outlook.arm_fault("send_delivered_then_504")

    with pytest.raises(aiosmtplib.SMTPServerDisconnected):
        await submit_through_smtp(fakes, outlook, smtp_port)

    assert len(outlook.deliveries) == 1
