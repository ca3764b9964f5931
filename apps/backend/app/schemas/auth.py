from pydantic import Field

from app.schemas.base import RequestModel, ResponseModel
from app.schemas.users import ProfilePublic


class AuthorizationStart(RequestModel):
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="The PKCE S256 challenge.")
    redirect_url: str = Field(description="An entry of the server's APP_REDIRECT_URLS.")


class SignInStart(AuthorizationStart):
    login_hint: str | None = Field(default=None, max_length=320)


class AuthorizationCompletion(RequestModel):
    code: str = Field(max_length=128)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class MicrosoftResponse(RequestModel):
    state: str | None = None
    code: str | None = None
    error: str | None = None
    error_description: str | None = Field(default=None, alias="error_description")


class SignInLink(ResponseModel):
    authorization_url: str


class MailConsentLinks(ResponseModel):
    authorization_url: str
    admin_consent_url: str


class SignInResult(ResponseModel):
    token: str
    user: ProfilePublic
    is_first_sign_in: bool
