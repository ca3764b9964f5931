from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query

from dev.fakes.exchange.conversion import parse_recipients
from dev.fakes.exchange.event import Event
from dev.fakes.graph.access import Call
from dev.fakes.graph.query import apply_select, build_page
from dev.fakes.graph.serialization import serialize_recipient
from dev.fakes.schema import JsonObject

router = APIRouter()


@router.get("/me/calendar/calendarView")
async def list_calendar_view(
    call: Call,
    start: Annotated[datetime, Query(alias="startDateTime")],
    end: Annotated[datetime, Query(alias="endDateTime")],
) -> JsonObject:
    start, end = (bound.replace(tzinfo=bound.tzinfo or UTC) for bound in (start, end))
    # Graph promises no order, so the events are left in order of creation.
    events = [event for event in call.mailbox.events.values() if event.start < end and event.end > start]
    select = call.request.query_params.get("$select", "")
    return build_page(call, events, lambda event: apply_select(serialize_event(event), select))


def serialize_event(event: Event) -> JsonObject:
    attendees = [
        serialize_recipient(attendee) | {"type": "required", "status": {"response": "accepted"}}
        for attendee in parse_recipients(", ".join(event.attendees))
    ]
    return {
        "id": event.id,
        "type": "occurrence" if event.is_recurring else "singleInstance",
        "subject": event.subject,
        "start": serialize_event_time(event.start),
        "end": serialize_event_time(event.end),
        "isAllDay": event.is_all_day,
        "isCancelled": event.is_cancelled,
        "sensitivity": event.sensitivity,
        "location": {"displayName": event.location},
        "responseStatus": {"response": event.response},
        "organizer": serialize_recipient(parse_recipients(event.organizer)[0]),
        "attendees": attendees,
        "onlineMeeting": {"joinUrl": event.join_url} if event.join_url else None,
    }


def serialize_event_time(timestamp: datetime) -> JsonObject:
    return {"dateTime": f"{timestamp.astimezone(UTC):%Y-%m-%dT%H:%M:%S}.0000000", "timeZone": "UTC"}
