from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, assume, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import event
from sqlmodel import text

from app.models.activity import ActivityType
from app.models.users import User
from app.services.activity import record_activity
from dev.usage import UsageDay, record_usage

# A day on which each zone changes its UTC offset, by an hour unless noted.
OFFSET_CHANGE_DATES = [
    ("America/Los_Angeles", date(2027, 3, 14)),
    ("America/Los_Angeles", date(2027, 11, 7)),
    ("Europe/Lisbon", date(2027, 3, 28)),
    ("Europe/Lisbon", date(2027, 10, 31)),
    ("Pacific/Auckland", date(2027, 4, 4)),
    ("Pacific/Chatham", date(2027, 9, 26)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),  # 30 minutes
    ("America/Havana", date(2027, 3, 14)),  # skips midnight
]
INSERT_DAILY_USAGE = """
    INSERT INTO daily_usage
        (user_id, local_date, conversation_count, user_message_count, assistant_message_count)
    SELECT id, current_date - days_ago, 1, 1, 1 FROM users, generate_series(0, 364) days_ago
"""
INSERT_WEEKLY_EVENTS = """
    INSERT INTO activity_events (user_id, type, id, at)
    SELECT id, 'chat_reply', days_ago, current_date - days_ago FROM users, generate_series(0, 364, 7) days_ago
"""
INSERT_TOTALS = """
    INSERT INTO activity_totals (user_id, type, event_count)
    SELECT user_id, type, count(*) FROM activity_events GROUP BY user_id, type
"""

local_times = st.sampled_from([time(0, 0), time(2, 30), time(23, 59)]) | st.times()


def is_skipped(wall_time):
    """Whether clocks jump over `wall_time`, so that no message can be written then."""
    return wall_time.astimezone(UTC).astimezone(wall_time.tzinfo) != wall_time


async def add_usage(context, member, *days):
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        await record_usage(transaction, "UTC", list(days))


async def get_analytics(member, **parameters):
    return (await member.client.get("/analytics", params=parameters)).raise_for_status().json()


async def send_chat_message(member):
    conversation_id = uuid4()
    body = {"id": str(uuid4()), "content": "Hello"}
    (await member.client.post(f"/chats/{conversation_id}/messages", json=body)).raise_for_status()
    return conversation_id


