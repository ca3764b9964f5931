import json
from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import uuid4

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Request
from jwt.utils import base64url_encode
from pydantic import BaseModel

from dev.fakes.entra.authorization import CLIENT_ID, CLIENT_SECRET, AuthorizationCode, get_resource_scopes
from dev.fakes.entra.discovery import get_authority_url
from dev.fakes.entra.id_tokens import create_id_token
from dev.fakes.entra.tokens import (
    ACCESS_TOKEN_LIFETIME,
    Grant,
    RevokedTokenError,
    TokenAudience,
    decode_token,
    encode_token,
)
from dev.fakes.errors import ProviderError
from dev.fakes.schema import JsonObject
from dev.fakes.services import Fakes, FakeServices

SMTP_RESOURCE = "https://outlook.office.com/"

router = APIRouter()


class TokenError(ProviderError):
    def __init__(self, error: str, code: int, description: str) -> None:
        super().__init__(
            {"invalid_client": 401, "temporarily_unavailable": 503}.get(error, 400),
            {
                "error": error,
                "error_description": f"AADSTS{code}: {description}",
                "error_codes": [code],
                "timestamp": f"{datetime.now(UTC):%Y-%m-%d %H:%M:%SZ}",
                "trace_id": str(uuid4()),
                "correlation_id": str(uuid4()),
            },
        )


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token", "client_credentials"]
    client_id: str = ""
    client_secret: str = ""
    scope: str = ""
    code: str = ""
    redirect_uri: str = ""
    code_verifier: str = ""
    refresh_token: str = ""
    client_info: bool = False


@router.post("/{tenant}/oauth2/v2.0/token")
async def issue_tokens(fakes: Fakes, request: Request, form: Annotated[TokenRequest, Form()]) -> JsonObject:
    authenticate_client(form)
    if form.grant_type == "client_credentials":
        raise_armed_faults(fakes, email=None)
        return build_bearer_fields("application-token")

    nonce = None
    if form.grant_type == "authorization_code":
        code = redeem_code(fakes, form)
        grant = Grant(fakes.directory.get_account(code.email), code.request.scope.split())
        nonce = code.request.nonce
    else:
        grant = redeem_refresh_token(fakes, form.refresh_token)
    account = grant.account
    raise_armed_faults(fakes, account.email)

    scope = form.scope or " ".join(grant.scopes)
    tokens = build_bearer_fields(create_access_token(grant, scope)) | {"scope": scope}
    if "offline_access" in grant.scopes:
        tokens["refresh_token"] = encode_token(grant, "refresh")
    if "openid" in scope.split():
        tokens["id_token"] = create_id_token(fakes, account, get_authority_url(request), nonce)
    if form.client_info:
        client_info = json.dumps({"uid": account.object_id, "utid": account.tenant_id})
        tokens["client_info"] = base64url_encode(client_info.encode()).decode()
    return tokens


def build_bearer_fields(access_token: str) -> JsonObject:
    expires_in = int(ACCESS_TOKEN_LIFETIME.total_seconds())
    return {"token_type": "Bearer", "expires_in": expires_in, "access_token": access_token}


def authenticate_client(form: TokenRequest) -> None:
    if form.client_id != CLIENT_ID:
        raise TokenError("unauthorized_client", 700016, f"Application '{form.client_id}' was not found.")
    if form.client_secret != CLIENT_SECRET:
        raise TokenError("invalid_client", 7000215, "Invalid client secret provided.")


def raise_armed_faults(fakes: FakeServices, email: str | None) -> None:
    if fakes.faults.consume("token_endpoint_unavailable", email):
        raise TokenError("temporarily_unavailable", 90033, "A transient error has occurred.")
    if fakes.faults.consume("client_secret_expired", email):
        raise TokenError("invalid_client", 7000222, "The provided client secret keys are expired.")


def redeem_code(fakes: FakeServices, form: TokenRequest) -> AuthorizationCode:
    code = fakes.authorization_codes.get(form.code)
    if code is None or code.expires_at < datetime.now(UTC):
        raise TokenError("invalid_grant", 70008, "The authorization code is invalid or has expired.")
    if code.is_redeemed:
        raise TokenError("invalid_grant", 54005, "The authorization code was already redeemed.")
    code.is_redeemed = True
    if form.redirect_uri != code.request.redirect_uri:
        raise TokenError("invalid_client", 50011, "redirect_uri differs from the authorization request.")
    challenge = code.request.code_challenge
    if challenge and challenge != create_s256_code_challenge(form.code_verifier):
        raise TokenError("invalid_grant", 501481, "code_verifier does not match code_challenge.")
    return code


def redeem_refresh_token(fakes: FakeServices, refresh_token: str) -> Grant:
    try:
        return decode_token(fakes.directory, refresh_token, "refresh")
    except RevokedTokenError as error:
        raise TokenError("invalid_grant", 50173, "The provided grant has been revoked.") from error
    except jwt.ExpiredSignatureError as error:
        raise TokenError("invalid_grant", 700082, "The refresh token expired due to inactivity.") from error
    except jwt.InvalidTokenError as error:
        raise TokenError("invalid_grant", 9002313, "The refresh token is malformed.") from error


def create_access_token(grant: Grant, scope: str) -> str:
    requested_scopes = get_resource_scopes(scope)
    if not set(requested_scopes) <= set(get_resource_scopes(" ".join(grant.scopes))):
        raise TokenError("invalid_grant", 65001, "The user or administrator has not consented.")
    audiences: set[TokenAudience] = {
        "smtp" if name.startswith(SMTP_RESOURCE) else "graph" for name in requested_scopes
    }
    if len(audiences) > 1:
        raise TokenError("invalid_scope", 28000, "scope contains more than one resource.")
    return encode_token(Grant(grant.account, requested_scopes), audiences.pop() if audiences else "graph")
