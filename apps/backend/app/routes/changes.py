from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.changes import ChangePage
from app.services.changes import get_change_page

router = APIRouter(tags=["changes"])


@router.get("/changes")
async def list_changes(context: Context, user: CurrentUser, cursor: str | None = None) -> ChangePage:
    return await get_change_page(context, user.id, cursor)