async def count_statements(context, request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(context.database.engine.sync_engine, "before_cursor_execute", record_statement)
    await request
    event.remove(context.database.engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def add_members_with_a_year_of_activity(context, admin, member_count):
    async with context.database.begin_transaction() as transaction:
        org_id = (await transaction.session.get_one(User, admin.user_id)).org_id
        transaction.session.add_all(
            User(
                org_id=org_id,
                external_auth_id=f"t:{index}",
                email=f"{index}@contoso.example",
                display_name="Sam",
            )
            for index in range(member_count)
        )
        await transaction.session.flush()
        for statement in (INSERT_DAILY_USAGE, INSERT_WEEKLY_EVENTS, INSERT_TOTALS):
            await transaction.session.exec(text(statement))


async def test_first_chat_counts_one_conversation_and_two_messages(member):
    await send_chat_message(member)

    analytics = await get_analytics(member)

    assert (analytics["conversationCount"], analytics["messageCount"]) == (1, 2)


async def test_deleting_a_conversation_changes_no_figure(member):
    conversation_id = await send_chat_message(member)
    expected = await get_analytics(member)

    await member.client.delete(f"/chats/{conversation_id}")

    assert await get_analytics(member) == expected


@pytest.mark.parametrize(
    ("field", "expected_minutes"),
    [("user_message_count", 2), ("triaged_email_count", 0.5), ("ai_draft_count", 4), ("note_count", 1)],
)
async def test_each_activity_saves_its_minutes(context, member, field, expected_minutes):
    await add_usage(context, member, UsageDay(days_ago=30, **{field: 1}))

    assert (await get_analytics(member))["minutesSavedAllTime"] == expected_minutes


async def test_event_that_is_recorded_twice_saves_time_once(context, member):
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        await record_activity(transaction, ActivityType.NOTE_CREATED, "first")
        await record_activity(transaction, ActivityType.NOTE_CREATED, "first", "second")

    assert (await get_analytics(member))["minutesSavedAllTime"] == 2


async def test_week_starts_on_monday_in_the_members_time_zone(context, time_machine, create_member):
    monday = datetime(2027, 1, 11, tzinfo=ZoneInfo("Pacific/Auckland"))
    time_machine.move_to(monday + timedelta(hours=1))
    member = await create_member(is_connected=False)
    await member.client.patch("/me", json={"timezone": "Pacific/Auckland"})
    async with context.database.begin_user_transaction(member.user_id) as transaction:
        for at in (monday - timedelta(seconds=1), monday):
            await record_activity(transaction, ActivityType.NOTE_CREATED, uuid4(), at=at)

    analytics = await get_analytics(member)

    assert (analytics["minutesSavedThisWeek"], analytics["minutesSavedAllTime"]) == (1, 2)


async def test_chart_ends_today_and_fills_days_without_messages(context, member):
    await add_usage(
        context, member, *(UsageDay(days_ago=days_ago, user_message_count=1) for days_ago in (0, 6, 7))
    )

    chart = (await get_analytics(member, dayCount=7))["messagesPerDay"]

    assert [day["messageCount"] for day in chart] == [2, 0, 0, 0, 0, 0, 2]


async def test_unsupported_range_is_refused(client):
    assert (await client.get("/analytics", params={"dayCount": 100_000})).status_code == 422


async def test_day_without_a_user_message_breaks_the_streak(context, member):
    chat_days = [UsageDay(days_ago=days_ago, user_message_count=1) for days_ago in (3, 2)]
    await add_usage(context, member, *chat_days, UsageDay(days_ago=1, note_count=1))

    analytics = await get_analytics(member)

    assert (analytics["currentStreak"], analytics["bestStreak"]) == (0, 2)


@seed(20270111)
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(offset_change=st.sampled_from(OFFSET_CHANGE_DATES), message_times=st.tuples(*[local_times] * 3))
async def test_streak_is_unbroken_across_a_daylight_saving_change(
    context, time_machine, create_member, offset_change, message_times
):
    zone_name, change_date = offset_change
    wall_times = [
        datetime.combine(change_date + timedelta(days=day_offset), message_time, ZoneInfo(zone_name))
        for day_offset, message_time in enumerate(message_times, start=-1)
    ]
    assume(not any(is_skipped(wall_time) for wall_time in wall_times))
    instants = [wall_time.astimezone(UTC) for wall_time in wall_times]
    time_machine.move_to(instants[0], tick=False)
    member = await create_member(is_connected=False)
    await member.client.patch("/me", json={"timezone": zone_name})

    for instant in instants:
        time_machine.move_to(instant, tick=False)
        await send_chat_message(member)

    assert (await get_analytics(member))["currentStreak"] == 3


async def test_personal_view_omits_colleagues(context, member, create_member):
    await add_usage(
        context, await create_member(is_connected=False), UsageDay(days_ago=0, user_message_count=1)
    )

    analytics = await get_analytics(member)

    assert (analytics["messageCount"], analytics["minutesSavedAllTime"], analytics["members"]) == (0, 0, [])


async def test_organization_view_lists_each_members_counts(context, member, create_member):
    colleague = await create_member("ben@contoso.example", is_connected=False)
    await add_usage(
        context, colleague, *(UsageDay(days_ago=days_ago, user_message_count=2) for days_ago in (0, 1))
    )

    members = (await get_analytics(member, org=1))["members"]

    counts = [(item["displayName"], item["messageCount"], item["minutesSavedAllTime"]) for item in members]
    assert counts == [("Alex Marin", 0, 0), ("Ben", 8, 8)]


async def test_organization_totals_cover_its_active_members_only(context, member, create_member):
    colleague, former_colleague = [await create_member(is_connected=False) for _ in range(2)]
    stranger = await create_member("amy@fabrikam.example", is_connected=False)
    for user in (member, colleague, former_colleague, stranger):
        await add_usage(context, user, UsageDay(days_ago=0, conversation_count=1))
    await member.client.delete(f"/team/{former_colleague.user_id}")

    assert (await get_analytics(member, org=1))["conversationCount"] == 2


async def test_organization_view_of_500_members_takes_as_many_queries_as_of_one(context, member):
    expected_count = await count_statements(context, get_analytics(member, org=1))
    await add_members_with_a_year_of_activity(context, member, 499)

    assert await count_statements(context, get_analytics(member, org=1)) == expected_count
