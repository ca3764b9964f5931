"""Access tokens for a user's mailbox, cached in PostgreSQL so that all processes share them."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken, MultiFernet
from pydantic import BaseModel, TypeAdapter

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.integrations.entra_errors import (
    AccountBlockedError,
    AdminConsentRequiredError,
    AuthorizationExpiredError,
    ConsentDeniedError,
)
from app.integrations.id_tokens import parse_account_id
from app.integrations.mail_consent import MailTokens, TokenAudience
from app.models.mail_connections import MailConnection, MailConnectionStatus
from app.models.users import User
from app.services.token_encryption import create_token_cipher

# Long enough for the slowest request that follows.
MIN_REMAINING_LIFETIME = timedelta(minutes=5)
# Only new consent resolves these. An outage or an expired client secret leaves the refresh token valid.
RECONNECT_ERRORS = (
    AccountBlockedError,
    AdminConsentRequiredError,
    AuthorizationExpiredError,
    ConsentDeniedError,
)

logger = structlog.get_logger()


class MailNotConnectedError(AppError):
    status_code = 409
    code = "mail_not_connected"
    message = "No mailbox is connected."


class MailConnectionExpiredError(AppError):
    status_code = 409
    code = "mail_connection_expired"
    message = "The mailbox's refresh token is no longer valid. Reconnect the mailbox."


class CachedAccessToken(BaseModel):
    value: str
    expires_at: datetime


AccessTokenCache = dict[TokenAudience, CachedAccessToken]
ACCESS_TOKEN_CACHE_ADAPTER = TypeAdapter(AccessTokenCache)


async def get_mail_access_token(
    context: AppContext, user_id: UUID, *, audience: TokenAudience = "graph", force_refresh: bool = False
) -> str:
    """Raises `MailNotConnectedError`, `MailConnectionExpiredError`, or a retryable `EntraError`."""
    async with context.database.open_session() as session:
        connection = await session.get(MailConnection, user_id)
    if connection is None:
        raise MailNotConnectedError
    encrypted_refresh_token = _require_refresh_token(connection)
    cached_token = _decrypt_access_tokens(create_token_cipher(context.settings), connection).get(audience)
    if (
        cached_token
        and not force_refresh
        and cached_token.expires_at > get_utc_now() + MIN_REMAINING_LIFETIME
    ):
        return cached_token.value
    return await _refresh_access_token(context, user_id, encrypted_refresh_token, audience)


def store_tokens(
    cipher: MultiFernet, connection: MailConnection, audience: TokenAudience, tokens: MailTokens
) -> None:
    access_tokens = _decrypt_access_tokens(cipher, connection)
    access_tokens[audience] = CachedAccessToken(value=tokens.access_token, expires_at=tokens.expires_at)
    connection.encrypted_access_tokens = cipher.encrypt(ACCESS_TOKEN_CACHE_ADAPTER.dump_json(access_tokens))
    connection.encrypted_refresh_token = cipher.encrypt(tokens.refresh_token.encode())


def clear_tokens(connection: MailConnection) -> None:
    connection.encrypted_access_tokens = None
    connection.encrypted_refresh_token = None


async def _refresh_access_token(
    context: AppContext, user_id: UUID, encrypted_refresh_token: bytes, audience: TokenAudience
) -> str:
    cipher = create_token_cipher(context.settings)
    async with context.database.open_session() as session:
        user = await session.get_one(User, user_id)
    try:
        refresh_token = cipher.decrypt(encrypted_refresh_token).decode()
        tenant_id = parse_account_id(user.external_auth_id).tenant_id
        tokens = await context.mail_consent.refresh_tokens(tenant_id, refresh_token, audience)
    except (InvalidToken, *RECONNECT_ERRORS) as error:
        logger.warning("mail_connection_expired", user_id=str(user_id), exc_info=error)
        if await _mark_connection_expired(context, user_id, encrypted_refresh_token):
            raise MailConnectionExpiredError from error
        return await get_mail_access_token(context, user_id, audience=audience)

    async with context.database.begin_transaction() as transaction:
        connection = await transaction.session.get_one(MailConnection, user_id, with_for_update=True)
        # A disconnect, a reconnect or another refresh may have committed during the request.
        if _require_refresh_token(connection) == encrypted_refresh_token:
            store_tokens(cipher, connection, audience, tokens)
    return tokens.access_token


async def _mark_connection_expired(context: AppContext, user_id: UUID, rejected_token: bytes) -> bool:
    """Return False, and change nothing, if `rejected_token` was replaced in the meantime."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        connection = await transaction.session.get_one(MailConnection, user_id, with_for_update=True)
        if connection.encrypted_refresh_token != rejected_token:
            return False
        connection.status = MailConnectionStatus.EXPIRED
        clear_tokens(connection)
        transaction.save_row(connection)
    return True


def _require_refresh_token(connection: MailConnection) -> bytes:
    if connection.status is MailConnectionStatus.EXPIRED:
        raise MailConnectionExpiredError
    if connection.encrypted_refresh_token is None:
        raise MailNotConnectedError
    return connection.encrypted_refresh_token


def _decrypt_access_tokens(cipher: MultiFernet, connection: MailConnection) -> AccessTokenCache:
    if connection.encrypted_access_tokens is None:
        return {}
    try:
        return ACCESS_TOKEN_CACHE_ADAPTER.validate_json(cipher.decrypt(connection.encrypted_access_tokens))
    except InvalidToken:
        return {}
