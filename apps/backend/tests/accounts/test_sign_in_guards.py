from datetime import timedelta
from secrets import token_urlsafe
from urllib.parse import parse_qsl

import pytest

from dev.flows import run_authorization, submit_authorization
from tests.accounts.helpers import (
    INVITEE,
    advance_clock,
    attempt_sign_in,
    build_start_body,
    create_invite,
    get_error,
)


async def get_callback_request(anonymous_client, email):
    start = (await anonymous_client.post("/auth/start", json=build_start_body())).json()
    return await submit_authorization(anonymous_client, start["authorizationUrl"], email)


@pytest.mark.parametrize(
    "fault", ["wrong_issuer", "wrong_audience", "wrong_nonce", "wrong_signature", "expired_id_token"]
)
async def test_invalid_id_token_is_refused(member, anonymous_client, fakes, fault):
    fakes.faults.arm(fault)

    response = await attempt_sign_in(anonymous_client, member.email)

    assert get_error(response) == (400, "invalid_id_token")


async def test_key_published_for_another_tenant_is_refused(member, anonymous_client, fakes, monkeypatch):
    fakes.signing_keys.rotate()
    keys = fakes.signing_keys.list_public_keys(f"{fakes.url}/00000000-0000-0000-0000-000000000000/v2.0")
    monkeypatch.setattr(fakes.signing_keys, "list_public_keys", lambda _issuer: keys)

    response = await attempt_sign_in(anonymous_client, member.email)

    assert get_error(response) == (400, "invalid_id_token")


async def test_rotated_signing_key_is_fetched(member, anonymous_client, fakes):
    fakes.signing_keys.rotate()

    response = await attempt_sign_in(anonymous_client, member.email)

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status_code"), [(4, 400), (6, 200)])
async def test_unknown_key_is_refetched_at_most_every_five_minutes(
    member, anonymous_client, fakes, time_machine, elapsed_minutes, expected_status_code
):
    fakes.signing_keys.rotate()
    await attempt_sign_in(anonymous_client, member.email)
    fakes.signing_keys.rotate()
    advance_clock(time_machine, timedelta(minutes=elapsed_minutes))

    response = await attempt_sign_in(anonymous_client, member.email)

    assert response.status_code == expected_status_code


async def test_unverified_email_from_another_tenant_cannot_accept_an_invite(client, anonymous_client, fakes):
    await create_invite(client)
    account = fakes.directory.get_account("sam@fabrikam.example")
    account.email_claim = INVITEE
    account.is_email_verified = False

    response = await attempt_sign_in(anonymous_client, account.email)

    assert get_error(response) == (403, "invitation_required")


async def test_guest_with_an_unverified_email_cannot_accept_an_invite(client, anonymous_client, fakes):
    await create_invite(client)
    account = fakes.directory.get_account(INVITEE)
    account.is_guest = True
    account.is_email_verified = False

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert get_error(response) == (403, "invitation_required")


async def test_account_that_inherits_a_members_email_is_not_that_member(member, anonymous_client, fakes):
    fakes.directory.get_account("successor@contoso.example").email_claim = member.email

    response = await attempt_sign_in(anonymous_client, "successor@contoso.example")

    assert get_error(response) == (403, "invitation_required")


async def test_unverified_email_does_not_replace_a_members_email(client, anonymous_client, fakes):
    await create_invite(client, "sam@partner.example")
    await attempt_sign_in(anonymous_client, "sam@partner.example")
    account = fakes.directory.get_account("sam@partner.example")
    account.email_claim = "ceo@contoso.example"
    account.is_email_verified = False

    response = await attempt_sign_in(anonymous_client, account.email)

    assert response.json()["user"]["email"] == "sam@partner.example"


@pytest.mark.parametrize(
    "redirect_url",
    ["https://other.example/auth", "clearday://auth.other.example", "clearday://auth/../x", ""],
)
async def test_redirect_outside_the_allow_list_is_refused(anonymous_client, redirect_url):
    response = await anonymous_client.post("/auth/start", json=build_start_body(redirectUrl=redirect_url))

    assert get_error(response) == (422, "redirect_not_allowed")


async def test_replayed_state_gets_no_code(member, anonymous_client):
    callback_request = await get_callback_request(anonymous_client, member.email)
    await anonymous_client.send(callback_request)

    response = await anonymous_client.send(callback_request)

    assert (response.status_code, response.headers.get("Location")) == (400, None)


@pytest.mark.parametrize("state", ["unknown", "nul\x00", ""])
async def test_unknown_state_gets_no_code(member, anonymous_client, state):
    callback_request = await get_callback_request(anonymous_client, member.email)
    form = dict(parse_qsl(callback_request.read().decode())) | {"state": state}

    response = await anonymous_client.post(callback_request.url, data=form)

    assert (response.status_code, response.headers.get("Location")) == (400, None)


async def test_state_expires_after_fifteen_minutes(member, anonymous_client, time_machine):
    callback_request = await get_callback_request(anonymous_client, member.email)
    advance_clock(time_machine, timedelta(minutes=16))

    response = await anonymous_client.send(callback_request)

    assert response.status_code == 400


async def test_code_is_single_use(member, anonymous_client):
    completion = await run_authorization(anonymous_client, "/auth/start", member.email)
    await anonymous_client.post("/auth/callback", json=completion)

    response = await anonymous_client.post("/auth/callback", json=completion)

    assert get_error(response) == (400, "authorization_expired")


async def test_code_expires_after_two_minutes(member, anonymous_client, time_machine):
    completion = await run_authorization(anonymous_client, "/auth/start", member.email)
    advance_clock(time_machine, timedelta(minutes=3))

    response = await anonymous_client.post("/auth/callback", json=completion)

    assert get_error(response) == (400, "authorization_expired")


async def test_code_needs_the_matching_verifier(member, anonymous_client):
    completion = await run_authorization(anonymous_client, "/auth/start", member.email)

    response = await anonymous_client.post(
        "/auth/callback", json=completion | {"codeVerifier": token_urlsafe(48)}
    )

    assert get_error(response) == (400, "authorization_expired")


async def test_mail_consent_code_cannot_sign_in(member, anonymous_client):
    completion = await run_authorization(member.client, "/mail/connect", member.email)

    response = await anonymous_client.post("/auth/callback", json=completion)

    assert get_error(response) == (400, "authorization_expired")
