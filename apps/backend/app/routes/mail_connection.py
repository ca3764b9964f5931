from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.auth import AuthorizationCompletion, AuthorizationStart, MailConsentLinks
from app.schemas.mail_connections import MailConnectionPublic
from app.services import mail_connections

router = APIRouter(tags=["mail connection"])


@router.post("/mail/connect")
async def start_mail_consent(
    context: Context, user: CurrentUser, start: AuthorizationStart
) -> MailConsentLinks:
    return await mail_connections.start_mail_consent(context, user, start)


@router.post("/mail/connect/callback")
async def complete_mail_consent(
    context: Context, user: CurrentUser, completion: AuthorizationCompletion
) -> MailConnectionPublic:
    connection = await mail_connections.complete_mail_consent(context, user, completion)
    return MailConnectionPublic.model_validate(connection)


@router.delete("/mail/connect", status_code=HTTPStatus.NO_CONTENT)
async def disconnect_mailbox(context: Context, user: CurrentUser) -> None:
    await mail_connections.disconnect_mailbox(context, user.id)
