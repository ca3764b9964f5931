from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from app.integrations.graph.errors import GraphRejectedError
from app.models.users import User
from app.services.calendar.agenda import list_events

TOMORROW = datetime.now(UTC).date() + timedelta(days=1)


async def sync_today_events(member):
    await member.sync_mail()
    response = await member.client.get("/events/today")
    return response.json()["items"]


async def list_days_with_events(context, member, timezone):
    """Return the local days around TOMORROW on which the agenda is not empty."""
    await member.client.patch("/me", json={"timezone": timezone})
    await member.sync_mail()
    days = [TOMORROW + timedelta(days=offset) for offset in (-1, 0, 1)]
    async with context.database.open_session() as session:
        user = await session.get(User, member.user_id)
        return [day for day in days if await list_events(session, user, day)]


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
async def test_all_day_event_is_on_its_own_date_only(context, member, timezone):
    member.mailbox.add_event(start=datetime.combine(TOMORROW, time.min, UTC), is_all_day=True)

    assert await list_days_with_events(context, member, timezone) == [TOMORROW]


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
@pytest.mark.parametrize("start_time", [time(0, 0), time(23, 30)])
async def test_timed_event_is_on_its_local_date_only(context, member, timezone, start_time):
    member.mailbox.add_event(start=datetime.combine(TOMORROW, start_time, ZoneInfo(timezone)))

    assert await list_days_with_events(context, member, timezone) == [TOMORROW]


async def test_event_has_its_location_attendees_and_join_url(member):
    join_url = "https://teams.example/meeting"
    member.mailbox.add_event(location="Room 4", attendees=["Maya <maya@partner.example>"], join_url=join_url)

    [event] = await sync_today_events(member)

    assert (event["location"], event["attendees"][0]["name"], event["joinUrl"]) == (
        "Room 4",
        "Maya",
        join_url,
    )


async def test_join_url_without_https_is_dropped(member):
    member.mailbox.add_event(join_url="tel:5550100")

    [event] = await sync_today_events(member)

    assert event["joinUrl"] is None


@pytest.mark.parametrize("fields", [{"is_cancelled": True}, {"response": "declined"}])
async def test_cancelled_and_declined_events_are_omitted(member, fields):
    member.mailbox.add_event(**fields)

    assert await sync_today_events(member) == []


async def test_changed_event_is_updated(member):
    graph_event = member.mailbox.add_event(location="Room 4")
    await member.sync_mail()
    graph_event.location = ""

    [event] = await sync_today_events(member)

    assert event["location"] is None


async def test_deleted_event_is_removed(member):
    graph_event = member.mailbox.add_event()
    await member.sync_mail()
    member.mailbox.delete_event(graph_event.id)

    assert await sync_today_events(member) == []


async def test_unreadable_calendar_does_not_fail_the_mail_sync(client, monkeypatch):
    async def deny_access(graph, start, end):
        raise GraphRejectedError(403, "ErrorAccessDenied")

    monkeypatch.setattr("app.services.calendar.sync.fetch_events", deny_access)

    response = await client.post("/mail/sync")

    assert response.status_code == 200
