import pytest

from dev.flows import build_bearer_headers

EMAIL = "kim@fabrikam.example"


@pytest.fixture
async def member_headers(control):
    response = await control.post("/members", json={"email": EMAIL, "role": "admin"})
    return build_bearer_headers(response.raise_for_status().json()["token"])


async def test_created_member_has_the_requested_role(anonymous_client, member_headers):
    response = await anonymous_client.get("/me", headers=member_headers)

    assert response.json()["role"] == "admin"


async def test_members_of_one_domain_share_an_organization(control, anonymous_client, member_headers):
    await control.post("/members", json={"email": "lee@fabrikam.example", "role": "member"})
    await control.post("/members", json={"email": "ana@tailspin.example", "role": "member"})

    team = (await anonymous_client.get("/team", headers=member_headers)).json()["items"]

    assert {member["email"] for member in team} == {EMAIL, "lee@fabrikam.example"}


async def test_posted_message_is_the_only_mail_of_a_new_member(
    control, anonymous_client, member_headers, jobs
):
    await jobs.run_pending()
    created = await control.post(f"/mailboxes/{EMAIL}/messages", content=b"Subject: Hello\r\n\r\nHi")

    await anonymous_client.post("/mail/sync", headers=member_headers)

    emails = (await anonymous_client.get("/mail?segment=all", headers=member_headers)).json()["items"]
    assert [email["id"] for email in emails] == [created.json()["id"]]


async def test_backdated_usage_counts_towards_streaks(control, anonymous_client, member_headers):
    days = [{"daysAgo": days_ago, "userMessageCount": 1} for days_ago in (2, 3)]

    await control.post(f"/members/{EMAIL}/usage", json={"days": days})

    analytics = (await anonymous_client.get("/analytics", headers=member_headers)).json()
    assert (analytics["currentStreak"], analytics["bestStreak"]) == (0, 2)


async def test_composed_attachment_content_is_base64(control, outlook):
    fields = {"attachments": [{"name": "a.txt", "content": "aGk/Pz4+"}]}

    await control.post(f"/mailboxes/{outlook.email}/composed-messages", json=fields)

    assert outlook.list_messages()[0].attachments[0].content == b"hi??>>"


async def test_generated_mail_depends_only_on_the_seed(control, fakes):
    bodies = []
    for email in ("a@contoso.example", "b@contoso.example"):
        await control.post(f"/mailboxes/{email}/generated-messages", json={"messageCount": 20, "seed": 7})
        bodies.append([message.body_html for message in fakes.get_mailbox(email).messages.values()])

    assert bodies[0] == bodies[1] != []


async def test_unknown_fault_is_refused(control):
    response = await control.post("/faults", json={"email": EMAIL, "fault": "unknown"})

    assert response.status_code == 422
