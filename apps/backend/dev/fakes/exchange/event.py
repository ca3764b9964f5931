from typing import Literal

from pydantic import AwareDatetime, Field, with_config
from typing_extensions import TypedDict

from dev.fakes.exchange.message import generate_item_id
from dev.fakes.schema import CAMEL_CASE_CONFIG, CamelCaseModel

EventResponse = Literal["none", "organizer", "accepted", "tentativelyAccepted", "declined", "notResponded"]
Sensitivity = Literal["normal", "personal", "private", "confidential"]


class Event(CamelCaseModel):
    id: str = Field(default_factory=generate_item_id)
    subject: str | None
    start: AwareDatetime
    end: AwareDatetime
    is_all_day: bool = False
    location: str = ""
    organizer: str
    attendees: list[str] = Field(default_factory=list)
    join_url: str | None = None
    is_cancelled: bool = False
    is_recurring: bool = False
    response: EventResponse = "accepted"
    sensitivity: Sensitivity = "normal"


@with_config(CAMEL_CASE_CONFIG)
class EventFields(TypedDict, total=False):
    """An all-day event takes midnight UTC of its first date as `start`, and an exclusive `end`."""

    subject: str | None
    start: AwareDatetime
    end: AwareDatetime
    is_all_day: bool
    location: str
    organizer: str
    attendees: list[str]
    join_url: str | None
    is_cancelled: bool
    is_recurring: bool
    response: EventResponse
    sensitivity: Sensitivity
