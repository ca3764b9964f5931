"""OpenID Connect sign-in with an Entra ID work account."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import httpx
from authlib.common.security import generate_token
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri, prepare_token_request
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc.jwk import KeySet
from pydantic import BaseModel

from app.clock import get_utc_now
from app.config.settings import Settings
from app.integrations.entra_errors import EntraUnavailableError, raise_for_entra_error
from app.integrations.id_tokens import EntraIdentity, get_key_id, validate_id_token

CALLBACK_PATH = "/auth/microsoft/callback"
SIGN_IN_SCOPE = "openid profile email"
REQUEST_TIMEOUT_SECONDS = 15
METADATA_LIFETIME = timedelta(days=1)
KEY_REFETCH_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True)
class AuthorizationRequest:
    """The URL to open, and the secrets that the same client needs to redeem the response."""

    url: str
    secrets: dict[str, Any]


class DiscoveryDocument(BaseModel):
    issuer: str
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str


@dataclass(frozen=True)
class ProviderMetadata:
    discovery: DiscoveryDocument
    key_set: KeySet
    fetched_at: datetime


class EntraClient:
    """Every method raises `EntraError` on failure."""

    def __init__(self, settings: Settings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._redirect_uri = f"{settings.public_url}{CALLBACK_PATH}"
        self._metadata: ProviderMetadata | None = None
        self._next_key_refetch_at = get_utc_now()

    async def create_authorization_request(self, state: str, login_hint: str | None) -> AuthorizationRequest:
        metadata = await self._get_metadata()
        nonce = generate_token(32)
        code_verifier = generate_token(64)
        url = prepare_grant_uri(
            metadata.discovery.authorization_endpoint,
            client_id=self._settings.microsoft_client_id,
            response_type="code",
            redirect_uri=self._redirect_uri,
            scope=SIGN_IN_SCOPE,
            state=state,
            nonce=nonce,
            code_challenge=create_s256_code_challenge(code_verifier),
            code_challenge_method="S256",
            response_mode="form_post",
            login_hint=login_hint,
            # Entra ID does not accept select_account together with login_hint.
            prompt=None if login_hint else "select_account",
        )
        return AuthorizationRequest(url, {"nonce": nonce, "code_verifier": code_verifier})

    async def redeem_authorization_response(
        self, secrets: Mapping[str, Any], response: Mapping[str, str]
    ) -> EntraIdentity:
        raise_for_entra_error(response)
        metadata = await self._get_metadata()
        tokens = await self._request_tokens(
            metadata.discovery.token_endpoint,
            "authorization_code",
            code=response["code"],
            code_verifier=secrets["code_verifier"],
            redirect_uri=self._redirect_uri,
            scope=SIGN_IN_SCOPE,
        )
        id_token = str(tokens.get("id_token"))
        is_key_known = get_key_id(id_token) in {key.kid for key in metadata.key_set}
        if not is_key_known and get_utc_now() >= self._next_key_refetch_at:
            # Entra ID rotates its signing keys without notice.
            metadata = self._metadata = await self._fetch_metadata()
            self._next_key_refetch_at = get_utc_now() + KEY_REFETCH_INTERVAL
        return validate_id_token(
            id_token,
            key_set=metadata.key_set,
            issuer_template=metadata.discovery.issuer,
            client_id=self._settings.microsoft_client_id,
            nonce=secrets["nonce"],
        )

    async def verify_client_credentials(self, tenant_id: UUID) -> None:
        """Prove the client id and secret in `tenant_id`, with a grant that involves no user."""
        await self._request_tokens(
            f"{self._settings.microsoft_authority_url}/{tenant_id}/oauth2/v2.0/token",
            "client_credentials",
            scope="https://graph.microsoft.com/.default",
        )

    async def _get_metadata(self) -> ProviderMetadata:
        if self._metadata is None or get_utc_now() - self._metadata.fetched_at >= METADATA_LIFETIME:
            self._metadata = await self._fetch_metadata()
        return self._metadata

    async def _fetch_metadata(self) -> ProviderMetadata:
        authority_url = self._settings.microsoft_authority_url
        try:
            response = await self._fetch_url(
                f"{authority_url}/organizations/v2.0/.well-known/openid-configuration"
            )
            discovery = DiscoveryDocument.model_validate_json(response.content)
            response = await self._fetch_url(discovery.jwks_uri)
            return ProviderMetadata(discovery, KeySet.import_key_set(response.json()), get_utc_now())
        except (httpx.HTTPError, ValueError) as error:
            raise EntraUnavailableError from error

    async def _fetch_url(self, url: str) -> httpx.Response:
        response = await self._http_client.get(url, timeout=REQUEST_TIMEOUT_SECONDS)
        return response.raise_for_status()

    async def _request_tokens(
        self, token_endpoint: str, grant_type: str, **parameters: str
    ) -> Mapping[str, object]:
        body = prepare_token_request(
            grant_type,
            client_id=self._settings.microsoft_client_id,
            client_secret=self._settings.microsoft_client_secret.get_secret_value(),
            **parameters,
        )
        try:
            response = await self._http_client.post(
                token_endpoint,
                content=body,
                headers={"Content-Type": "application/x-www-form-urlencoded"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
            if response.is_server_error:
                raise EntraUnavailableError
            tokens: Mapping[str, object] = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise EntraUnavailableError from error
        raise_for_entra_error(tokens)
        return tokens
