from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_feed_index


class Note(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "notes"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.NOTES

    id: UUID = Field(primary_key=True)
    conversation_id: UUID | None = None
    title: str
    body_html: str
    updated_at: datetime = Field(default_factory=get_utc_now)
