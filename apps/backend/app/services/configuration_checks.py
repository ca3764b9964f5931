"""Checks of the services that the settings name. Each returns the fix for its failure, or None."""

import asyncio
from uuid import UUID

import aiosmtplib
import kombu
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from kombu.exceptions import KombuError
from pydantic import BaseModel
from sqlalchemy.exc import DBAPIError
from sqlmodel import col, select

from app.ai.errors import (
    ModelError,
    ModelOutputInvalidError,
    ModelRequestRejectedError,
    ModelTimeoutError,
    ModelUnavailableError,
)
from app.ai.prompting import render_prompt
from app.config.settings import Settings
from app.context import AppContext
from app.database.migrations import build_alembic_config
from app.integrations.entra_errors import EntraError
from app.integrations.smtp_relay import RELAY_ERRORS, verify_relay
from app.models.users import Organization

CONNECT_TIMEOUT_SECONDS = 10

ENTRA_FIXES_BY_AADSTS_CODE = {
    7000215: "MICROSOFT_CLIENT_SECRET is incorrect. Copy the secret's Value, not its Secret ID.",
    7000222: "MICROSOFT_CLIENT_SECRET has expired. Create a new one under Certificates & secrets.",
    700016: "The tenant does not know MICROSOFT_CLIENT_ID. Check the id, and grant admin consent there.",
    7000229: "The registration is not installed in the tenant. Grant admin consent there.",
    90002: "The tenant does not exist. Use the Directory (tenant) ID from the Entra admin center.",
}

MODEL_FIXES_BY_ERROR_CLASS: dict[type[ModelError], str] = {
    ModelUnavailableError: "Check that the server is running and MODEL_BASE_URL is reachable.",
    ModelTimeoutError: "Raise MODEL_TIMEOUT_SECONDS, or choose a faster model.",
    ModelRequestRejectedError: (
        "Check MODEL_API_KEY, MODEL_NAME and MODEL_MAX_TOKENS_PARAMETER, "
        "and that MODEL_BASE_URL ends before /chat/completions."
    ),
    ModelOutputInvalidError: "Choose a model and server that support JSON schema output.",
}


class ModelCheckOutput(BaseModel):
    is_ready: bool


async def run_configuration_checks(context: AppContext, tenant_id: UUID | None) -> dict[str, str | None]:
    database_fix = await check_database(context)
    if tenant_id is None and database_fix is None:
        tenant_id = await _find_first_tenant_id(context)
    return {
        "database": database_fix,
        "broker": await asyncio.to_thread(check_broker, context.settings),
        "Entra registration": await check_entra_registration(context, tenant_id),
        "SMTP relay": await check_smtp_relay(context.settings),
        "model": await check_model(context),
    }


async def check_database(context: AppContext) -> str | None:
    try:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS), context.database.engine.connect() as connection:
            revision = await connection.run_sync(
                lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
            )
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        return f"Check DATABASE_URL, and that PostgreSQL is running ({cause})."
    except TimeoutError:
        return "The connection timed out. Check the host in DATABASE_URL and the firewall."
    alembic_config = build_alembic_config(context.settings.database_url.get_secret_value())
    if revision != ScriptDirectory.from_config(alembic_config).get_current_head():
        return "The schema is not current. Run: alembic upgrade head"
    return None


def check_broker(settings: Settings) -> str | None:
    try:
        broker_url = settings.broker_url.get_secret_value()
        with kombu.Connection(broker_url, connect_timeout=CONNECT_TIMEOUT_SECONDS) as connection:
            connection.ensure_connection(max_retries=0)
    except KombuError as error:
        return f"Check BROKER_URL, and that Redis is running ({error})."
    except (KeyError, ValueError):
        # kombu reports an unknown URL scheme as KeyError.
        return "Set BROKER_URL to a redis:// or rediss:// URL."
    return None


async def check_entra_registration(context: AppContext, tenant_id: UUID | None) -> str | None:
    if tenant_id is None:
        return "No organization is readable yet. Pass --tenant-id."
    try:
        await context.entra.verify_client_credentials(tenant_id)
    except EntraError as error:
        if error.aadsts_code is None:
            return "Check that MICROSOFT_AUTHORITY_URL is reachable from this host."
        fix = ENTRA_FIXES_BY_AADSTS_CODE.get(
            error.aadsts_code, "Look the code up in the Entra error reference."
        )
        return f"AADSTS{error.aadsts_code}. {fix}"
    return None


async def check_smtp_relay(settings: Settings) -> str | None:
    try:
        await verify_relay(settings)
    except aiosmtplib.SMTPAuthenticationError as error:
        return f"Check SMTP_USERNAME and SMTP_PASSWORD ({error.message})."
    except aiosmtplib.SMTPSenderRefused as error:
        return f"Check SMTP_SENDER, and whether the relay needs SMTP_USERNAME ({error.message})."
    except RELAY_ERRORS as error:
        return f"Check SMTP_HOST, SMTP_PORT and SMTP_SECURITY: starttls for port 587, tls for 465 ({error})."
    return None


async def check_model(context: AppContext) -> str | None:
    try:
        await context.model.generate_object(render_prompt("check_model"), ModelCheckOutput)
    except ModelError as error:
        fix = MODEL_FIXES_BY_ERROR_CLASS.get(type(error), "Check the model's quota and content filter.")
        return f"{error.code}. {fix}"
    return None


async def _find_first_tenant_id(context: AppContext) -> UUID | None:
    async with context.database.open_session() as session:
        return await session.scalar(select(Organization.tenant_id).order_by(col(Organization.created_at)))
