"""Mailbox consent and token refresh through msal, whose blocking calls run in a thread."""

import asyncio
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any, Literal
from urllib.parse import urlencode
from uuid import UUID

import httpx
import msal
from msal.exceptions import MsalServiceError

from app.clock import get_utc_now
from app.config.settings import Settings
from app.integrations.entra import CALLBACK_PATH, REQUEST_TIMEOUT_SECONDS, AuthorizationRequest
from app.integrations.entra_errors import EntraUnavailableError, InvalidIdTokenError, raise_for_entra_error
from app.integrations.id_tokens import AccountId

TokenAudience = Literal["graph", "smtp"]

ADMIN_CONSENT_PATH = "/auth/microsoft/admin-consent"
SCOPES_BY_AUDIENCE: dict[TokenAudience, list[str]] = {
    "graph": ["User.Read", "Mail.ReadWrite", "Mail.Send", "Calendars.Read"],
    "smtp": ["https://outlook.office.com/SMTP.Send"],
}
# msal adds these to its own requests and rejects them as arguments.
OPENID_SCOPES = ["openid", "profile", "email", "offline_access"]


@dataclass(frozen=True)
class MailTokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class MailGrant:
    """The tokens from a consent, and the account that gave it."""

    account_id: AccountId
    tokens: MailTokens


def get_consent_scopes(settings: Settings) -> list[str]:
    if settings.mail_transport == "smtp":
        return SCOPES_BY_AUDIENCE["graph"] + SCOPES_BY_AUDIENCE["smtp"]
    return SCOPES_BY_AUDIENCE["graph"]


def build_admin_consent_url(settings: Settings, tenant_id: UUID) -> str:
    query = urlencode(
        {
            "client_id": settings.microsoft_client_id,
            "scope": " ".join(OPENID_SCOPES + get_consent_scopes(settings)),
            "redirect_uri": f"{settings.public_url}{ADMIN_CONSENT_PATH}",
        }
    )
    return f"{settings.microsoft_authority_url}/{tenant_id}/v2.0/adminconsent?{query}"


class MailConsentClient:
    """Every method raises `EntraError` on failure."""

    def __init__(self, settings: Settings, msal_http_client: httpx.Client | None = None) -> None:
        self._settings = settings
        self._http_client = msal_http_client or httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)

    async def create_authorization_request(
        self, tenant_id: UUID, state: str, login_hint: str
    ) -> AuthorizationRequest:
        flow = await self._call_msal(
            tenant_id,
            lambda application: application.initiate_auth_code_flow(
                get_consent_scopes(self._settings),
                redirect_uri=f"{self._settings.public_url}{CALLBACK_PATH}",
                state=state,
                login_hint=login_hint,
                response_mode="form_post",
            ),
        )
        return AuthorizationRequest(url=flow["auth_uri"], secrets=flow)

    async def redeem_authorization_response(
        self, tenant_id: UUID, secrets: Mapping[str, Any], response: Mapping[str, str]
    ) -> MailGrant:
        try:
            # Consent can span several resources, but a token request names exactly one.
            result = await self._call_msal(
                tenant_id,
                lambda application: application.acquire_token_by_auth_code_flow(
                    dict(secrets), dict(response), scopes=SCOPES_BY_AUDIENCE["graph"]
                ),
            )
        except RuntimeError as error:
            # msal reports a nonce mismatch with this type.
            raise InvalidIdTokenError from error
        claims = result["id_token_claims"]
        return MailGrant(AccountId(UUID(claims["tid"]), UUID(claims["oid"])), _parse_tokens(result))

    async def refresh_tokens(
        self, tenant_id: UUID, refresh_token: str, audience: TokenAudience
    ) -> MailTokens:
        result = await self._call_msal(
            tenant_id,
            lambda application: application.acquire_token_by_refresh_token(
                refresh_token, SCOPES_BY_AUDIENCE[audience]
            ),
        )
        # RFC 6749 makes a new refresh token optional.
        return _parse_tokens({"refresh_token": refresh_token} | result)

    async def _call_msal(
        self, tenant_id: UUID, operation: Callable[[msal.ConfidentialClientApplication], dict[str, Any]]
    ) -> dict[str, Any]:
        try:
            result = await asyncio.to_thread(lambda: operation(self._create_application(tenant_id)))
        except (httpx.HTTPError, MsalServiceError, ValueError) as error:
            raise EntraUnavailableError from error
        raise_for_entra_error(result)
        return result

    def _create_application(self, tenant_id: UUID) -> msal.ConfidentialClientApplication:
        # One instance per call: a shared one would keep every user's tokens in its memory cache.
        return msal.ConfidentialClientApplication(
            self._settings.microsoft_client_id,
            client_credential=self._settings.microsoft_client_secret.get_secret_value(),
            authority=f"{self._settings.microsoft_authority_url}/{tenant_id}",
            instance_discovery=False,
            http_client=self._http_client,
        )


def _parse_tokens(result: Mapping[str, Any]) -> MailTokens:
    expires_at = get_utc_now() + timedelta(seconds=int(result["expires_in"]))
    return MailTokens(result["access_token"], result["refresh_token"], expires_at)
