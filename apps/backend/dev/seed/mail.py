from calendar import SATURDAY
from datetime import datetime, time, timedelta
from html import escape
from pathlib import Path

from pydantic import Field

from dev.fakes.driver import MailboxDriver
from dev.fakes.exchange.composition import MessageFields, compose_mime
from dev.fakes.exchange.conversion import convert_mime
from dev.fakes.exchange.message import Attachment, Message
from dev.fakes.services import FakeServices
from dev.seed.files import DATA_DIRECTORY, SeedModel, read_data_file
from dev.seed.people import Person

MAIL_FILE_NAMES = ("open_threads.toml", "settled_threads.toml", "updates.toml")
CONTENT_TYPES = {
    ".pdf": "application/pdf",
    ".png": "image/png",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


class SeedMessage(SeedModel):
    sender: str
    to: list[str] = Field(default_factory=lambda: ["alex"])
    cc: list[str] = Field(default_factory=list)
    subject: str | None = None
    weekdays_ago: int = 0
    at: time = time(9)
    minutes_ago: int | None = None
    """Replaces `weekdays_ago` and `at` for today's mail, which must not lie in the future."""
    text: str = ""
    html: str = ""
    attachments: list[str] = Field(default_factory=list)
    calendar: str | None = None
    headers: dict[str, str] = Field(default_factory=dict)
    is_read: bool = True

    def get_received_at(self, now: datetime) -> datetime:
        if self.minutes_ago is not None:
            return now - timedelta(minutes=self.minutes_ago)
        day = now.date()
        for _ in range(self.weekdays_ago):
            day -= timedelta(days=1)
            while day.weekday() >= SATURDAY:
                day -= timedelta(days=1)
        return datetime.combine(day, self.at).astimezone()


class Thread(SeedModel):
    subject: str
    messages: list[SeedMessage]


class MailFile(SeedModel):
    threads: list[Thread]


def seed_mail(fakes: FakeServices, people: dict[str, Person], now: datetime) -> None:
    for file_name in MAIL_FILE_NAMES:
        for thread in read_data_file(file_name, MailFile).threads:
            parent: Message | None = None
            for message in thread.messages:
                received_at = message.get_received_at(now)
                fields = build_message_fields(thread, message, people, parent)
                raw_mime = compose_mime(fields | {"received_at": received_at}, parent)
                distribute_message(fakes, people, message, raw_mime, received_at)
                parent = convert_mime(raw_mime, "inbox", received_at)


def distribute_message(
    fakes: FakeServices,
    people: dict[str, Person],
    message: SeedMessage,
    raw_mime: bytes,
    received_at: datetime,
) -> None:
    """Gives each test login that takes part its own copy."""
    for key in (message.sender, *message.to, *message.cc):
        if people[key].login_note:
            mailbox = MailboxDriver(fakes, people[key].email)
            is_sender = key == message.sender
            copy = mailbox.deliver_mime(raw_mime, "sentitems" if is_sender else "inbox", received_at)
            copy.is_read = is_sender or message.is_read


def build_message_fields(
    thread: Thread, message: SeedMessage, people: dict[str, Person], parent: Message | None
) -> MessageFields:
    body_html = convert_paragraphs_to_html(message.text) + message.html
    fields: MessageFields = {
        "sender": people[message.sender].address,
        "to": [people[key].address for key in message.to],
        "cc": [people[key].address for key in message.cc],
        "subject": message.subject or (f"Re: {thread.subject}" if parent else thread.subject),
        "html": body_html + (quote_message(parent) if parent else ""),
        "attachments": [read_attachment(file_name, body_html) for file_name in message.attachments],
        "headers": message.headers,
    }
    if message.calendar:
        fields["calendar"] = message.calendar
    return fields


def convert_paragraphs_to_html(text: str) -> str:
    paragraphs = [escape(paragraph).replace("\n", "<br>") for paragraph in text.strip().split("\n\n")]
    return "".join(f"<p>{paragraph}</p>" for paragraph in paragraphs if paragraph)


def quote_message(message: Message) -> str:
    """Appends the earlier message in Outlook's format."""
    headers = {
        "From": f"{message.sender.name} <{message.sender.address}>" if message.sender else "",
        "Sent": f"{message.received_at.astimezone():%A, %d %B %Y %H:%M}",
        "To": "; ".join(recipient.name for recipient in message.to),
        "Subject": message.subject or "",
    }
    lines = "<br>".join(f"<b>{name}:</b> {escape(value)}" for name, value in headers.items())
    return f'<hr><div id="divRplyFwdMsg">{lines}</div><div>{message.body_html}</div>'


def read_attachment(file_name: str, body_html: str) -> Attachment:
    return Attachment(
        name=file_name,
        content=(DATA_DIRECTORY / "attachments" / file_name).read_bytes(),
        content_type=CONTENT_TYPES[Path(file_name).suffix],
        content_id=file_name if f"cid:{file_name}" in body_html else None,
    )
