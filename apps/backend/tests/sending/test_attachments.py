import random
import tracemalloc
from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

import pytest
import time_machine
from sqlmodel import select

from app.clock import get_utc_now
from app.models.uploads import Upload
from app.services.sending import uploads
from app.services.sending.retention import prune_uploads
from app.services.sending.uploads import MEBIBYTE
from dev.fakes.exchange.message import Attachment

CLOUD_LINK = Attachment(name="Budget.xlsx", content=b"", is_cloud_link=True)

on_both_transports = pytest.mark.parametrize("mail_transport", ["graph", "smtp"])


def list_files(message):
    return {
        part.get_filename(): part.get_payload(decode=True) for part in message.walk() if part.get_filename()
    }


async def count_uploads(context):
    async with context.database.open_session() as session:
        return len((await session.exec(select(Upload))).all())


async def receive_cloud_link(member, cloud_link):
    message = member.mailbox.deliver_message()
    # MIME cannot carry a cloud link.
    message.attachments = [cloud_link]
    await member.sync_mail()
    return message


@pytest.fixture
async def email_with_files(receive_email):
    return await receive_email(
        attachments=[
            Attachment(name="budget.xlsx", content=b"budget", content_type="application/octet-stream"),
            Attachment(name="plan.pdf", content=b"plan", content_type="application/pdf"),
        ]
    )


@on_both_transports
@pytest.mark.parametrize("size", [0, 3 * MEBIBYTE - 1, 3 * MEBIBYTE, 20 * MEBIBYTE])
async def test_attachment_arrives_byte_for_byte(sender, mailbox, size):
    content = random.Random(size).randbytes(size)

    await sender.send_draft(uploadIds=[await sender.create_upload(content)])

    assert sha256(list_files(mailbox.deliveries[0])["plan.pdf"]).digest() == sha256(content).digest()


async def test_upload_of_20_megabytes_allocates_less_than_its_size(sender, tmp_path):
    path = tmp_path / "video.mp4"
    path.write_bytes(random.Random(1).randbytes(20 * MEBIBYTE))

    tracemalloc.start()
    try:
        with path.open("rb") as file:
            await sender.create_upload(file)
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_bytes < 20 * MEBIBYTE


@on_both_transports
async def test_file_name_keeps_its_accents_and_loses_its_path(sender, mailbox):
    await sender.send_draft(uploadIds=[await sender.create_upload(b"a\nb", "../../Orçamento.txt")])

    assert list_files(mailbox.deliveries[0]) == {"Orçamento.txt": b"a\nb"}


async def test_name_field_overrides_the_percent_encoded_name_that_a_phone_sends(client):
    response = await client.put(
        f"/uploads/{uuid4()}", files={"file": ("Floor%20plan.pdf", b"plan")}, data={"name": "Floor plan.pdf"}
    )

    assert response.json()["name"] == "Floor plan.pdf"


async def test_repeated_upload_is_stored_once(sender, context):
    upload_id = uuid4()
    await sender.upload_file(b"plan", upload_id=upload_id)

    response = await sender.upload_file(b"plan", upload_id=upload_id)

    assert (response.status_code, await count_uploads(context)) == (200, 1)


async def test_file_over_the_limit_is_refused(sender):
    response = await sender.upload_file(bytes(25 * MEBIBYTE + 1))

    assert response.status_code == 413


async def test_files_that_exceed_the_limit_together_are_refused(sender):
    upload_ids = [await sender.create_upload(bytes(13 * MEBIBYTE)) for _ in range(2)]

    response = await sender.post_draft(uploadIds=upload_ids)

    assert response.json()["code"] == "attachments_too_large"


