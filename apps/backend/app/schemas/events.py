from datetime import datetime

from pydantic import Field

from app.models.emails import Recipient
from app.models.events import EventAttendee
from app.schemas.base import SyncedResponse


class CalendarEventPublic(SyncedResponse):
    id: str
    subject: str
    start: datetime = Field(description="For an all-day event, midnight UTC of its date in every time zone.")
    end: datetime
    is_all_day: bool
    is_private: bool
    location: str | None
    organizer: Recipient | None
    attendees: list[EventAttendee]
    join_url: str | None
