from datetime import datetime

from sqlmodel import Field

from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_feed_index


class CalendarEvent(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "calendar_events"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.EVENTS

    id: str = Field(primary_key=True)
    subject: str
    # An all-day event stores midnight UTC of its dates, which are the same dates in every time zone.
    start: datetime
    end: datetime
    is_all_day: bool = False
    is_private: bool = False
    location: str | None = None
