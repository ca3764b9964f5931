import asyncio
from collections import deque
from dataclasses import dataclass, field
from secrets import token_bytes, token_urlsafe

from pydantic import Field

from dev.fakes.directory import Account
from dev.fakes.exchange.event import Event
from dev.fakes.exchange.message import Delivery, MailFolderId, Message, Recipient, generate_item_id
from dev.fakes.schema import CamelCaseModel, JsonObject

REQUEST_LOG_LENGTH = 10_000
CONVERSATION_INDEX_HEADER_SIZE = 22
CONVERSATION_INDEX_REPLY_SIZE = 5


class MailboxBehavior(CamelCaseModel):
    """Provider behaviour that Microsoft documents inconsistently or not at all."""

    keeps_id_after_send: bool = True
    delays_sent_copy: bool = False
    """While it is true, sent messages stay out of Sent Items until `release_sent_copies`."""
    omits_sent_headers: bool = False
    """Sent Items that were written in Outlook reportedly have no `internetMessageHeaders`."""
    delta_cap: int = 5000
    max_page_size: int = 1000
    retry_after_seconds: int = 1


class Removal(CamelCaseModel):
    message_id: str
    mail_folder_id: MailFolderId
    version: int


class ChangeLog(CamelCaseModel):
    id: str = Field(default_factory=token_urlsafe)
    """Delta cursors carry it, so a cursor of an earlier mailbox with the same address expires."""
    version: int = 0
    removals: list[Removal] = Field(default_factory=list)


@dataclass(frozen=True)
class LoggedRequest:
    method: str
    path: str
    query: dict[str, str]


@dataclass(frozen=True)
class ResponseHold:
    """`reached` is set once the response is built, and it is returned once `released` is set."""

    reached: asyncio.Event = field(default_factory=asyncio.Event)
    released: asyncio.Event = field(default_factory=asyncio.Event)


class Mailbox:
    """One account's messages and events. Each change to a message takes the next version."""

    def __init__(self, account: Account) -> None:
        self.account = account
        self.behavior = MailboxBehavior()
        self.change_log = ChangeLog()
        self.messages: dict[str, Message] = {}
        self.events: dict[str, Event] = {}
        self.deliveries: list[Delivery] = []
        self.scripted_delta_pages: list[list[JsonObject]] = []
        self.delta_holds: list[ResponseHold] = []
        self.requests: deque[LoggedRequest] = deque(maxlen=REQUEST_LOG_LENGTH)
        self.active_request_count = 0
        self._messages_by_internet_id: dict[str, Message] = {}

    @property
    def owner(self) -> Recipient:
        return Recipient(name=self.account.display_name, address=self.account.email)

    def list_messages(self, mail_folder_id: MailFolderId) -> list[Message]:
        return [message for message in self.messages.values() if message.mail_folder_id == mail_folder_id]

    def add_message(self, message: Message) -> Message:
        if not message.conversation_id:
            self._assign_conversation(message)
        message.version = message.arrival_version = self._increment_version()
        self.index_message(message)
        return message

    def index_message(self, message: Message) -> None:
        self.messages[message.id] = message
        self._messages_by_internet_id[message.internet_message_id] = message
        # Two replies to a message that this mailbox never held still share a conversation.
        for reference in message.references:
            self._messages_by_internet_id.setdefault(reference, message)

    def record_update(self, message: Message) -> None:
        message.version = self._increment_version()

    def set_read_state(self, message: Message, is_read: bool) -> None:
        if message.is_read != is_read:
            message.is_read = is_read
            self.record_update(message)

    def move_message(self, message: Message, mail_folder_id: MailFolderId) -> None:
        self._record_removal(message)
        message.mail_folder_id = mail_folder_id
        message.version = message.arrival_version = self._increment_version()

    def purge_message(self, message: Message) -> None:
        self._record_removal(message)
        del self.messages[message.id]

    def release_sent_copies(self) -> None:
        for message in self.list_messages("outbox"):
            sent_copy = message.model_copy(update={"is_draft": False, "mail_folder_id": "sentitems"})
            if not self.behavior.keeps_id_after_send:
                sent_copy.id = generate_item_id()
            self.purge_message(message)
            self.add_message(sent_copy)

    def _assign_conversation(self, message: Message) -> None:
        for internet_message_id in (*reversed(message.references), message.internet_message_id):
            if parent := self._messages_by_internet_id.get(internet_message_id):
                message.conversation_id = parent.conversation_id
                reply_suffix = token_bytes(CONVERSATION_INDEX_REPLY_SIZE)
                message.conversation_index = parent.conversation_index + reply_suffix
                return
        message.conversation_id = generate_item_id()
        message.conversation_index = token_bytes(CONVERSATION_INDEX_HEADER_SIZE)

    def _record_removal(self, message: Message) -> None:
        version = self._increment_version()
        removal = Removal(message_id=message.id, mail_folder_id=message.mail_folder_id, version=version)
        self.change_log.removals.append(removal)

    def _increment_version(self) -> int:
        self.change_log.version += 1
        return self.change_log.version
