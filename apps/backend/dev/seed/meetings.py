from calendar import SATURDAY
from datetime import UTC, date, datetime, time, timedelta

from pydantic import Field

from dev.fakes.driver import MailboxDriver
from dev.fakes.services import FakeServices
from dev.seed.files import SeedModel, read_data_file
from dev.seed.people import Person

# Meetings continue past today, so that a database stays useful for some weeks after it was seeded.
DAY_OFFSETS = range(-30, 31)


class Meeting(SeedModel):
    subject: str
    start: time | None = None
    """Without it, the meeting lasts all day."""
    duration_minutes: int = 30
    day_offset: int = 0
    """The day of one occurrence, counted from today."""
    interval_days: int | None = None
    location: str = ""
    join_url: str | None = None
    attendees: list[str] = Field(min_length=1)
    """The first attendee is the organizer."""

    def list_dates(self, today: date) -> list[date]:
        if self.interval_days is None:
            return [today + timedelta(days=self.day_offset)]
        dates = [
            today + timedelta(days=offset)
            for offset in DAY_OFFSETS
            if (offset - self.day_offset) % self.interval_days == 0
        ]
        return [day for day in dates if day == today or day.weekday() < SATURDAY]


class MeetingFile(SeedModel):
    meetings: list[Meeting]


def seed_meetings(fakes: FakeServices, people: dict[str, Person], now: datetime) -> None:
    for meeting in read_data_file("meetings.toml", MeetingFile).meetings:
        attendees = [people[key] for key in meeting.attendees]
        mailboxes = [MailboxDriver(fakes, person.email) for person in attendees if person.login_note]
        for day in meeting.list_dates(now.date()):
            for mailbox in mailboxes:
                add_occurrence(mailbox, meeting, attendees, day)


def add_occurrence(mailbox: MailboxDriver, meeting: Meeting, attendees: list[Person], day: date) -> None:
    if meeting.start is None:
        start, duration = datetime.combine(day, time(), UTC), timedelta(days=1)
    else:
        start = datetime.combine(day, meeting.start).astimezone()
        duration = timedelta(minutes=meeting.duration_minutes)
    mailbox.add_event(
        subject=meeting.subject,
        start=start,
        end=start + duration,
        is_all_day=meeting.start is None,
        is_recurring=meeting.interval_days is not None,
        location=meeting.location,
        join_url=meeting.join_url,
        organizer=attendees[0].address,
        attendees=[person.address for person in attendees],
    )
