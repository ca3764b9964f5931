import asyncio

import pytest
from cryptography.fernet import Fernet
from typer.testing import CliRunner

from app.cli import cli
from app.commands import runtime
from app.models.users import Organization
from dev.fakes.directory import derive_tenant_id
from tests.accounts.helpers import INVITEE, attempt_sign_in, count_rows

CREATE_ORGANIZATION = ["create-organization", "--name", "Contoso", "--tenant-id", derive_tenant_id(INVITEE)]


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr(runtime, "load_settings", lambda: context.settings)

    async def run_command(*arguments):
        # A command starts its own event loop, and the fakes need this one to keep running.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False)

    return run_command


async def test_create_organization_lets_the_first_admin_sign_in(run_command, anonymous_client):
    await run_command(*CREATE_ORGANIZATION, "--email", " Lena@Contoso.example ")

    response = await attempt_sign_in(anonymous_client, INVITEE)

    assert response.json()["user"]["role"] == "admin"


async def test_repeated_create_organization_creates_one(context, run_command):
    for _ in range(2):
        await run_command(*CREATE_ORGANIZATION, "--email", INVITEE)

    assert await count_rows(context, Organization) == 1


async def test_create_organization_names_an_invalid_email(run_command):
    result = await run_command(*CREATE_ORGANIZATION, "--email", "lena")

    assert "--email" in result.stderr


async def test_list_feedback_prints_the_chosen_type(run_command, client):
    await client.post("/feedback", json={"type": "bug", "text": "The chart is empty."})
    await client.post("/feedback", json={"type": "idea", "text": "Add a home screen widget."})

    result = await run_command("list-feedback", "--type", "bug")

    assert result.stdout.partition(" UTC  ")[2] == "bug  alex@contoso.example\n    The chart is empty.\n\n"


async def test_list_feedback_prints_no_control_characters(run_command, client):
    await client.post("/feedback", json={"type": "bug", "text": "The chart\x07\r is empty."})

    result = await run_command("list-feedback")

    assert "The chart is empty." in result.stdout


async def test_generated_key_is_valid(run_command):
    result = await run_command("generate-token-key")

    assert Fernet(result.stdout.strip())


@pytest.mark.usefixtures("member")
async def test_rotate_token_key_reports_the_count(run_command):
    result = await run_command("rotate-token-key")

    assert "Tokens re-encrypted: 1" in result.stdout


@pytest.mark.parametrize(("failure_count", "expected_exit_code"), [(0, 0), (1, 1)])
async def test_check_config_exit_code_reports_a_failure(
    run_command, fake_model, failure_count, expected_exit_code
):
    fake_model.fail_next_requests(failure_count)

    result = await run_command("check-config", "--tenant-id", derive_tenant_id(INVITEE))

    assert result.exit_code == expected_exit_code
