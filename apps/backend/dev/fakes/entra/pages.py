"""The pages that a user sees: account picker, consent and administrator consent."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from secrets import token_urlsafe
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, Form, HTTPException, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader

from dev.fakes.directory import Account
from dev.fakes.entra.authorization import CLIENT_ID, AuthorizationCode, AuthorizationRequest, ConsentDecision
from dev.fakes.services import Fakes, FakeServices

CODE_LIFETIME = timedelta(minutes=10)
PERMISSION_LABELS = {
    "User.Read": "Sign you in and read your profile",
    "Mail.ReadWrite": "Read and update your mail",
    "Mail.Send": "Send mail as you",
    "Calendars.Read": "Read your calendars",
    "https://outlook.office.com/SMTP.Send": "Send mail as you through SMTP",
}
CONSENT_DECLINED = {
    "error": "access_denied",
    "error_description": "AADSTS65004: User declined to consent to access the app.",
}
ADMIN_CONSENT_REQUIRED = {
    "error": "access_denied",
    "error_description": "AADSTS90094: The grant requires admin permission.",
}

router = APIRouter()
templates = Environment(loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True)


async def read_authorization_request(
    request: Annotated[AuthorizationRequest, Query()],
) -> AuthorizationRequest:
    if request.client_id != CLIENT_ID:
        raise HTTPException(400, f"AADSTS700016: Application '{request.client_id}' was not found.")
    return request


ValidRequest = Annotated[AuthorizationRequest, Depends(read_authorization_request)]
FormEmail = Annotated[str, Form()]
FormDecision = Annotated[ConsentDecision | None, Form()]


@router.get("/{tenant}/oauth2/v2.0/authorize")
@router.get("/{tenant}/v2.0/adminconsent")
async def show_first_page(fakes: Fakes, request: ValidRequest) -> Response:
    if request.login_hint and request.resource_scopes and request.prompt != "select_account":
        return render_consent_page(request, fakes.directory.get_account(request.login_hint))
    return render_account_picker(fakes, request)


@router.post("/{tenant}/oauth2/v2.0/authorize")
async def submit_authorization(
    fakes: Fakes, request: ValidRequest, email: FormEmail = "", decision: FormDecision = None
) -> Response:
    if decision == "cancel":
        return redirect_to_client(request, CONSENT_DECLINED)
    if not email:
        return render_account_picker(fakes, request)
    account = fakes.directory.get_account(email)
    if request.resource_scopes and decision is None:
        return render_consent_page(request, account)
    if request.resource_scopes and (account.requires_admin_consent or decision == "return_without_approval"):
        return redirect_to_client(request, ADMIN_CONSENT_REQUIRED)

    code = token_urlsafe()
    expires_at = datetime.now(UTC) + CODE_LIFETIME
    fakes.authorization_codes[code] = AuthorizationCode(request, account.email, expires_at)
    return redirect_to_client(request, {"code": code})


@router.post("/{tenant}/v2.0/adminconsent")
async def submit_admin_consent(
    fakes: Fakes, request: ValidRequest, email: FormEmail = "", decision: FormDecision = None
) -> Response:
    if not email:
        return render_account_picker(fakes, request)
    account = fakes.directory.get_account(email)
    if decision is None:
        return render_consent_page(request, account, is_admin_consent=True)

    # Entra reports admin_consent=True even alongside an error.
    parameters = {"admin_consent": "True", "tenant": account.tenant_id}
    if decision != "accept":
        return redirect_to_client(request, parameters | CONSENT_DECLINED)
    fakes.directory.grant_admin_consent(account.tenant_id)
    return redirect_to_client(request, parameters)


def render_account_picker(fakes: FakeServices, request: AuthorizationRequest) -> HTMLResponse:
    accounts = [
        account
        for account in fakes.directory.accounts.values()
        if account.picker_note or account.email == request.login_hint
    ]
    return HTMLResponse(templates.get_template("account_picker.html").render(accounts=accounts))


def render_consent_page(
    request: AuthorizationRequest, account: Account, *, is_admin_consent: bool = False
) -> HTMLResponse:
    is_blocked = account.requires_admin_consent and not is_admin_consent
    template = templates.get_template("approval_required.html" if is_blocked else "consent.html")
    permissions = [label for scope, label in PERMISSION_LABELS.items() if scope in request.resource_scopes]
    return HTMLResponse(
        template.render(account=account, permissions=permissions, is_admin_consent=is_admin_consent)
    )


def redirect_to_client(request: AuthorizationRequest, parameters: dict[str, str]) -> Response:
    if request.state:
        parameters = parameters | {"state": request.state}
    if request.response_mode == "form_post":
        template = templates.get_template("form_post.html")
        return HTMLResponse(template.render(redirect_uri=request.redirect_uri, parameters=parameters))
    return RedirectResponse(str(httpx.URL(request.redirect_uri).copy_merge_params(parameters)), 302)
