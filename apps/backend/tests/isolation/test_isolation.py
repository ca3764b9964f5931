"""Calls every route with the ids of one user's records, as each kind of caller who must not reach them."""

import pytest
from sqlmodel import SQLModel, select

from app.models.invites import Invite
from app.models.users import User
from tests.isolation.examples import OPERATION_IDS_WITHOUT_SUCCESS
from tests.isolation.operations import build_calls
from tests.isolation.records import PRIVATE_MARKER, TEAM_MARKER, create_records

OTHER_USERS = {
    "member": ("ben@contoso.example", "member"),
    "admin": ("ben@contoso.example", "admin"),
    "foreign admin": ("amy@fabrikam.example", "admin"),
}


@pytest.fixture
async def teammate(create_member):
    return await create_member(f"{TEAM_MARKER}@contoso.example")


@pytest.fixture
async def calls(member, teammate, fake_model):
    return build_calls(await create_records(member, teammate, fake_model))


@pytest.fixture
async def other_user(request, create_member, calls, fake_model):
    other_user = await create_member(*OTHER_USERS[request.param])
    fake_model.reset()
    return other_user


async def find_operations(calls, client, is_match):
    """Send every call, and return the status of each operation whose response `is_match` accepts."""
    responses = [(call, await call.send(client)) for call in calls]
    return {call.operation_id: response.status_code for call, response in responses if is_match(response)}


async def read_owned_rows(context, owner, teammate):
    user_ids = [owner.user_id, teammate.user_id]
    conditions = {
        table: table.c.user_id.in_(user_ids)
        for table in SQLModel.metadata.tables.values()
        if "user_id" in table.c
    }
    conditions[User.__table__] = User.id.in_(user_ids)
    conditions[Invite.__table__] = Invite.invited_by == owner.user_id
    async with context.database.open_session() as session:
        return {
            table.name: sorted(map(repr, await session.exec(select(*table.c).where(condition))))
            for table, condition in conditions.items()
        }


async def test_every_request_succeeds_for_the_owner(calls, client):
    failures = await find_operations(calls, client, lambda response: not response.is_success)

    assert failures.keys() == OPERATION_IDS_WITHOUT_SUCCESS, f"Correct these in examples.py: {failures}"


async def test_every_route_refuses_a_request_without_a_token(calls, anonymous_client):
    assert await find_operations(calls, anonymous_client, lambda response: response.status_code != 401) == {}


@pytest.mark.parametrize("other_user", ["admin"], indirect=True)
async def test_every_route_refuses_a_removed_user(calls, client, other_user):
    await client.delete(f"/team/{other_user.user_id}")

    assert await find_operations(calls, other_user.client, lambda response: response.status_code != 403) == {}


@pytest.mark.parametrize("other_user", OTHER_USERS, indirect=True)
async def test_no_route_fails_or_signs_another_user_out(calls, other_user):
    def is_unexpected(response):
        return response.is_server_error or response.status_code in (401, 403)

    assert await find_operations(calls, other_user.client, is_unexpected) == {}


@pytest.mark.parametrize("other_user", OTHER_USERS, indirect=True)
async def test_no_response_contains_the_owners_content(calls, other_user):
    assert (
        await find_operations(calls, other_user.client, lambda response: PRIVATE_MARKER in response.text)
        == {}
    )


@pytest.mark.parametrize("other_user", ["member", "foreign admin"], indirect=True)
async def test_only_the_organizations_admins_see_its_people(calls, other_user):
    assert (
        await find_operations(calls, other_user.client, lambda response: TEAM_MARKER in response.text) == {}
    )


@pytest.mark.parametrize("other_user", ["member"], indirect=True)
async def test_no_model_request_contains_the_owners_content(calls, other_user, fake_model):
    for call in calls:
        await call.send(other_user.client)

    assert [body for body in fake_model.request_bodies if PRIVATE_MARKER in str(body)] == []


@pytest.mark.parametrize("other_user", ["member"], indirect=True)
async def test_no_sent_mail_contains_the_owners_content(calls, other_user, jobs):
    for call in calls:
        await call.send(other_user.client)
        await jobs.run_pending()

    assert [mail["Subject"] for mail in other_user.mailbox.deliveries if PRIVATE_MARKER in str(mail)] == []


@pytest.mark.parametrize("other_user", ["member", "foreign admin"], indirect=True)
async def test_no_route_changes_the_owners_rows(context, calls, member, teammate, other_user, jobs):
    await jobs.run_pending()
    expected_rows = await read_owned_rows(context, member, teammate)

    for call in calls:
        await call.send(other_user.client)
        await jobs.run_pending()

    assert await read_owned_rows(context, member, teammate) == expected_rows
