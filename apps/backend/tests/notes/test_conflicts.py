import asyncio
from uuid import uuid4

from tests.notes.helpers import create_note, edit_note, list_bodies, list_notes, put_note


async def test_stale_save_keeps_its_text_as_a_marked_copy(client):
    note = await create_note(client)
    await edit_note(client, note, "From the tablet")

    await edit_note(client, note, "From the phone")

    assert [(row["bodyHtml"], row["isConflictCopy"]) for row in await list_notes(client)] == [
        ("<p>From the phone</p>", True),
        ("<p>From the tablet</p>", False),
    ]


async def test_save_without_a_base_version_does_not_overwrite(client):
    note = await create_note(client, "Existing")

    await put_note(client, note["id"], "Unaware")

    assert await list_bodies(client) == ["<p>Unaware</p>", "<p>Existing</p>"]


async def test_stale_save_with_the_current_text_makes_no_copy(client):
    note = await create_note(client)
    await edit_note(client, await edit_note(client, note, "Second draft"), "Final")

    await edit_note(client, note, "Final")

    assert await list_bodies(client) == ["<p>Final</p>"]


async def test_save_to_a_deleted_note_keeps_its_text_as_a_marked_copy(client):
    note = await create_note(client)
    await client.delete(f"/notes/{note['id']}")

    copy = await edit_note(client, note, "Written offline")

    assert (copy["bodyHtml"], copy["isConflictCopy"]) == ("<p>Written offline</p>", True)


async def test_replay_of_a_stale_save_makes_no_second_copy(client):
    note = await create_note(client)
    await edit_note(client, note, "From the tablet")
    await edit_note(client, note, "From the phone")

    await edit_note(client, note, "From the phone")

    assert len(await list_notes(client)) == 2


async def test_replay_after_a_later_edit_changes_nothing(client):
    note = await create_note(client)
    await edit_note(client, await edit_note(client, note, "From the phone"), "From the tablet")

    await edit_note(client, note, "From the phone")

    assert await list_bodies(client) == ["<p>From the tablet</p>"]


async def test_replay_after_a_later_edit_reports_its_own_version(client):
    note = await create_note(client)
    phone_save = await edit_note(client, note, "From the phone")
    await edit_note(client, phone_save, "From the tablet")

    replay = await edit_note(client, note, "From the phone")

    assert replay["savedVersion"] == phone_save["version"]


async def test_replayed_creation_does_not_restore_a_deleted_note(client):
    note = await create_note(client, "First draft")
    await client.delete(f"/notes/{note['id']}")

    await put_note(client, note["id"], "First draft")

    assert await list_notes(client) == []


async def test_concurrent_creations_with_one_id_make_one_note(client):
    note_id = uuid4()

    await asyncio.gather(*(put_note(client, note_id, "First draft") for _ in range(4)))

    assert len(await list_notes(client)) == 1


async def test_concurrent_edits_keep_both_texts(client):
    note = await create_note(client)

    await asyncio.gather(edit_note(client, note, "A"), edit_note(client, note, "B"))

    assert sorted(await list_bodies(client)) == ["<p>A</p>", "<p>B</p>"]


async def test_resolving_a_conflict_removes_the_mark(client):
    note = await create_note(client)
    await edit_note(client, note, "From the tablet")
    copy = await edit_note(client, note, "From the phone")

    response = await client.post(f"/notes/{copy['id']}/resolve-conflict")

    assert response.json()["isConflictCopy"] is False
