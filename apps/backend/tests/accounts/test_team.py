import pytest
from sqlmodel import select

from app.models.users import User, UserRole, UserStatus
from app.services import team
from tests.accounts.helpers import get_error, run_queued_on_organization_lock


async def count_admins(context):
    async with context.database.open_session() as session:
        admins = await session.exec(
            select(User).where(User.role == UserRole.ADMIN, User.status == UserStatus.ACTIVE)
        )
    return len(admins.all())


def demote_member(actor, target):
    return actor.client.patch(f"/team/{target.user_id}", json={"role": "member"})


def remove_member(actor, target):
    return actor.client.delete(f"/team/{target.user_id}")


async def test_pages_list_the_organizations_members_by_name(member, create_member, monkeypatch):
    monkeypatch.setattr(team, "MEMBER_PAGE_SIZE", 2)
    for email in ("zoe@contoso.example", "ben@contoso.example", "amy@fabrikam.example"):
        await create_member(email, is_connected=False)

    first_page = (await member.client.get("/team")).json()
    second_page = (await member.client.get("/team", params={"cursor": first_page["nextCursor"]})).json()

    names = [item["displayName"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Alex Marin", "Ben", "Zoe"]


async def test_promotion_takes_effect_at_the_next_request(client, create_member):
    colleague = await create_member(is_connected=False)

    await client.patch(f"/team/{colleague.user_id}", json={"role": "admin"})

    assert (await colleague.client.get("/team")).status_code == 200


async def test_role_change_reaches_the_members_change_feed(client, create_member):
    colleague = await create_member(is_connected=False)
    cursor = (await colleague.client.get("/changes")).json()["nextCursor"]

    await client.patch(f"/team/{colleague.user_id}", json={"role": "admin"})

    page = (await colleague.client.get("/changes", params={"cursor": cursor})).json()
    assert [profile["role"] for profile in page["profiles"]] == ["admin"]


@pytest.mark.parametrize("action", [demote_member, remove_member])
async def test_last_admin_must_stay(member, action):
    response = await action(member, member)

    assert (response.status_code, response.json()["message"]) == (409, "Assign another admin first")


async def test_admin_can_step_down_when_another_exists(member, create_member):
    await create_member(role="admin", is_connected=False)

    response = await demote_member(member, member)

    assert response.json()["role"] == "member"


async def test_removed_admin_does_not_count_as_another_admin(member, create_member):
    await remove_member(member, await create_member(role="admin", is_connected=False))

    assert get_error(await demote_member(member, member)) == (409, "last_admin")


@pytest.mark.parametrize("action", [demote_member, remove_member])
async def test_two_admins_acting_on_each_other_at_once_leave_one(context, member, create_member, action):
    other_admin = await create_member(role="admin", is_connected=False)

    await run_queued_on_organization_lock(context, action(member, other_admin), action(other_admin, member))

    assert await count_admins(context) == 1


async def test_two_admins_stepping_down_at_once_leave_one(context, member, create_member):
    other_admin = await create_member(role="admin", is_connected=False)

    await run_queued_on_organization_lock(
        context, demote_member(member, member), demote_member(other_admin, other_admin)
    )

    assert await count_admins(context) == 1


@pytest.mark.parametrize("path", ["/team", "/invites", "/analytics?org=1"])
async def test_admin_route_is_a_404_for_a_member(create_member, path):
    colleague = await create_member(is_connected=False)

    assert get_error(await colleague.client.get(path)) == (404, "not_found")
