import pytest

from tests.triage.helpers import REQUEST_TEXT, sync_one_email

SENDER = "Maya Okafor <Maya@Partner.example>"
RULE_PATH = "/sender-rules/maya@partner.example"


@pytest.fixture
async def fyi_rule(client):
    (await client.put(RULE_PATH, json={"triage": "fyi", "senderName": "Maya"})).raise_for_status()


async def test_rule_sorts_new_mail_without_a_model_call(member, fyi_rule, fake_model):
    email = await sync_one_email(member, sender=SENDER, text=REQUEST_TEXT)

    assert (email["triage"], email["triageSource"], fake_model.request_count) == ("fyi", "rule", 0)


async def test_rule_moves_the_senders_open_mail(member, client):
    email = await sync_one_email(member, sender=SENDER, text=REQUEST_TEXT)

    await client.put(RULE_PATH, json={"triage": "fyi"})

    assert (await client.get(f"/mail/{email['id']}")).json()["triage"] == "fyi"


async def test_rule_keeps_a_manual_override(member, client):
    email = await sync_one_email(member, sender=SENDER)
    await client.patch(f"/mail/{email['id']}/triage", json={"triage": "needs_action"})

    await client.put(RULE_PATH, json={"triage": "fyi"})

    assert (await client.get(f"/mail/{email['id']}")).json()["triage"] == "needs_action"


async def test_second_rule_for_a_sender_replaces_the_first(client, fyi_rule):
    await client.put("/sender-rules/MAYA@partner.example", json={"triage": "needs_action"})

    rules = (await client.get("/changes")).json()["senderRules"]
    assert [rule["triage"] for rule in rules] == ["needs_action"]


async def test_deleted_rule_no_longer_applies(member, client, fyi_rule):
    await client.delete(RULE_PATH)

    email = await sync_one_email(member, sender=SENDER, text=REQUEST_TEXT)

    assert email["triage"] == "needs_action"
