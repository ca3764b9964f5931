import socket
from dataclasses import replace
from uuid import uuid4

import pytest
from pydantic import SecretStr

from app.database.database import Database
from app.database.engine import create_database_engine
from app.services.configuration_checks import (
    check_broker,
    check_database,
    check_entra_registration,
    check_model,
    check_smtp_relay,
    run_configuration_checks,
)
from dev.databases import create_database_if_absent, drop_database, replace_database_name


@pytest.fixture
def unbound_port():
    """A loopback port that this test holds without listening, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
async def absent_database_context(context, database_url):
    url = replace_database_name(database_url, f"clearday_test_{uuid4().hex}")
    context.settings.database_url = SecretStr(url)
    database = Database(create_database_engine(url, pool_size=1), context.jobs)
    yield replace(context, database=database)
    await database.engine.dispose()
    drop_database(url)


@pytest.mark.usefixtures("member")
async def test_working_configuration_needs_no_fix(context):
    fixes = await run_configuration_checks(context, tenant_id=None)

    assert set(fixes.values()) == {None}


async def test_absent_database_names_its_setting(absent_database_context):
    assert "DATABASE_URL" in await check_database(absent_database_context)


async def test_unmigrated_database_names_the_command(absent_database_context):
    create_database_if_absent(absent_database_context.settings.database_url.get_secret_value())

    assert "alembic upgrade head" in await check_database(absent_database_context)


@pytest.mark.parametrize("scheme", ["redis", "redsi"])
def test_unusable_broker_names_its_setting(context, unbound_port, scheme):
    context.settings.broker_url = SecretStr(f"{scheme}://127.0.0.1:{unbound_port}/0")

    assert "BROKER_URL" in check_broker(context.settings)


@pytest.mark.parametrize(
    ("setting", "value", "expected_text"),
    [
        ("microsoft_client_id", str(uuid4()), "MICROSOFT_CLIENT_ID"),
        ("microsoft_client_secret", SecretStr("incorrect"), "MICROSOFT_CLIENT_SECRET is incorrect"),
    ],
    ids=["id", "secret"],
)
async def test_incorrect_client_credential_is_named(context, setting, value, expected_text):
    setattr(context.settings, setting, value)

    assert expected_text in await check_entra_registration(context, uuid4())


async def test_expired_client_secret_is_named(context, fakes):
    fakes.faults.arm("client_secret_expired")

    assert "has expired" in await check_entra_registration(context, uuid4())


async def test_unreachable_relay_names_its_settings(context, unbound_port):
    context.settings.smtp_port = unbound_port

    assert "SMTP_PORT" in await check_smtp_relay(context.settings)


async def test_rejected_relay_login_names_its_settings(context):
    context.settings.smtp_security = "starttls"
    context.settings.smtp_username = "invites"
    context.settings.smtp_password = SecretStr("incorrect")

    assert "SMTP_PASSWORD" in await check_smtp_relay(context.settings)


async def test_unavailable_model_names_its_setting(context, fake_model):
    fake_model.fail_next_requests(1)

    assert "MODEL_BASE_URL" in await check_model(context)
