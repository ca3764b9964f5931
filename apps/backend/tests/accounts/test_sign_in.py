import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from app.models.authorization_flows import AuthorizationFlow
from app.models.sessions import UserSession
from app.models.users import User
from app.services import sign_in
from app.services.authorization_flows import prune_authorization_flows
from dev.flows import build_bearer_headers, run_authorization
from tests.accounts.helpers import (
    INVITEE,
    advance_clock,
    attempt_sign_in,
    build_start_body,
    count_rows,
    create_invite,
    get_error,
    get_invite,
    list_member_emails,
)


async def test_uninvited_account_is_refused(anonymous_client):
    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert get_error(response) == (403, "invitation_required")


async def test_uninvited_sign_in_leaves_no_rows(context, anonymous_client):
    await attempt_sign_in(anonymous_client, INVITEE)

    assert [await count_rows(context, model) for model in (User, UserSession)] == [0, 0]


async def test_invitee_joins_with_the_invited_role(client, anonymous_client):
    await create_invite(client, role="admin")

    token = (await attempt_sign_in(anonymous_client, INVITEE)).json()["token"]

    profile = (await anonymous_client.get("/me", headers=build_bearer_headers(token))).json()
    assert (profile["email"], profile["role"]) == (INVITEE, "admin")


async def test_sign_in_marks_the_invite_accepted(client, anonymous_client):
    invite = await create_invite(client)

    await attempt_sign_in(anonymous_client, INVITEE)

    assert (await get_invite(client, invite["id"]))["status"] == "accepted"


async def test_only_the_sign_in_that_accepts_the_invite_is_the_first(client, anonymous_client):
    await create_invite(client)

    responses = [await attempt_sign_in(anonymous_client, INVITEE) for _ in range(2)]

    assert [response.json()["isFirstSignIn"] for response in responses] == [True, False]


async def test_concurrent_first_sign_ins_share_one_user(client, anonymous_client):
    await create_invite(client)

    responses = await asyncio.gather(*(attempt_sign_in(anonymous_client, INVITEE) for _ in range(4)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_email_claim_matches_the_invite_in_any_case(client, anonymous_client, fakes):
    await create_invite(client)
    fakes.directory.get_account(INVITEE).email_claim = "Lena@Contoso.Example"

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert response.status_code == 200


async def test_tenant_member_without_an_email_claim_joins_by_sign_in_name(client, anonymous_client, fakes):
    await create_invite(client)
    fakes.directory.get_account(INVITEE).email_claim = None

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert response.status_code == 200


async def test_verified_email_from_another_tenant_accepts_the_invite(client, anonymous_client):
    await create_invite(client, "sam@partner.example")

    await attempt_sign_in(anonymous_client, "sam@partner.example")

    assert "sam@partner.example" in await list_member_emails(client)


async def test_invite_from_the_accounts_own_tenant_wins_over_a_newer_one(
    client, create_member, anonymous_client
):
    other_admin = await create_member("admin@fabrikam.example", role="admin", is_connected=False)
    await create_invite(client)
    await create_invite(other_admin.client)

    await attempt_sign_in(anonymous_client, INVITEE)

    assert INVITEE in await list_member_emails(client)


async def test_invite_is_refused_after_seven_days(client, anonymous_client, time_machine):
    await create_invite(client)
    advance_clock(time_machine, timedelta(days=7, seconds=1))

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert get_error(response) == (403, "invitation_required")


async def test_revoked_invite_is_refused(client, anonymous_client):
    invite = await create_invite(client)
    await client.delete(f"/invites/{invite['id']}")

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert get_error(response) == (403, "invitation_required")


async def test_member_keeps_the_account_after_an_email_change(member, anonymous_client, fakes):
    fakes.directory.get_account(member.email).email_claim = "alex.marin@contoso.example"

    user = (await attempt_sign_in(anonymous_client, member.email)).json()["user"]

    assert (user["id"], user["email"]) == (str(member.user_id), "alex.marin@contoso.example")


async def test_cancelled_sign_in_is_reported(anonymous_client):
    response = await attempt_sign_in(anonymous_client, INVITEE, decision="cancel")

    assert get_error(response) == (400, "consent_denied")


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ("token_endpoint_unavailable", "microsoft_unavailable"),
        ("client_secret_expired", "microsoft_misconfigured"),
    ],
)
async def test_token_endpoint_failure_is_a_503(member, anonymous_client, fakes, fault, expected_code):
    fakes.faults.arm(fault)

    response = await attempt_sign_in(anonymous_client, member.email)

    assert get_error(response) == (503, expected_code)


async def test_login_hint_replaces_the_account_picker_prompt(anonymous_client):
    response = await anonymous_client.post("/auth/start", json=build_start_body(loginHint=INVITEE))

    parameters = httpx.URL(response.json()["authorizationUrl"]).params
    assert (parameters["login_hint"], parameters.get("prompt")) == (INVITEE, None)


async def test_sign_in_past_the_rate_limit_is_refused(anonymous_client, monkeypatch):
    monkeypatch.setattr(
        sign_in, "SIGN_IN_RATE_LIMIT", replace(sign_in.SIGN_IN_RATE_LIMIT, max_request_count=0)
    )

    response = await anonymous_client.post("/auth/start", json=build_start_body())

    assert get_error(response) == (429, "rate_limited")


async def test_abandoned_flow_is_pruned(context, anonymous_client, time_machine):
    await run_authorization(anonymous_client, "/auth/start", INVITEE)
    advance_clock(time_machine, timedelta(minutes=16))

    await prune_authorization_flows(context)

    assert await count_rows(context, AuthorizationFlow) == 0


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    assert get_error(await client.get("/me")) == (401, "invalid_token")


async def test_sign_out_keeps_the_token_of_another_device(member, anonymous_client):
    other_token = (await attempt_sign_in(anonymous_client, member.email)).json()["token"]

    await member.client.post("/auth/sign-out")

    response = await anonymous_client.get("/me", headers=build_bearer_headers(other_token))
    assert response.status_code == 200
