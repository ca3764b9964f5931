"""Drives the API's real sign-in and consent flows without a browser."""

from dataclasses import dataclass
from secrets import token_urlsafe

import httpx
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from lxml import html

from dev.fakes.entra.authorization import ConsentDecision

APP_REDIRECT_URL = "clearday://auth/callback"


@dataclass(frozen=True)
class SignedInUser:
    user_id: str
    token: str


def build_bearer_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


async def submit_authorization(
    http_client: httpx.AsyncClient, authorization_url: str, email: str, decision: ConsentDecision = "accept"
) -> httpx.Request:
    """Answers the fake Entra's pages as `email`, and returns the request that a browser would send next."""
    response = await http_client.post(authorization_url, data={"email": email, "decision": decision})
    if response.next_request:
        return response.next_request
    form = html.fromstring(response.raise_for_status().text).forms[0]
    return httpx.Request("POST", form.attrib["action"], data=dict(form.form_values()))


async def run_authorization(
    api_client: httpx.AsyncClient,
    start_path: str,
    email: str,
    decision: ConsentDecision = "accept",
    headers: dict[str, str] | None = None,
) -> dict[str, str]:
    """Runs a flow up to the redirect into the app, and returns the body that completes it."""
    code_verifier = token_urlsafe(48)
    start_body = {"codeChallenge": create_s256_code_challenge(code_verifier), "redirectUrl": APP_REDIRECT_URL}
    start_response = await api_client.post(start_path, json=start_body, headers=headers)
    authorization_url = start_response.raise_for_status().json()["authorizationUrl"]
    callback_request = await submit_authorization(api_client, authorization_url, email, decision)
    app_url = get_redirect_url(await api_client.send(callback_request))
    return {"code": httpx.URL(app_url).params["code"], "codeVerifier": code_verifier}


async def sign_in(api_client: httpx.AsyncClient, email: str) -> SignedInUser:
    completion = await run_authorization(api_client, "/auth/start", email)
    session = (await api_client.post("/auth/callback", json=completion)).raise_for_status().json()
    return SignedInUser(user_id=session["user"]["id"], token=session["token"])


async def connect_mailbox(api_client: httpx.AsyncClient, email: str, token: str) -> None:
    headers = build_bearer_headers(token)
    completion = await run_authorization(api_client, "/mail/connect", email, headers=headers)
    response = await api_client.post("/mail/connect/callback", json=completion, headers=headers)
    response.raise_for_status()


def get_redirect_url(response: httpx.Response) -> str:
    if not response.has_redirect_location:
        response.raise_for_status()
    return response.headers["Location"]
