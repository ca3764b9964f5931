"""Keeps the stored events equal to the next week of the user's calendar."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select

from app.clock import get_utc_now
from app.integrations.graph.calendar import fetch_events
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphError, GraphThrottledError
from app.integrations.graph.resources import GraphEvent
from app.models.events import CalendarEvent, EventAttendee
from app.services.mail.conversion import EMPTY_SUBJECT, convert_recipient, normalize_line
from app.services.mail.sync_lease import SyncLease

# Each side has an extra day, since a local day and an all-day event's date differ from the UTC day.
PAST_DAY_COUNT = 2
FUTURE_DAY_COUNT = 9
MAX_ATTENDEE_COUNT = 100
PRIVATE_SENSITIVITIES = {"personal", "private", "confidential"}

logger = structlog.get_logger()


async def sync_calendar(lease: SyncLease, graph: GraphClient) -> None:
    midnight = get_utc_now().replace(hour=0, minute=0, second=0, microsecond=0)
    try:
        graph_events = await fetch_events(
            graph, midnight - timedelta(days=PAST_DAY_COUNT), midnight + timedelta(days=FUTURE_DAY_COUNT)
        )
    except GraphThrottledError:
        raise
    except GraphError as error:
        # The stored events stay, and mail keeps syncing for a user whose calendar cannot be read.
        logger.warning("calendar_not_synced", reason=str(error))
        return
    events = {event.id: _convert_event(event, lease.user_id) for event in graph_events if _is_attended(event)}
    async with lease.context.database.open_session() as session:
        stored_events = await session.exec(
            select(CalendarEvent).where(CalendarEvent.user_id == lease.user_id)
        )
        stored_values = {event.id: _get_synced_values(event) for event in stored_events}

    removed_ids = stored_values.keys() - events.keys()
    changed_events = [
        event for event in events.values() if _get_synced_values(event) != stored_values.get(event.id)
    ]
    if not removed_ids and not changed_events:
        return
    async with lease.begin_user_transaction() as transaction:
        await transaction.delete_where(CalendarEvent, col(CalendarEvent.id).in_(removed_ids))
        for event in changed_events:
            is_stored = event.id in stored_values
            transaction.save_row(await transaction.session.merge(event) if is_stored else event)


def _is_attended(event: GraphEvent) -> bool:
    return not event.is_cancelled and event.response_status.response != "declined"


def _get_synced_values(event: CalendarEvent) -> dict[str, object]:
    return event.model_dump(exclude={"version"})


def _convert_event(event: GraphEvent, user_id: UUID) -> CalendarEvent:
    organizer = convert_recipient(event.organizer)
    join_url = event.online_meeting.join_url
    people = [attendee for attendee in event.attendees if attendee.type != "resource"]
    return CalendarEvent(
        user_id=user_id,
        id=event.id,
        subject=normalize_line(event.subject) or EMPTY_SUBJECT,
        start=event.start.utc_date_time,
        end=event.end.utc_date_time,
        is_all_day=event.is_all_day,
        is_private=event.sensitivity in PRIVATE_SENSITIVITIES,
        location=normalize_line(event.location.display_name) or None,
        organizer=organizer if organizer["address"] else None,
        attendees=[
            EventAttendee(**convert_recipient(attendee), response=attendee.status.response)
            for attendee in people[:MAX_ATTENDEE_COUNT]
        ],
        # Whoever sends the invitation chooses this URL, and the app opens it on a tap.
        join_url=join_url if join_url.lower().startswith("https://") else None,
    )
