from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.base import Page
from app.schemas.events import CalendarEventPublic
from app.services.calendar.agenda import get_today_agenda

router = APIRouter(tags=["events"])


@router.get("/events/today")
async def list_today_events(context: Context, user: CurrentUser) -> Page[CalendarEventPublic]:
    return await get_today_agenda(context, user)
