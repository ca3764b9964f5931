from datetime import datetime

import pytest

from dev.flows import build_bearer_headers, connect_mailbox, run_authorization, sign_in
from dev.seed.mail import seed_mail
from dev.seed.people import load_people, register_accounts, seed_organization

ALEX = "alex@northwind.example"


@pytest.fixture
async def people(context, fakes):
    people = load_people()
    await seed_organization(context, people)
    register_accounts(fakes, people)
    return people


async def test_first_sign_in_of_the_main_login_leads_to_mail_connect(people, anonymous_client):
    completion = await run_authorization(anonymous_client, "/auth/start", ALEX)

    response = await anonymous_client.post("/auth/callback", json=completion)

    assert response.json()["isFirstSignIn"] is True


async def test_seeding_again_adds_no_member(people, context, anonymous_client):
    await seed_organization(context, people)

    user = await sign_in(anonymous_client, ALEX)

    response = await anonymous_client.get("/team", headers=build_bearer_headers(user.token))
    assert len(response.json()["items"]) == 5


async def test_only_unanswered_requests_need_action(people, fakes, anonymous_client, jobs):
    seed_mail(fakes, people, datetime.now().astimezone())
    user = await sign_in(anonymous_client, ALEX)

    await connect_mailbox(anonymous_client, ALEX, user.token)
    await jobs.run_pending()

    response = await anonymous_client.get(
        "/mail?segment=needs_action", headers=build_bearer_headers(user.token)
    )
    assert {email["subject"].removeprefix("Re: ") for email in response.json()["items"]} == {
        "Lisbon budget: final sign-off",
        "Site survey dates",
        "Q1 hiring plan",
        "Contract redlines from legal",
        "Approval needed: travel claim",
        "Desk layout for floor 2",
    }
