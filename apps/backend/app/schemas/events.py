from datetime import datetime

from app.schemas.base import SyncedResponse


class CalendarEventPublic(SyncedResponse):
    id: str
    subject: str
    start: datetime
    end: datetime
    is_all_day: bool
    location: str | None
