"""Runs last, and reads all that the deployment logged during the other tests."""

import json

import pytest

from fault_tests.support.members import PRIVATE_WORD
from tests.chat.helpers import Chat

SECRET_VARIABLES = ("SESSION_SECRET", "TOKEN_ENCRYPTION_KEYS", "MICROSOFT_CLIENT_SECRET", "MODEL_API_KEY")
# Session, ID, access and refresh tokens are JWTs here. Stored tokens are Fernet tokens.
TOKEN_PREFIXES = ("eyJ", "gAAAA")


def read_lines(deployment):
    return [line for process in deployment.processes for line in process.log_path.read_text().splitlines()]


def is_json(line):
    try:
        json.loads(line)
    except ValueError:
        return False
    return True


@pytest.fixture
async def used_deployment(deployment, member):
    """Has handled mail and chat, also when this file runs alone."""
    member.receive_update()
    await member.sync_mail()
    await member.wait_for_triage()
    await Chat(member.client).send_message(f"What is {PRIVATE_WORD}?")
    return deployment


async def test_each_log_line_is_json(used_deployment):
    assert [line for line in read_lines(used_deployment) if not is_json(line)] == []


async def test_output_has_no_token_secret_address_or_text(used_deployment):
    secrets = [used_deployment.environment[name] for name in SECRET_VARIABLES]
    private_texts = [PRIVATE_WORD, "First half", ".example", *TOKEN_PREFIXES, *secrets]

    lines = read_lines(used_deployment)
    for process in used_deployment.processes:
        lines += process.output_path.read_text().splitlines()

    assert [line for line in lines if any(text in line for text in private_texts)] == []


async def test_job_logs_carry_the_id_of_the_request_that_enqueued_it(deployment, member):
    member.mailbox.arm_fault("send_rejected")

    request_id = (await member.send_mail()).headers["X-Request-Id"]
    await member.wait_for_draft_status("failed")

    events = [json.loads(line)["event"] for line in read_lines(deployment) if request_id in line]
    assert {"request", "send_failed"} <= set(events)
