from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.users import ProfilePublic, ProfileUpdate
from app.services import profiles

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> ProfilePublic:
    return ProfilePublic.model_validate(user)


@router.patch("/me")
async def update_profile(context: Context, user: CurrentUser, changes: ProfileUpdate) -> ProfilePublic:
    return ProfilePublic.model_validate(await profiles.update_profile(context, user.id, changes))
