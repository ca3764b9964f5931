from dataclasses import dataclass, field
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from secrets import token_urlsafe
from typing import Literal

from pydantic import Field

from dev.fakes.schema import CamelCaseModel

MailFolderId = Literal["inbox", "sentitems", "drafts", "outbox", "archive", "deleteditems", "junkemail"]


def generate_item_id() -> str:
    """Has the length and alphabet of an immutable id, with the padding that needs percent-encoding."""
    return f"AAkALgA{token_urlsafe(45)}="


class Recipient(CamelCaseModel):
    name: str
    address: str


class Attachment(CamelCaseModel):
    id: str = Field(default_factory=generate_item_id)
    name: str
    content: bytes
    content_type: str = "application/octet-stream"
    content_id: str | None = None
    """Is set only on an inline attachment, which the body references as `cid:`."""
    is_cloud_link: bool = False


class Message(CamelCaseModel):
    id: str = Field(default_factory=generate_item_id)
    mail_folder_id: MailFolderId
    internet_message_id: str
    references: list[str] = Field(default_factory=list)
    conversation_id: str = ""
    conversation_index: bytes = b""
    sender: Recipient | None
    to: list[Recipient]
    cc: list[Recipient] = Field(default_factory=list)
    bcc: list[Recipient] = Field(default_factory=list)
    reply_to: list[Recipient] = Field(default_factory=list)
    subject: str | None
    body_html: str
    preview: str
    headers: list[tuple[str, str]] = Field(default_factory=list)
    attachments: list[Attachment] = Field(default_factory=list)
    meeting_message_type: str | None = None
    received_at: datetime
    is_read: bool = False
    is_draft: bool = False
    draft_mime: bytes = b""
    added_attachment_ids: list[str] = Field(default_factory=list)
    """The attachments of a draft that are not part of `draft_mime`."""
    arrival_version: int = 0
    """The mailbox version at which the message entered its current folder."""
    version: int = 0


class Delivery(CamelCaseModel):
    raw_mime: bytes
    recipients: list[str]

    def parse_message(self) -> EmailMessage:
        return parse_mime(self.raw_mime)


@dataclass
class UploadSession:
    email: str
    draft: Message
    attachment: Attachment
    total_size: int
    received_bytes: bytearray = field(default_factory=bytearray)


def parse_mime(raw_mime: bytes) -> EmailMessage:
    return message_from_bytes(raw_mime, policy=policy.SMTP.clone(refold_source="none"))
