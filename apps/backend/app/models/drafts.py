from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Text
from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type, build_feed_index


class DraftStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    UNCONFIRMED = "unconfirmed"
    HELD = "held"


class Draft(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "drafts"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.DRAFTS

    id: UUID = Field(primary_key=True)
    reply_to_email_id: str | None = None
    to: list[str] = Field(sa_type=ARRAY(Text))
    cc: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    bcc: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    subject: str
    body_html: str
    ai_assisted: bool = False
    status: DraftStatus = Field(sa_type=build_enum_type(DraftStatus))
    attempt: int = 1
    updated_at: datetime = Field(default_factory=get_utc_now)