async def test_upload_past_the_users_storage_limit_is_refused(sender, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_STORED_BYTES_PER_USER", 6)
    await sender.create_upload(b"plan")

    response = await sender.upload_file(b"plan")

    assert response.json()["code"] == "upload_storage_full"


async def test_another_users_upload_is_not_attached(sender, create_member):
    other_member = await create_member()
    upload_id = str(uuid4())
    await other_member.client.put(f"/uploads/{upload_id}", files={"file": ("salaries.pdf", b"private")})

    draft = await sender.send_draft(uploadIds=[upload_id])

    assert draft["failure"] == "attachment_missing"


async def test_upload_is_deleted_once_its_message_is_sent(sender, context):
    await sender.send_draft(uploadIds=[await sender.create_upload(b"plan")])

    assert await count_uploads(context) == 0


async def test_pruning_keeps_only_the_uploads_that_a_draft_needs(sender, mailbox, context):
    mailbox.arm_fault("send_rejected")
    await sender.send_draft(uploadIds=[await sender.create_upload(b"needed")])
    await sender.create_upload(b"abandoned")

    with time_machine.travel(get_utc_now() + timedelta(days=8)):
        await prune_uploads(context)

    assert await count_uploads(context) == 1


@on_both_transports
async def test_forward_carries_the_original_files(sender, mailbox, email_with_files):
    await sender.send_draft(forwardEmailId=email_with_files.id)

    assert list_files(mailbox.deliveries[0]) == {"budget.xlsx": b"budget", "plan.pdf": b"plan"}


async def test_forward_omits_an_excluded_file(sender, mailbox, email_with_files):
    excluded_id = email_with_files.attachments[0].id

    await sender.send_draft(forwardEmailId=email_with_files.id, excludedAttachmentIds=[excluded_id])

    assert list(list_files(mailbox.deliveries[0])) == ["plan.pdf"]


async def test_forward_fails_instead_of_dropping_a_cloud_link(sender, member):
    original = await receive_cloud_link(member, CLOUD_LINK)

    draft = await sender.send_draft(forwardEmailId=original.id)

    assert draft["failure"] == "cloud_link_not_forwarded"


async def test_forward_is_sent_once_its_cloud_link_is_excluded(sender, member):
    original = await receive_cloud_link(member, CLOUD_LINK)

    draft = await sender.send_draft(forwardEmailId=original.id, excludedAttachmentIds=[CLOUD_LINK.id])

    assert draft["status"] == "sent"


async def test_forward_is_sent_when_its_cloud_link_is_part_of_the_body(sender, member):
    original = await receive_cloud_link(member, CLOUD_LINK.model_copy(update={"content_id": "link@1"}))

    draft = await sender.send_draft(forwardEmailId=original.id)

    assert draft["status"] == "sent"


async def test_forward_fails_when_the_original_was_deleted_in_outlook(sender, mailbox, email_with_files):
    mailbox.purge_message(email_with_files.id)

    draft = await sender.send_draft(forwardEmailId=email_with_files.id)

    assert draft["failure"] == "original_missing"


async def test_reply_carries_none_of_the_original_files(sender, mailbox, email_with_files):
    await sender.send_draft(replyToEmailId=email_with_files.id)

    assert list_files(mailbox.deliveries[0]) == {}


@on_both_transports
async def test_reply_keeps_the_inline_image_that_it_quotes(sender, mailbox, receive_email):
    chart = Attachment(name="chart.png", content=b"chart", content_type="image/png", content_id="chart@1")
    original = await receive_email(html='<p>See</p><img src="cid:chart@1">', attachments=[chart])

    await sender.send_draft(replyToEmailId=original.id)

    assert "<chart@1>" in [part["Content-ID"] for part in mailbox.deliveries[0].walk()]


@pytest.mark.parametrize("mail_transport", ["smtp"])
async def test_content_id_of_a_quoted_image_adds_no_header(sender, mailbox, receive_email):
    content_id = "=?utf-8?q?a=0D=0AX-Added:_yes?="
    original = await receive_email(html=f'<img src="cid:{content_id}">')
    original.attachments = [
        Attachment(name="chart.png", content=b"chart", content_type="image/png", content_id=content_id)
    ]

    await sender.send_draft(forwardEmailId=original.id)

    assert [part["X-Added"] for part in mailbox.deliveries[0].walk() if "X-Added" in part] == []
