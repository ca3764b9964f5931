from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_feed_index
from app.models.emails import Recipient


class EventAttendee(Recipient):
    # Graph's value: none, notResponded, organizer, accepted, tentativelyAccepted or declined.
    response: str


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
    organizer: Recipient | None = Field(default=None, sa_type=JSONB)
    attendees: list[EventAttendee] = Field(default_factory=list, sa_type=JSONB)
    join_url: str | None = None
