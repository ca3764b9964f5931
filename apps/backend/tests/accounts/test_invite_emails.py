import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, patch
from uuid import UUID

import pytest

from app.services import invite_emails
from app.services.invite_emails import enqueue_undelivered_invites, send_invite_email
from app.services.organizations import create_organization
from dev.fakes.directory import derive_tenant_id
from tests.accounts.helpers import INVITEE, advance_clock, create_invite, get_invite


def list_invite_emails(fakes):
    return [
        delivery.parse_message() for delivery in fakes.relay_deliveries if delivery.recipients == [INVITEE]
    ]


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


async def invite_admin(context, organization_name):
    tenant_id = UUID(derive_tenant_id(INVITEE))
    await create_organization(context, name=organization_name, tenant_id=tenant_id, admin_email=INVITEE)
    await context.jobs.run_pending()


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_email_names_the_inviter(client, jobs, fakes, subtype):
    await create_invite(client)

    await jobs.run_pending()

    [message] = list_invite_emails(fakes)
    assert "Alex Marin invited you" in get_body(message, subtype)


async def test_organization_name_stays_text_in_html(context, fakes):
    await invite_admin(context, "<b>Søren & Co</b>")

    [message] = list_invite_emails(fakes)
    assert "&lt;b&gt;Søren &amp; Co&lt;/b&gt;" in get_body(message, "html")


async def test_organization_name_stays_text_in_the_subject(context, fakes):
    await invite_admin(context, "Søren\r\nBcc: sam@contoso.example")

    [message] = list_invite_emails(fakes)
    assert message["Subject"] == "Join Søren Bcc: sam@contoso.example on Clearday"


@pytest.mark.parametrize("smtp_security", ["none", "starttls"])
async def test_delivery_is_reported(context, client, jobs, smtp_security):
    context.settings.smtp_security = smtp_security
    invite = await create_invite(client)

    await jobs.run_pending()

    assert (await get_invite(client, invite["id"]))["deliveryStatus"] == "sent"


async def test_internationalized_address_is_delivered(client, jobs, fakes):
    await create_invite(client, "søren@bücher.example")

    await jobs.run_pending()

    assert fakes.relay_deliveries[-1].recipients == ["søren@bücher.example"]


async def test_rejected_delivery_is_reported(client, jobs, fakes):
    fakes.faults.arm("relay_rejected", INVITEE)
    invite = await create_invite(client)

    await jobs.run_pending()

    assert (await get_invite(client, invite["id"]))["deliveryStatus"] == "failed"


async def test_resend_delivers_after_a_failure(client, jobs, fakes):
    fakes.faults.arm("relay_rejected", INVITEE)
    invite = await create_invite(client)
    await jobs.run_pending()

    await client.post(f"/invites/{invite['id']}/resend")
    await jobs.run_pending()

    assert len(list_invite_emails(fakes)) == 1


async def test_duplicate_jobs_deliver_once(context, client, fakes):
    invite_id = UUID((await create_invite(client))["id"])

    await asyncio.gather(*(send_invite_email(context, invite_id) for _ in range(3)))

    assert len(list_invite_emails(fakes)) == 1


async def test_revoked_invite_is_not_delivered(client, jobs, fakes):
    invite = await create_invite(client)
    await client.delete(f"/invites/{invite['id']}")

    await jobs.run_pending()

    assert list_invite_emails(fakes) == []


async def test_lost_job_is_enqueued_again(context, client, jobs, fakes):
    await create_invite(client)
    jobs.requests.clear()

    await enqueue_undelivered_invites(context)
    await jobs.run_pending()

    assert len(list_invite_emails(fakes)) == 1


async def test_crashed_delivery_is_retried_after_its_lease(context, client, jobs, fakes, time_machine):
    await create_invite(client)
    with (
        patch.object(invite_emails, "send_through_relay", AsyncMock(side_effect=MemoryError)),
        pytest.raises(MemoryError),
    ):
        await jobs.run_pending()
    advance_clock(time_machine, timedelta(minutes=6))

    await enqueue_undelivered_invites(context)
    await jobs.run_pending()

    assert len(list_invite_emails(fakes)) == 1
