import pytest

from app.services.mail.search import search_emails
from tests.mail.helpers import create_synced_email, deliver_messages, list_email_ids, subtract_from_now


async def search_email_ids(context, member, text):
    async with context.database.open_session() as session:
        return [email.id for email in await search_emails(session, member.user_id, text, limit=5)]


@pytest.mark.parametrize("search_text", ["", "rollout"])
async def test_pages_cover_messages_with_equal_times_once(member, search_text):
    received_at = subtract_from_now(hours=1)
    email_ids = [member.mailbox.deliver_message(received_at=received_at).id for _ in range(3)]
    await member.sync_mail()

    first_page = (await member.client.get("/mail", params={"q": search_text, "limit": 2})).json()
    last_ids = await list_email_ids(member.client, q=search_text, cursor=first_page["nextCursor"])

    assert sorted([email["id"] for email in first_page["items"]] + last_ids) == sorted(email_ids)


async def test_last_page_has_no_cursor(member):
    deliver_messages(member.mailbox, 2)
    await member.sync_mail()

    response = await member.client.get("/mail", params={"limit": 2})

    assert response.json()["nextCursor"] is None


@pytest.mark.parametrize("path", ["/mail?cursor=invalid", "/mail?segment=spam", "/mail/a%00b"])
async def test_invalid_parameter_is_a_422(client, path):
    response = await client.get(path)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "search_text",
    [
        "tomas",
        "TOMÁS",
        "tomas@obras.example",
        "  orcamento   final ",
        "orça",
        "strasse",
        "soren",
        "o'neil",
        "会議",
        "184,000",
        "final & !(orçamento):*\x00",
    ],
)
async def test_search_finds_sender_subject_and_text_as_typed(member, search_text):
    member.mailbox.deliver_message()
    email_id = await create_synced_email(
        member,
        sender="Tomás Reis <tomas@obras.example>",
        subject="Orçamento final",
        text="Søren O’Neil quotes €184,000 for Hauptweg Straße. 明日の会議です。",
    )

    assert await list_email_ids(member.client, q=search_text) == [email_id]


@pytest.mark.parametrize("search_text", ["%", "_", "*", "'", "\\", "rollout | unicorn", "rollout OR unicorn"])
async def test_search_treats_operators_and_wildcards_as_text(member, search_text):
    await create_synced_email(member, text="The rollout is on schedule.")

    assert await list_email_ids(member.client, q=search_text) == []


async def test_search_omits_another_members_mail(member, create_member):
    await create_synced_email(await create_member(), subject="Salary review")

    assert await list_email_ids(member.client, q="salary") == []


async def test_relevance_search_ranks_more_shared_keywords_first(context, member):
    best_id = await create_synced_email(
        member, subject="Lisbon budget", received_at=subtract_from_now(days=2)
    )
    other_id = await create_synced_email(member, subject="Lisbon weather")
    await create_synced_email(member, subject="What is the plan for lunch")

    assert await search_email_ids(context, member, "What is the Lisbon budget?") == [best_id, other_id]


async def test_relevance_search_matches_other_inflections(context, member):
    email_id = await create_synced_email(member, text="The company approved it.")

    assert await search_email_ids(context, member, "companies") == [email_id]


async def test_relevance_search_omits_another_members_mail(context, member, create_member):
    await create_synced_email(await create_member(), subject="Salary review")

    assert await search_email_ids(context, member, "salary") == []
