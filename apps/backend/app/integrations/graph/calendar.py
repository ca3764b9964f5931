from datetime import datetime
from urllib.parse import urlencode

from pydantic import OnErrorOmit

from app.integrations.graph.client import GraphClient
from app.integrations.graph.resources import GraphEvent, GraphPage, format_timestamp

# Large enough that a sync reads the calendar in one request.
EVENT_PAGE_SIZE = 500
EVENT_FIELDS = (
    "subject,start,end,isAllDay,isCancelled,sensitivity,location,responseStatus,organizer,attendees,"
    "onlineMeeting"
)

EventPage = GraphPage[OnErrorOmit[GraphEvent]]


async def fetch_events(graph: GraphClient, start: datetime, end: datetime) -> list[GraphEvent]:
    """Returns the events that overlap the range, with recurring ones expanded into occurrences."""
    options = {
        "startDateTime": format_timestamp(start),
        "endDateTime": format_timestamp(end),
        "$select": EVENT_FIELDS,
        "$top": EVENT_PAGE_SIZE,
    }
    events: list[GraphEvent] = []
    link: str | None = f"/me/calendar/calendarView?{urlencode(options, safe='$,:')}"
    while link:
        page = await graph.get(link, EventPage, headers={"Prefer": 'outlook.timezone="UTC"'})
        events += page.value
        link = page.next_link
    return events
