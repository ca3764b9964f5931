"""Access and refresh tokens are self-contained, so they stay valid when the fakes restart."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from secrets import token_urlsafe
from typing import Literal

import jwt

from dev.fakes.directory import Account, Directory

TokenAudience = Literal["graph", "smtp", "refresh"]

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
TOKEN_KEY = jwt.Key.load("development-secret-of-the-fake-token-endpoint", "HS256")


class RevokedTokenError(jwt.InvalidTokenError):
    pass


@dataclass(frozen=True)
class Grant:
    account: Account
    scopes: list[str]


def encode_token(grant: Grant, audience: TokenAudience) -> str:
    lifetime = REFRESH_TOKEN_LIFETIME if audience == "refresh" else ACCESS_TOKEN_LIFETIME
    claims = {
        "aud": audience,
        "sub": grant.account.email,
        "scp": grant.scopes,
        "grant_version": grant.account.grant_version,
        "exp": datetime.now(UTC) + lifetime,
        "jti": token_urlsafe(8),
    }
    return jwt.encode(claims, TOKEN_KEY, algorithm="HS256")


def decode_token(directory: Directory, token: str, audience: TokenAudience) -> Grant:
    """Raises `jwt.InvalidTokenError` when `token` is malformed, expired, revoked or for another audience."""
    claims = jwt.decode(token, TOKEN_KEY, algorithms=["HS256"], audience=audience)
    account = directory.get_account(claims["sub"])
    if claims["grant_version"] < account.grant_version:
        raise RevokedTokenError
    return Grant(account, claims["scp"])
