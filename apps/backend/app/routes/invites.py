from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentAdmin
from app.schemas.base import Page
from app.schemas.team import InviteCreate, InvitePublic
from app.services import invites

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(
    context: Context, admin: CurrentAdmin, cursor: str | None = None
) -> Page[InvitePublic]:
    return await invites.list_invites(context, admin.org_id, cursor)


@router.post("/invites", status_code=HTTPStatus.CREATED)
async def create_invite(context: Context, admin: CurrentAdmin, request: InviteCreate) -> InvitePublic:
    return await invites.create_invite(context, admin, request)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(context: Context, admin: CurrentAdmin, invite_id: UUID) -> InvitePublic:
    return await invites.resend_invite(context, admin, invite_id)


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invite(context: Context, admin: CurrentAdmin, invite_id: UUID) -> None:
    await invites.revoke_invite(context, admin, invite_id)
