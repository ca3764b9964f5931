from tests.notes.helpers import create_note, edit_note, list_bodies


async def test_deletion_is_in_the_change_feed(client):
    note = await create_note(client)

    await client.delete(f"/notes/{note['id']}", params={"baseVersion": note["version"]})

    deletions = (await client.get("/changes")).json()["deletions"]
    assert [(row["resource"], row["id"]) for row in deletions] == [("notes", note["id"])]


async def test_replayed_deletion_succeeds(client):
    note = await create_note(client)
    await client.delete(f"/notes/{note['id']}")

    response = await client.delete(f"/notes/{note['id']}")

    assert response.status_code == 204


async def test_stale_deletion_keeps_the_newer_text(client):
    note = await create_note(client)
    await edit_note(client, note, "From the tablet")

    await client.delete(f"/notes/{note['id']}", params={"baseVersion": note["version"]})

    assert await list_bodies(client) == ["<p>From the tablet</p>"]


async def test_note_of_another_member_is_not_found(client, create_member):
    note = await create_note(client)
    colleague = await create_member(is_connected=False)

    response = await colleague.client.delete(f"/notes/{note['id']}")

    assert response.status_code == 404
