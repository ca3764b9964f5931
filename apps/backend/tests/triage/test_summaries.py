import pytest

from dev.fakes.model.exchange import ScriptedResponse
from tests.triage.helpers import sync_one_email


@pytest.fixture
async def email(member):
    return await sync_one_email(member)


async def request_summary(client, email):
    return await client.post(f"/mail/threads/{email['threadId']}/summary")


async def test_summary_reaches_the_change_feed(client, email, fake_model):
    fake_model.queue_responses(ScriptedResponse(task="thread_summary", content="All is on schedule."))

    await request_summary(client, email)

    [summary] = (await client.get("/changes")).json()["threadSummaries"]
    assert summary["summary"] == "All is on schedule."


async def test_summary_of_an_unchanged_thread_is_cached(client, email, fake_model):
    await request_summary(client, email)

    await request_summary(client, email)

    assert len(fake_model.find_requests("thread_summary")) == 1


async def test_summary_is_rewritten_after_new_mail(member, client, email):
    await request_summary(client, email)
    await sync_one_email(member, in_reply_to=email["id"], text="The date moved to May.")

    response = await request_summary(client, email)

    assert "The date moved to May." in response.json()["summary"]


async def test_model_failure_is_reported_as_unavailable(client, email, fake_model):
    fake_model.fail_next_requests(1)

    response = await request_summary(client, email)

    assert (response.status_code, response.json()["code"]) == (503, "model_unavailable")


async def test_unknown_thread_is_not_found(client):
    response = await request_summary(client, {"threadId": "unknown"})

    assert response.status_code == 404
