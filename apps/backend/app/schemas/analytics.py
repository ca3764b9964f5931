import datetime
from enum import IntEnum
from uuid import UUID

from app.models.activity import ActivityType
from app.schemas.base import ResponseModel


class ChartDayCount(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class TimeSavedTerm(ResponseModel):
    """One term of the time-saved formula."""

    type: ActivityType
    minutes_per_event: float
    event_count_this_week: int
    event_count_all_time: int


class DailyMessageCount(ResponseModel):
    date: datetime.date
    message_count: int


class UsageTotals(ResponseModel):
    conversation_count: int
    message_count: int
    minutes_saved_this_week: float
    minutes_saved_all_time: float


class MemberUsage(UsageTotals):
    id: UUID
    display_name: str
    email: str


class AnalyticsPublic(UsageTotals):
    current_streak: int
    best_streak: int
    time_saved: list[TimeSavedTerm]
    messages_per_day: list[DailyMessageCount]
    members: list[MemberUsage]
