from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from typing import Unpack

from dev.fakes.exchange.composition import MessageFields, compose_mime, format_recipient
from dev.fakes.exchange.conversion import convert_mime
from dev.fakes.exchange.event import Event, EventFields
from dev.fakes.exchange.mailbox import LoggedRequest, MailboxBehavior, ResponseHold
from dev.fakes.exchange.message import MailFolderId, Message
from dev.fakes.faults import Fault
from dev.fakes.schema import JsonObject
from dev.fakes.services import FakeServices

DEFAULT_CORRESPONDENT = "Maya Okafor <maya@partner.example>"
DEFAULT_FIELDS: MessageFields = {"subject": "Project update", "text": "The rollout is on schedule."}


class MailboxDriver:
    """Changes a mailbox from outside Clearday: as a sender, as its user in Outlook, or as the provider."""

    def __init__(self, fakes: FakeServices, email: str) -> None:
        self._fakes = fakes
        self._mailbox = fakes.get_mailbox(email)
        self._owner = format_recipient(self._mailbox.owner)
        self.email = self._mailbox.account.email

    @property
    def behavior(self) -> MailboxBehavior:
        return self._mailbox.behavior

    @property
    def deliveries(self) -> list[EmailMessage]:
        return [delivery.parse_message() for delivery in self._mailbox.deliveries]

    @property
    def delivered_recipients(self) -> list[list[str]]:
        """The envelope recipients of each delivery, which include Bcc."""
        return [delivery.recipients for delivery in self._mailbox.deliveries]

    @property
    def requests(self) -> list[LoggedRequest]:
        return list(self._mailbox.requests)

    def clear_requests(self) -> None:
        self._mailbox.requests.clear()

    def get_message(self, message_id: str) -> Message:
        return self._mailbox.messages[message_id]

    def list_messages(self, mail_folder_id: MailFolderId = "inbox") -> list[Message]:
        return self._mailbox.list_messages(mail_folder_id)

    def deliver_message(self, **fields: Unpack[MessageFields]) -> Message:
        return self._add_composed("inbox", {"sender": DEFAULT_CORRESPONDENT, "to": [self._owner], **fields})

    def add_sent(self, **fields: Unpack[MessageFields]) -> Message:
        return self._add_composed(
            "sentitems", {"sender": self._owner, "to": [DEFAULT_CORRESPONDENT], **fields}
        )

    def deliver_mime(
        self, raw_mime: bytes, mail_folder_id: MailFolderId = "inbox", received_at: datetime | None = None
    ) -> Message:
        return self._mailbox.add_message(convert_mime(raw_mime, mail_folder_id, received_at))

    def reply_to_message(self, message_id: str, text: str = "Thanks, that works for me.") -> Message:
        parent = self.get_message(message_id)
        recipients = parent.reply_to or ([parent.sender] if parent.sender else [])
        to = [format_recipient(recipient) for recipient in recipients]
        return self.add_sent(in_reply_to=message_id, to=to, text=text)

    def mark_read(self, message_id: str, is_read: bool = True) -> None:
        self._mailbox.set_read_state(self.get_message(message_id), is_read)

    def move_message(self, message_id: str, mail_folder_id: MailFolderId) -> None:
        self._mailbox.move_message(self.get_message(message_id), mail_folder_id)

    def delete_message(self, message_id: str) -> None:
        self.move_message(message_id, "deleteditems")

    def purge_message(self, message_id: str) -> None:
        self._mailbox.purge_message(self.get_message(message_id))

    def add_event(self, **fields: Unpack[EventFields]) -> Event:
        start = fields.get("start") or datetime.now(UTC)
        duration = timedelta(days=1) if fields.get("is_all_day") else timedelta(minutes=30)
        defaults = {
            "subject": "Team meeting",
            "start": start,
            "end": start + duration,
            "organizer": self._owner,
        }
        event = Event.model_validate({**defaults, **fields})
        self._mailbox.events[event.id] = event
        return event

    def delete_event(self, event_id: str) -> None:
        del self._mailbox.events[event_id]

    def arm_fault(self, fault: Fault, failure_count: int = 1) -> None:
        self._fakes.arm_fault(fault, self.email, failure_count)

    def script_delta_pages(self, pages: list[list[JsonObject]]) -> None:
        """The Inbox delta returns each of `pages` with a next link, before it continues as usual."""
        self._mailbox.scripted_delta_pages.extend(pages)

    def hold_next_delta(self) -> ResponseHold:
        hold = ResponseHold()
        self._mailbox.delta_holds.append(hold)
        return hold

    def release_sent_copies(self) -> None:
        self._mailbox.release_sent_copies()

    def _add_composed(self, mail_folder_id: MailFolderId, fields: MessageFields) -> Message:
        parent = self.get_message(fields["in_reply_to"]) if "in_reply_to" in fields else None
        defaults = DEFAULT_FIELDS.copy()
        if parent:
            defaults["subject"] = f"Re: {(parent.subject or '').removeprefix('Re: ')}"
        raw_mime = compose_mime(defaults | fields, parent)
        message = self.deliver_mime(raw_mime, mail_folder_id, fields.get("received_at"))
        message.is_read = fields.get("is_read", message.is_read)
        return message
