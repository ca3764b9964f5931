"""The parts of Graph's JSON resources that Clearday reads."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AwareDatetime,
    Base64Bytes,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

from app.text import clean_text

Item = TypeVar("Item")


def _remove_unstorable_characters(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


Text = Annotated[str, BeforeValidator(_remove_unstorable_characters)]


class GraphResource(BaseModel):
    """A null or malformed optional field takes its default, so that it never costs the whole resource."""

    model_config = ConfigDict(alias_generator=to_camel)

    @field_validator("*", mode="wrap")
    @classmethod
    def use_default_if_invalid(
        cls, value: object, handler: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        try:
            return handler(value)
        except ValidationError:
            if info.field_name is None or cls.model_fields[info.field_name].is_required():
                raise
            raise PydanticUseDefault from None


class GraphPage(GraphResource, Generic[Item]):
    value: list[Item]
    next_link: str | None = Field(default=None, alias="@odata.nextLink")
    delta_link: str | None = Field(default=None, alias="@odata.deltaLink")


class EmailAddress(GraphResource):
    name: Text = ""
    address: Text = ""


class Recipient(GraphResource):
    email_address: EmailAddress = EmailAddress()


class ItemBody(GraphResource):
    content_type: Text = "html"
    content: Text = ""


class MessageHeader(GraphResource):
    name: Text = ""
    value: Text = ""


class GraphMessage(GraphResource):
    """A message, or a delta entry: a removal has only `removed`, and a read change only `is_read`."""

    id: Text = ""
    odata_type: Text = Field(default="", alias="@odata.type")
    removed: dict[str, object] | None = Field(default=None, alias="@removed")
    is_read: bool | None = None
    received_date_time: AwareDatetime | None = None
    conversation_id: Text = ""
    conversation_index: Base64Bytes = b""
    internet_message_id: Text = ""
    from_recipient: Recipient = Field(default=Recipient(), alias="from")
    to_recipients: list[Recipient] = []
    cc_recipients: list[Recipient] = []
    bcc_recipients: list[Recipient] = []
    reply_to: list[Recipient] = []
    subject: Text = ""
    body_preview: Text = ""
    body: ItemBody = ItemBody()
    has_attachments: bool = False
    internet_message_headers: list[MessageHeader] = []


class GraphAttachment(GraphResource):
    id: Text
    odata_type: Text = Field(default="#microsoft.graph.fileAttachment", alias="@odata.type")
    name: Text = ""
    content_type: Text = ""
    size: int = 0
    is_inline: bool = False
    content_id: Text = ""

    @property
    def is_outlook_item(self) -> bool:
        return self.odata_type == "#microsoft.graph.itemAttachment"

    @property
    def is_cloud_link(self) -> bool:
        return self.odata_type == "#microsoft.graph.referenceAttachment"


class EventTime(GraphResource):
    date_time: datetime

    @property
    def utc_date_time(self) -> datetime:
        # The value has no offset: it is in the zone that the request named, which is always UTC.
        return self.date_time.replace(tzinfo=UTC)


class EventLocation(GraphResource):
    display_name: Text = ""


class ResponseStatus(GraphResource):
    response: Text = "none"


class Attendee(Recipient):
    type: Text = "required"
    status: ResponseStatus = ResponseStatus()


class OnlineMeeting(GraphResource):
    join_url: Text = ""


class GraphEvent(GraphResource):
    id: Text
    start: EventTime
    end: EventTime
    subject: Text = ""
    is_all_day: bool = False
    is_cancelled: bool = False
    sensitivity: Text = "normal"
    location: EventLocation = EventLocation()
    response_status: ResponseStatus = ResponseStatus()
    organizer: Recipient = Recipient()
    attendees: list[Attendee] = []
    online_meeting: OnlineMeeting = OnlineMeeting()


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
