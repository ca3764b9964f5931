import pytest


@pytest.mark.parametrize(
    "changes", [{"timezone": "Europe/Lisbon"}, {"memoryEnabled": False}, {"signature": "Alex <CFO>\nContoso"}]
)
async def test_update_changes_only_the_given_field(client, changes):
    profile = (await client.get("/me")).json()

    await client.patch("/me", json=changes)

    updated_profile = (await client.get("/me")).json()
    assert updated_profile == profile | changes | {"version": updated_profile["version"]}


async def test_update_reaches_the_change_feed(client):
    cursor = (await client.get("/changes")).json()["nextCursor"]

    await client.patch("/me", json={"timezone": "Asia/Tokyo"})

    page = (await client.get("/changes", params={"cursor": cursor})).json()
    assert [profile["timezone"] for profile in page["profiles"]] == ["Asia/Tokyo"]


async def test_time_zone_is_normalized(client):
    response = await client.patch("/me", json={"timezone": " europe/lisbon "})

    assert response.json()["timezone"] == "Europe/Lisbon"


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "", "Europe", "../UTC", "localtime"])
async def test_unknown_time_zone_is_refused(client, timezone):
    response = await client.patch("/me", json={"timezone": timezone})

    assert response.status_code == 422


async def test_member_cannot_change_their_own_role(create_member):
    member = await create_member(is_connected=False)

    response = await member.client.patch("/me", json={"role": "admin"})

    assert response.json()["role"] == "member"
