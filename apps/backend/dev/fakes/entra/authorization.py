from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from pydantic import BaseModel

CLIENT_ID = "c1ea4da7-0000-4000-8000-000000000001"
CLIENT_SECRET = "development-client-secret"
OPENID_SCOPES = frozenset({"openid", "profile", "email", "offline_access"})

ConsentDecision = Literal["accept", "cancel", "return_without_approval"]


class AuthorizationRequest(BaseModel):
    client_id: str
    redirect_uri: str
    scope: str = ""
    state: str | None = None
    nonce: str | None = None
    code_challenge: str | None = None
    code_challenge_method: Literal["S256"] | None = None
    response_mode: Literal["query", "form_post"] = "query"
    prompt: str | None = None
    login_hint: str | None = None

    @property
    def resource_scopes(self) -> list[str]:
        return get_resource_scopes(self.scope)


@dataclass
class AuthorizationCode:
    request: AuthorizationRequest
    email: str
    expires_at: datetime
    is_redeemed: bool = False


def get_resource_scopes(scope: str) -> list[str]:
    """Returns the scopes that need consent. Graph's can be written with or without its address."""
    names = {name.removeprefix("https://graph.microsoft.com/") for name in scope.split()}
    return sorted(names - OPENID_SCOPES)
