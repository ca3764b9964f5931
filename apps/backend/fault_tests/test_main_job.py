"""An administrator follows docs/deployment.md, and the first user answers a message."""

import pytest

from dev.fakes.directory import derive_tenant_id
from fault_tests.support.members import PRIVATE_WORD
from fault_tests.support.polling import wait_until

ADMIN_EMAIL = "admin@fabrikam.example"
TENANT_ID = derive_tenant_id(ADMIN_EMAIL)


@pytest.fixture
def worker_queues():
    return ["default", "backfill"]


async def test_dev_package_is_not_importable(deployment):
    result = await deployment.run_python("-c", "import dev")

    assert "No module named 'dev'" in result.stderr


async def test_check_config_passes(deployment):
    result = await deployment.run_python("-m", "app.cli", "check-config", "--tenant-id", TENANT_ID)

    assert result.returncode == 0, result.stdout


async def test_first_admin_answers_triaged_mail_with_an_ai_draft(deployment, providers, sign_in_member):
    options = ["--name", "Fabrikam", "--tenant-id", TENANT_ID, "--email", ADMIN_EMAIL]
    (await deployment.run_python("-m", "app.cli", "create-organization", *options)).check_returncode()
    await wait_until(lambda: any(ADMIN_EMAIL in mail.recipients for mail in providers.fakes.relay_deliveries))
    admin = await sign_in_member(ADMIN_EMAIL)
    question = admin.mailbox.deliver_message(
        subject=PRIVATE_WORD, text=f"Can you approve the {PRIVATE_WORD} budget?"
    )

    await admin.connect_mailbox()
    [email] = await admin.wait_for_rows("emails", lambda email: "approve" in email["triageReason"])
    response = await admin.client.post("/drafts/ai", json={"replyToEmailId": email["id"]})
    body_html = response.raise_for_status().json()["bodyHtml"]
    await admin.send_mail(replyToEmailId=email["id"], bodyHtml=body_html, aiAssisted=True)
    await admin.wait_for_draft_status("sent")

    assert [reply["In-Reply-To"] for reply in admin.mailbox.deliveries] == [question.internet_message_id]
