import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from app.models.sessions import UserSession
from app.models.users import User
from dev.flows import run_authorization
from tests.accounts.helpers import (
    INVITEE,
    advance_clock,
    attempt_sign_in,
    create_invite,
    get_error,
    get_invite,
    get_mail_connection,
    list_member_emails,
    open_socket,
    run_queued_on_counter_lock,
    run_queued_on_organization_lock,
)
from tests.chat.helpers import Chat, start_paused_reply


@pytest.fixture
async def colleague(create_member):
    return await create_member("maya@contoso.example", role="admin")


@pytest.fixture
def remove_colleague(client, colleague):
    async def remove_colleague():
        (await client.delete(f"/team/{colleague.user_id}")).raise_for_status()

    return remove_colleague


async def test_removed_member_is_refused_at_the_next_request(colleague, remove_colleague):
    await remove_colleague()

    assert get_error(await colleague.client.get("/me")) == (403, "user_removed")


async def test_removed_member_leaves_the_team_list(member, remove_colleague):
    await remove_colleague()

    assert await list_member_emails(member.client) == [member.email]


async def test_removed_member_cannot_sign_in(colleague, remove_colleague, anonymous_client):
    await remove_colleague()

    assert get_error(await attempt_sign_in(anonymous_client, colleague.email)) == (403, "invitation_required")


async def test_removal_closes_the_socket(colleague, remove_colleague, api_url):
    async with open_socket(api_url, colleague.token) as socket:
        await remove_colleague()

        await asyncio.wait_for(socket.wait_closed(), timeout=20)

    assert socket.close_code == 4403


async def test_removal_deletes_the_mail_tokens(context, colleague, remove_colleague):
    await remove_colleague()

    connection = await get_mail_connection(context, colleague)
    assert (connection.encrypted_refresh_token, connection.encrypted_access_tokens) == (None, None)


async def test_sync_queued_before_removal_reads_no_mail(colleague, remove_colleague, jobs):
    await colleague.connect_mailbox()
    await remove_colleague()

    await jobs.run_pending()

    assert colleague.mailbox.requests == []


async def test_extraction_queued_before_removal_calls_no_model(
    colleague, remove_colleague, jobs, fake_model, time_machine
):
    message = {"id": str(uuid4()), "content": "I manage the Lisbon rollout"}
    await colleague.client.post(f"/chats/{uuid4()}/messages", json=message)
    await remove_colleague()
    advance_clock(time_machine, timedelta(minutes=6))

    await jobs.run_delayed()

    assert fake_model.find_requests("memory_extraction") == []


async def test_removal_revokes_the_invites_that_the_member_issued(client, colleague, remove_colleague):
    invite = await create_invite(colleague.client)

    await remove_colleague()

    assert (await get_invite(client, invite["id"]))["status"] == "revoked"


async def test_removal_keeps_the_invites_of_other_admins(client, remove_colleague):
    invite = await create_invite(client)

    await remove_colleague()

    assert (await get_invite(client, invite["id"]))["status"] == "pending"


async def test_invited_again_member_returns_with_the_new_role(
    client, colleague, remove_colleague, anonymous_client
):
    await remove_colleague()
    await create_invite(client, colleague.email, role="member")

    user = (await attempt_sign_in(anonymous_client, colleague.email)).json()["user"]

    assert (user["id"], user["role"]) == (str(colleague.user_id), "member")


async def test_old_token_stays_revoked_after_rejoining(client, colleague, remove_colleague, anonymous_client):
    await remove_colleague()
    await create_invite(client, colleague.email)

    await attempt_sign_in(anonymous_client, colleague.email)

    assert get_error(await colleague.client.get("/me")) == (401, "invalid_token")


async def test_removed_member_joins_another_organization_as_a_new_user(
    colleague, remove_colleague, create_member, anonymous_client
):
    other_admin = await create_member("admin@fabrikam.example", role="admin", is_connected=False)
    await remove_colleague()
    await create_invite(other_admin.client, colleague.email)

    user = (await attempt_sign_in(anonymous_client, colleague.email)).json()["user"]

    assert user["id"] != str(colleague.user_id)


async def test_invite_that_races_with_the_inviters_removal_is_refused(context, colleague, remove_colleague):
    invite_request = colleague.client.post("/invites", json={"email": INVITEE})

    _, response = await run_queued_on_organization_lock(context, remove_colleague(), invite_request)

    assert get_error(response) == (403, "user_removed")


async def test_acceptance_that_races_with_the_inviters_removal_is_refused(
    context, colleague, remove_colleague, anonymous_client
):
    await create_invite(colleague.client)

    _, response = await run_queued_on_organization_lock(
        context, remove_colleague(), attempt_sign_in(anonymous_client, INVITEE)
    )

    assert get_error(response) == (403, "invitation_required")


async def test_sign_in_that_races_with_removal_leaves_no_session(
    context, colleague, remove_colleague, anonymous_client
):
    await run_queued_on_counter_lock(
        context, colleague.user_id, remove_colleague(), attempt_sign_in(anonymous_client, colleague.email)
    )

    async with context.database.open_session() as session:
        assert (
            await session.scalar(select(UserSession).where(UserSession.user_id == colleague.user_id)) is None
        )


async def test_consent_that_races_with_removal_stores_no_token(context, colleague, remove_colleague):
    completion = await run_authorization(colleague.client, "/mail/connect", colleague.email)
    consent_request = colleague.client.post("/mail/connect/callback", json=completion)

    await run_queued_on_counter_lock(context, colleague.user_id, remove_colleague(), consent_request)

    assert (await get_mail_connection(context, colleague)).encrypted_refresh_token is None


async def test_removal_ends_a_reply_that_is_being_generated(colleague, remove_colleague, fake_model):
    paused = await start_paused_reply(Chat(colleague.client), fake_model)

    await remove_colleague()
    fake_model.resume_responses()

    assert "second half" not in (await paused.request).text


async def test_removal_revokes_an_invite_to_the_members_changed_address(
    context, client, colleague, remove_colleague
):
    invite = await create_invite(client)
    async with context.database.begin_transaction() as transaction:
        (await transaction.session.get_one(User, colleague.user_id)).email = invite["email"]

    await remove_colleague()

    assert (await get_invite(client, invite["id"]))["status"] == "revoked"
