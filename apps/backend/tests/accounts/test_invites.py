import asyncio
import json
from base64 import urlsafe_b64encode
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from app.services import invites
from tests.accounts.helpers import (
    INVITEE,
    advance_clock,
    attempt_sign_in,
    create_invite,
    get_error,
    get_invite,
)


@pytest.mark.parametrize(
    "email",
    [
        "  Lena@Contoso.Example ",
        "Lena Berg <lena@contoso.example>",
        '"Berg, Lena" <LENA@contoso.example>;',
        "mailto:lena@contoso.example",
        "MAILTO:lena@contoso.example",
        "Berg, Lena J. <lena@contoso.example>",
        "\u202alena@contoso.example\u202c",
        "lena@contoso.example.",
    ],
)
async def test_email_is_normalized(client, email):
    invite = await create_invite(client, email)

    assert invite["email"] == INVITEE


@pytest.mark.parametrize(
    "email",
    [
        "",
        "lena",
        "lena@contoso",
        f"{INVITEE}, sam@contoso.example",
        f"{INVITEE}; Sam <sam@contoso.example>",
        f"{INVITEE}\nBcc: sam@contoso.example",
    ],
)
async def test_invalid_email_is_refused(client, email):
    response = await client.post("/invites", json={"email": email, "role": "member"})

    assert get_error(response) == (422, "validation_failed")


async def test_existing_member_cannot_be_invited(member):
    response = await member.client.post("/invites", json={"email": member.email.upper()})

    assert get_error(response) == (409, "already_member")


async def test_pending_invite_cannot_be_repeated(client):
    await create_invite(client)

    response = await client.post("/invites", json={"email": INVITEE})

    assert get_error(response) == (409, "already_invited")


async def test_concurrent_requests_create_one_invite(client):
    responses = await asyncio.gather(*(client.post("/invites", json={"email": INVITEE}) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(167, "pending"), (169, "expired")])
async def test_invite_expires_after_seven_days(client, time_machine, elapsed_hours, expected_status):
    invite = await create_invite(client)

    advance_clock(time_machine, timedelta(hours=elapsed_hours))

    assert (await get_invite(client, invite["id"]))["status"] == expected_status


async def test_expired_invite_can_be_repeated_with_another_role(client, time_machine):
    await create_invite(client, role="member")
    advance_clock(time_machine, timedelta(days=8))

    invite = await create_invite(client, role="admin")

    assert (invite["status"], invite["role"]) == ("pending", "admin")


async def test_resend_renews_an_expired_invite(client, time_machine):
    invite = await create_invite(client)
    advance_clock(time_machine, timedelta(days=8))

    response = await client.post(f"/invites/{invite['id']}/resend")

    assert response.json()["status"] == "pending"


async def test_revoked_invite_cannot_be_resent(client):
    invite = await create_invite(client)
    await client.delete(f"/invites/{invite['id']}")

    response = await client.post(f"/invites/{invite['id']}/resend")

    assert get_error(response) == (409, "invite_closed")


async def test_accepted_invite_cannot_be_revoked(client, anonymous_client):
    invite = await create_invite(client)
    await attempt_sign_in(anonymous_client, INVITEE)

    response = await client.delete(f"/invites/{invite['id']}")

    assert get_error(response) == (409, "invite_closed")


async def test_pages_list_every_invite_newest_first(member, monkeypatch):
    monkeypatch.setattr(invites, "INVITE_PAGE_SIZE", 2)
    for email in ("a@contoso.example", "b@contoso.example"):
        await create_invite(member.client, email)

    first_page = (await member.client.get("/invites")).json()
    second_page = (await member.client.get("/invites", params={"cursor": first_page["nextCursor"]})).json()

    emails = [invite["email"] for invite in first_page["items"] + second_page["items"]]
    assert emails == ["b@contoso.example", "a@contoso.example", member.email]


async def test_invites_past_the_organizations_rate_limit_are_refused(client, monkeypatch):
    limit = replace(invites.ORGANIZATION_RATE_LIMIT, max_request_count=0)
    monkeypatch.setattr(invites, "ORGANIZATION_RATE_LIMIT", limit)

    response = await client.post("/invites", json={"email": INVITEE})

    assert get_error(response) == (429, "rate_limited")


async def test_eleventh_email_to_one_address_in_an_hour_is_refused(client, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    invite = await create_invite(client)

    responses = [await client.post(f"/invites/{invite['id']}/resend") for _ in range(10)]

    assert [response.status_code for response in responses] == [200] * 9 + [429]


async def test_cursor_without_a_time_zone_is_refused(client):
    position = json.dumps({"created_at": "2027-01-01T00:00:00", "id": str(uuid4())})

    response = await client.get("/invites", params={"cursor": urlsafe_b64encode(position.encode()).decode()})

    assert get_error(response) == (422, "invalid_cursor")
