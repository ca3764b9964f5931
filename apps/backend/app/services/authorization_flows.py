"""The browser round trip that sign-in and mail consent share.

Entra ID posts its response to the server, which keeps it and redirects to the app with a single-use code.
The response is redeemed only after the app has presented that code with its PKCE verifier.
"""

import hashlib
import secrets
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlmodel import col, delete, update

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.integrations.entra import AuthorizationRequest
from app.integrations.entra_errors import AuthorizationExpiredError
from app.models.authorization_flows import AuthorizationFlow
from app.schemas.auth import AuthorizationCompletion, AuthorizationStart, MicrosoftResponse

FLOW_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


class RedirectNotAllowedError(AppError):
    status_code = 422
    code = "redirect_not_allowed"
    message = "redirectUrl is not an entry of APP_REDIRECT_URLS."


async def start_flow(
    context: AppContext,
    start: AuthorizationStart,
    create_request: Callable[[str], Awaitable[AuthorizationRequest]],
    *,
    user_id: UUID | None,
) -> str:
    """Return the authorization URL. `create_request` receives the flow's `state`."""
    if start.redirect_url not in context.settings.app_redirect_urls:
        raise RedirectNotAllowedError
    state = secrets.token_urlsafe()
    request = await create_request(state)
    async with context.database.begin_transaction() as transaction:
        transaction.session.add(
            AuthorizationFlow(
                state=state,
                user_id=user_id,
                redirect_url=start.redirect_url,
                code_challenge=start.code_challenge,
                request_secrets=request.secrets,
                expires_at=get_utc_now() + FLOW_LIFETIME,
            )
        )
    return request.url


async def store_provider_response(context: AppContext, response: MicrosoftResponse) -> str | None:
    """Return the app's redirect URL with a new code, or None for an unknown, expired or used `state`."""
    if not (response.code or response.error):
        return None
    code = secrets.token_urlsafe()
    async with context.database.begin_transaction() as transaction:
        redirect_url = await transaction.session.scalar(
            update(AuthorizationFlow)
            .where(
                col(AuthorizationFlow.state) == response.state,
                col(AuthorizationFlow.code_hash).is_(None),
                col(AuthorizationFlow.expires_at) > get_utc_now(),
            )
            .values(
                provider_response=response.model_dump(exclude_none=True),
                code_hash=_hash_code(code),
                expires_at=get_utc_now() + CODE_LIFETIME,
            )
            .returning(col(AuthorizationFlow.redirect_url))
        )
    return None if redirect_url is None else add_params_to_uri(redirect_url, {"code": code})


async def consume_flow(
    context: AppContext, completion: AuthorizationCompletion, *, user_id: UUID | None
) -> AuthorizationFlow:
    async with context.database.begin_transaction() as transaction:
        flow = await transaction.session.scalar(
            delete(AuthorizationFlow)
            .where(
                col(AuthorizationFlow.code_hash) == _hash_code(completion.code),
                col(AuthorizationFlow.code_challenge) == create_s256_code_challenge(completion.code_verifier),
                col(AuthorizationFlow.user_id) == user_id,
                col(AuthorizationFlow.expires_at) > get_utc_now(),
            )
            .returning(AuthorizationFlow)
        )
    if flow is None:
        raise AuthorizationExpiredError
    return flow


async def prune_authorization_flows(context: AppContext) -> None:
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            delete(AuthorizationFlow).where(col(AuthorizationFlow.expires_at) < get_utc_now())
        )


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
