import pytest

from app.services.notes.search import search_notes
from tests.notes.helpers import create_note


async def search_titles(context, member, text):
    async with context.database.open_session() as session:
        return [note.title for note in await search_notes(session, member.user_id, text, limit=5)]


@pytest.mark.parametrize("text", ["When are the surveys?", "TOMAS", "survey & !(:*'"])
async def test_search_matches_a_keyword_as_people_type_it(context, member, text):
    await create_note(member.client, "Tomás confirms the survey.", title="Stand-up")
    await create_note(member.client, "Half a day.", title="Offsite")

    assert await search_titles(context, member, text) == ["Stand-up"]


async def test_title_match_ranks_above_body_match(context, member):
    await create_note(member.client, "Phase one.", title="Rollout")
    await create_note(member.client, "Mentions the rollout.", title="Stand-up")

    assert await search_titles(context, member, "rollout") == ["Rollout", "Stand-up"]


async def test_search_omits_the_notes_of_another_member(context, member, create_member):
    colleague = await create_member(is_connected=False)
    await create_note(colleague.client, "The rollout budget.")

    assert await search_titles(context, member, "rollout") == []
