from datetime import UTC, date, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.context import AppContext
from app.models.events import CalendarEvent
from app.models.users import User
from app.schemas.base import Page
from app.schemas.events import CalendarEventPublic


async def get_today_agenda(context: AppContext, user: User) -> Page[CalendarEventPublic]:
    today = get_utc_now().astimezone(ZoneInfo(user.timezone)).date()
    async with context.database.open_session() as session:
        events = await list_events(session, user, today)
    return Page[CalendarEventPublic].model_validate({"items": events})


async def list_events(
    session: AsyncSession, user: User, first_day: date, day_count: int = 1
) -> list[CalendarEvent]:
    """Return the events on these local days, by start time."""
    is_all_day = col(CalendarEvent.is_all_day)
    events = await session.exec(
        select(CalendarEvent).where(
            CalendarEvent.user_id == user.id,
            or_(
                and_(is_all_day, _build_overlap_condition(first_day, day_count, UTC)),
                and_(~is_all_day, _build_overlap_condition(first_day, day_count, ZoneInfo(user.timezone))),
            ),
        )
    )
    return sorted(events, key=lambda event: (_get_local_start(event, user), not event.is_all_day, event.id))


def _get_local_start(event: CalendarEvent, user: User) -> datetime:
    return event.start.astimezone(UTC if event.is_all_day else ZoneInfo(user.timezone)).replace(tzinfo=None)


def _build_overlap_condition(first_day: date, day_count: int, timezone: tzinfo) -> ColumnElement[bool]:
    range_start = datetime.combine(first_day, time.min, timezone)
    range_end = range_start + timedelta(days=day_count)
    start, end = col(CalendarEvent.start), col(CalendarEvent.end)
    # The second alternative keeps an event of zero length that starts at midnight.
    return and_(start < range_end, or_(end > range_start, start >= range_start))
