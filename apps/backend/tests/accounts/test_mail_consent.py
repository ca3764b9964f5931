import httpx
import pytest

from app.models.emails import EmailItem
from app.services.mail.sync import sync_mailbox
from app.services.token_encryption import create_token_cipher
from dev.flows import run_authorization, submit_authorization
from tests.accounts.helpers import (
    attempt_mail_consent,
    build_start_body,
    count_rows,
    get_error,
    get_mail_connection,
)


@pytest.fixture
async def unconnected_member(create_member):
    return await create_member(is_connected=False)


async def get_admin_consent_url(member):
    return (await member.client.post("/mail/connect", json=build_start_body())).json()["adminConsentUrl"]


@pytest.mark.parametrize("mail_transport", ["graph", "smtp"])
async def test_consent_connects_the_mailbox(unconnected_member):
    response = await attempt_mail_consent(unconnected_member.client, unconnected_member.email)

    assert response.json()["status"] == "connected"


async def test_consent_starts_the_first_sync(unconnected_member, jobs):
    await attempt_mail_consent(unconnected_member.client, unconnected_member.email)

    assert [request.function for request in jobs.requests] == [sync_mailbox]


async def test_refresh_token_is_stored_encrypted(context, member):
    stored_token = (await get_mail_connection(context, member)).encrypted_refresh_token

    assert create_token_cipher(context.settings).decrypt(stored_token) not in stored_token


async def test_declined_consent_is_reported(unconnected_member):
    response = await attempt_mail_consent(unconnected_member.client, unconnected_member.email, "cancel")

    assert get_error(response) == (400, "consent_denied")


async def test_consent_that_needs_an_administrator_is_reported(unconnected_member, fakes):
    fakes.directory.get_account(unconnected_member.email).requires_admin_consent = True

    response = await attempt_mail_consent(unconnected_member.client, unconnected_member.email)

    assert get_error(response) == (400, "admin_consent_required")


async def test_admin_consent_link_unblocks_the_member(unconnected_member, anonymous_client, fakes):
    fakes.directory.get_account(unconnected_member.email).requires_admin_consent = True
    admin_consent_url = await get_admin_consent_url(unconnected_member)
    await submit_authorization(anonymous_client, admin_consent_url, "it@contoso.example")

    response = await attempt_mail_consent(unconnected_member.client, unconnected_member.email)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("decision", "expected_title"),
    [("accept", "Clearday is approved"), ("cancel", "Clearday wasn’t approved")],
)
async def test_administrator_sees_the_outcome(member, anonymous_client, decision, expected_title):
    admin_consent_url = await get_admin_consent_url(member)
    result_request = await submit_authorization(
        anonymous_client, admin_consent_url, "it@contoso.example", decision
    )

    response = await anonymous_client.send(result_request)

    assert expected_title in response.text


@pytest.mark.parametrize(("mail_transport", "is_scope_expected"), [("graph", False), ("smtp", True)])
async def test_smtp_scope_is_requested_only_for_the_smtp_transport(member, is_scope_expected):
    scope = httpx.URL(await get_admin_consent_url(member)).params["scope"]

    assert ("SMTP.Send" in scope) is is_scope_expected


async def test_consent_by_a_different_account_is_refused(unconnected_member):
    response = await attempt_mail_consent(unconnected_member.client, "colleague@contoso.example")

    assert get_error(response) == (400, "consent_account_mismatch")


async def test_consent_with_a_wrong_nonce_is_refused(unconnected_member, fakes):
    fakes.faults.arm("wrong_nonce")

    response = await attempt_mail_consent(unconnected_member.client, unconnected_member.email)

    assert get_error(response) == (400, "invalid_id_token")


async def test_consent_code_needs_the_initiating_users_token(unconnected_member, client):
    completion = await run_authorization(unconnected_member.client, "/mail/connect", unconnected_member.email)

    response = await client.post("/mail/connect/callback", json=completion)

    assert get_error(response) == (400, "authorization_expired")


async def test_disconnect_deletes_the_tokens(context, member):
    await member.client.delete("/mail/connect")

    connection = await get_mail_connection(context, member)
    assert (connection.encrypted_refresh_token, connection.encrypted_access_tokens) == (None, None)


async def test_disconnect_deletes_the_synced_mail(context, member):
    member.mailbox.deliver_message()
    await member.sync_mail()

    await member.client.delete("/mail/connect")

    assert await count_rows(context, EmailItem) == 0


async def test_reconnect_after_a_disconnect_syncs_the_mail_again(context, member):
    member.mailbox.deliver_message()
    await member.sync_mail()
    await member.client.delete("/mail/connect")

    await member.connect_mailbox()
    await member.jobs.run_pending()

    assert await count_rows(context, EmailItem) == 1


async def test_disconnect_without_a_connection_succeeds(unconnected_member):
    response = await unconnected_member.client.delete("/mail/connect")

    assert response.status_code == 204
