"""Usage figures for one user or a whole organization, from stored activity and in at most three queries."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import NotFoundError
from app.models.activity import ActivityEvent, ActivityTotal, ActivityType, DailyUsage
from app.models.users import User, UserRole, UserStatus
from app.schemas.analytics import AnalyticsPublic, DailyMessageCount, MemberUsage, TimeSavedTerm
from app.services.streaks import calculate_streaks

MINUTES_SAVED_PER_EVENT = {
    ActivityType.CHAT_REPLY: 2.0,
    ActivityType.EMAIL_TRIAGED: 0.5,
    ActivityType.AI_DRAFT_SENT: 4.0,
    ActivityType.NOTE_CREATED: 1.0,
}

CONVERSATION_SUM = func.coalesce(func.sum(DailyUsage.conversation_count), 0)
USER_MESSAGE_SUM = func.coalesce(func.sum(DailyUsage.user_message_count), 0)
MESSAGE_SUM = func.coalesce(func.sum(DailyUsage.user_message_count + DailyUsage.assistant_message_count), 0)


@dataclass(frozen=True)
class DayTotals:
    local_date: date
    conversation_count: int
    message_count: int
    user_message_count: int


@dataclass(frozen=True)
class EventCounts:
    this_week: Counter[ActivityType] = field(default_factory=Counter)
    all_time: Counter[ActivityType] = field(default_factory=Counter)


async def get_analytics(
    context: AppContext, viewer: User, *, day_count: int, is_organization_view: bool
) -> AnalyticsPublic:
    """Days and the week, which starts on Monday, follow the time zone of `viewer`."""
    if is_organization_view and viewer.role is not UserRole.ADMIN:
        raise NotFoundError
    timezone = ZoneInfo(viewer.timezone)
    today = get_utc_now().astimezone(timezone).date()
    week_start = datetime.combine(today - timedelta(days=today.weekday()), time.min, timezone)
    user_filter = _build_user_filter(viewer, is_organization_view)
    async with context.database.open_snapshot_session() as session:
        days = await _sum_usage_by_day(session, user_filter)
        counts_by_user_id = await _count_events_by_user(session, user_filter, week_start)
        members = (
            await _sum_usage_by_member(session, user_filter, counts_by_user_id)
            if is_organization_view
            else []
        )

    event_counts = EventCounts()
    for counts in counts_by_user_id.values():
        event_counts.this_week.update(counts.this_week)
        event_counts.all_time.update(counts.all_time)
    streaks = calculate_streaks((day.local_date for day in days if day.user_message_count), today)
    return AnalyticsPublic(
        conversation_count=sum(day.conversation_count for day in days),
        message_count=sum(day.message_count for day in days),
        current_streak=streaks.current,
        best_streak=streaks.best,
        minutes_saved_this_week=_calculate_minutes_saved(event_counts.this_week),
        minutes_saved_all_time=_calculate_minutes_saved(event_counts.all_time),
        time_saved=_build_time_saved_terms(event_counts),
        messages_per_day=_build_chart(days, today, day_count),
        members=members,
    )


def _build_user_filter(viewer: User, is_organization_view: bool) -> ColumnElement[bool]:
    if is_organization_view:
        return and_(User.org_id == viewer.org_id, User.status == UserStatus.ACTIVE)
    return col(User.id) == viewer.id


async def _sum_usage_by_day(session: AsyncSession, user_filter: ColumnElement[bool]) -> list[DayTotals]:
    rows = await session.exec(
        select(col(DailyUsage.local_date), CONVERSATION_SUM, MESSAGE_SUM, USER_MESSAGE_SUM)
        .join(User)
        .where(user_filter)
        .group_by(col(DailyUsage.local_date))
    )
    return [DayTotals(*row) for row in rows]


async def _count_events_by_user(
    session: AsyncSession, user_filter: ColumnElement[bool], week_start: datetime
) -> defaultdict[UUID, EventCounts]:
    this_week_count = (
        select(func.count())
        .where(
            ActivityEvent.user_id == ActivityTotal.user_id,
            ActivityEvent.type == ActivityTotal.type,
            ActivityEvent.at >= week_start,
        )
        .scalar_subquery()
    )
    rows = await session.exec(
        select(ActivityTotal.user_id, col(ActivityTotal.type), this_week_count, ActivityTotal.event_count)
        .join(User)
        .where(user_filter)
    )
    counts_by_user_id: defaultdict[UUID, EventCounts] = defaultdict(EventCounts)
    for user_id, activity_type, this_week, all_time in rows:
        counts_by_user_id[user_id].this_week[activity_type] = this_week
        counts_by_user_id[user_id].all_time[activity_type] = all_time
    return counts_by_user_id


async def _sum_usage_by_member(
    session: AsyncSession, user_filter: ColumnElement[bool], counts_by_user_id: defaultdict[UUID, EventCounts]
) -> list[MemberUsage]:
    rows = await session.exec(
        select(User, CONVERSATION_SUM, MESSAGE_SUM)
        .outerjoin(DailyUsage)
        .where(user_filter)
        .group_by(col(User.id))
        .order_by(func.lower(User.display_name), col(User.id))
    )
    return [
        MemberUsage(
            id=user.id,
            display_name=user.display_name,
            email=user.email,
            conversation_count=conversation_count,
            message_count=message_count,
            minutes_saved_this_week=_calculate_minutes_saved(counts_by_user_id[user.id].this_week),
            minutes_saved_all_time=_calculate_minutes_saved(counts_by_user_id[user.id].all_time),
        )
        for user, conversation_count, message_count in rows
    ]


def _calculate_minutes_saved(event_counts: Counter[ActivityType]) -> float:
    return sum(
        MINUTES_SAVED_PER_EVENT[activity_type] * count for activity_type, count in event_counts.items()
    )


def _build_time_saved_terms(event_counts: EventCounts) -> list[TimeSavedTerm]:
    return [
        TimeSavedTerm(
            type=activity_type,
            minutes_per_event=minutes,
            event_count_this_week=event_counts.this_week[activity_type],
            event_count_all_time=event_counts.all_time[activity_type],
        )
        for activity_type, minutes in MINUTES_SAVED_PER_EVENT.items()
    ]


def _build_chart(days: list[DayTotals], today: date, day_count: int) -> list[DailyMessageCount]:
    counts_by_date = {day.local_date: day.message_count for day in days}
    dates = [today - timedelta(days=offset) for offset in reversed(range(day_count))]
    return [
        DailyMessageCount(date=local_date, message_count=counts_by_date.get(local_date, 0))
        for local_date in dates
    ]
