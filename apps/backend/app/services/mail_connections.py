"""Connecting and disconnecting a user's Microsoft 365 mailbox."""

from datetime import timedelta
from uuid import UUID

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.errors import AppError
from app.integrations.id_tokens import parse_account_id
from app.integrations.mail_consent import build_admin_consent_url
from app.models.mail_connections import MailConnection, MailConnectionStatus
from app.models.users import User
from app.schemas.auth import AuthorizationCompletion, AuthorizationStart, MailConsentLinks
from app.services.authorization_flows import consume_flow, start_flow
from app.services.mail.retention import delete_synced_mail
from app.services.mail.sync import sync_mailbox
from app.services.mail_tokens import clear_tokens, store_tokens
from app.services.profiles import get_active_user
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.token_encryption import create_token_cipher

MAIL_CONSENT_RATE_LIMIT = RateLimit("mail_consent", max_request_count=30, window=timedelta(minutes=1))


class ConsentAccountMismatchError(AppError):
    status_code = 400
    code = "consent_account_mismatch"
    message = "Consent was given by an account other than the one that is signed in."


async def start_mail_consent(context: AppContext, user: User, start: AuthorizationStart) -> MailConsentLinks:
    await enforce_rate_limit(context, MAIL_CONSENT_RATE_LIMIT, user.id)
    tenant_id = parse_account_id(user.external_auth_id).tenant_id
    authorization_url = await start_flow(
        context,
        start,
        lambda state: context.mail_consent.create_authorization_request(tenant_id, state, user.email),
        user_id=user.id,
    )
    return MailConsentLinks(
        authorization_url=authorization_url,
        admin_consent_url=build_admin_consent_url(context.settings, tenant_id),
    )


async def complete_mail_consent(
    context: AppContext, user: User, completion: AuthorizationCompletion
) -> MailConnection:
    flow = await consume_flow(context, completion, user_id=user.id)
    account_id = parse_account_id(user.external_auth_id)
    grant = await context.mail_consent.redeem_authorization_response(
        account_id.tenant_id, flow.request_secrets, flow.provider_response
    )
    if grant.account_id != account_id:
        raise ConsentAccountMismatchError
    async with context.database.begin_user_transaction(user.id) as transaction:
        await get_active_user(transaction, user.id)
        connection = await _lock_connection(transaction) or MailConnection(user_id=user.id)
        clear_tokens(connection)
        store_tokens(create_token_cipher(context.settings), connection, "graph", grant.tokens)
        connection.status = MailConnectionStatus.CONNECTED
        connection.connected_at = connection.connected_at or get_utc_now()
        transaction.save_row(connection)
        transaction.enqueue_job(sync_mailbox, user.id)
    return connection


async def disconnect_mailbox(context: AppContext, user_id: UUID) -> None:
    async with context.database.begin_user_transaction(user_id) as transaction:
        await erase_mailbox(transaction)


async def erase_mailbox(transaction: UserTransaction) -> None:
    """Delete the tokens and everything that was synced with them."""
    connection = await _lock_connection(transaction)
    if connection is None:
        return
    clear_tokens(connection)
    connection.status = MailConnectionStatus.NONE
    connection.connected_at = None
    connection.last_sync_at = None
    transaction.save_row(connection)
    await delete_synced_mail(transaction)


async def _lock_connection(transaction: UserTransaction) -> MailConnection | None:
    # A token refresh writes this row without taking the user's counter.
    return await transaction.session.get(MailConnection, transaction.user_id, with_for_update=True)
