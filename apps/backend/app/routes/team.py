from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentAdmin
from app.schemas.base import Page
from app.schemas.team import MemberPublic, MemberUpdate
from app.services import team

router = APIRouter(tags=["team"])


@router.get("/team")
async def list_members(
    context: Context, admin: CurrentAdmin, cursor: str | None = None
) -> Page[MemberPublic]:
    return await team.list_members(context, admin.org_id, cursor)


@router.patch("/team/{user_id}")
async def update_member(
    context: Context, admin: CurrentAdmin, user_id: UUID, changes: MemberUpdate
) -> MemberPublic:
    return MemberPublic.model_validate(await team.change_role(context, admin, user_id, changes.role))


@router.delete("/team/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(context: Context, admin: CurrentAdmin, user_id: UUID) -> None:
    await team.remove_member(context, admin, user_id)
