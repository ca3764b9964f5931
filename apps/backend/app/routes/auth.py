from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from app.integrations.entra import CALLBACK_PATH
from app.integrations.mail_consent import ADMIN_CONSENT_PATH
from app.routes.dependencies import Context, CurrentAuthentication
from app.schemas.auth import (
    AuthorizationCompletion,
    MicrosoftResponse,
    SignInLink,
    SignInResult,
    SignInStart,
)
from app.services import sign_in
from app.services.authorization_flows import store_provider_response
from app.services.templates import render_template

EXPIRED_LINK_NOTICE = ("This link has expired", "Go back to Clearday and try again.")
ADMIN_CONSENT_GRANTED_NOTICE = (
    "Clearday is approved",
    "People in your organization can now connect their mailbox. You can close this page.",
)
ADMIN_CONSENT_FAILED_NOTICE = (
    "Clearday wasn’t approved",
    "Nothing was changed. To approve it, open the link again and accept as a Microsoft 365 administrator.",
)

router = APIRouter(tags=["auth"])


@router.post("/auth/start")
async def start_sign_in(context: Context, request: Request, start: SignInStart) -> SignInLink:
    client_address = request.client.host if request.client else "unknown"
    return SignInLink(authorization_url=await sign_in.start_sign_in(context, start, client_address))


@router.post("/auth/callback")
async def complete_sign_in(context: Context, completion: AuthorizationCompletion) -> SignInResult:
    return await sign_in.complete_sign_in(context, completion)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context, authentication: CurrentAuthentication) -> None:
    await sign_in.sign_out(context, authentication)


@router.post(CALLBACK_PATH, status_code=HTTPStatus.SEE_OTHER, response_class=RedirectResponse)
async def receive_microsoft_response(
    context: Context, form: Annotated[MicrosoftResponse, Form()]
) -> Response:
    app_url = await store_provider_response(context, form)
    if app_url is None:
        return _render_notice(EXPIRED_LINK_NOTICE, HTTPStatus.BAD_REQUEST)
    return RedirectResponse(app_url, HTTPStatus.SEE_OTHER)


@router.get(ADMIN_CONSENT_PATH, response_class=HTMLResponse)
async def show_admin_consent_result(error: str | None = None) -> Response:
    """Only informs the administrator: the query can be forged, so nothing is stored."""
    return _render_notice(
        ADMIN_CONSENT_FAILED_NOTICE if error else ADMIN_CONSENT_GRANTED_NOTICE, HTTPStatus.OK
    )


def _render_notice(notice: tuple[str, str], status_code: int) -> HTMLResponse:
    title, text = notice
    return HTMLResponse(render_template("notice_page.html", title=title, text=text), status_code)
