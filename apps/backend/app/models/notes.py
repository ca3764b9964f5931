from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_feed_index

MAX_TITLE_LENGTH = 120
MAX_BODY_HTML_LENGTH = 500_000


class Note(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "notes"
    __table_args__ = (
        build_feed_index(),
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "user_id", "conversation_id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )
    resource = FeedResource.NOTES

    id: UUID = Field(primary_key=True)
    conversation_id: UUID | None = None
    title: str = ""
    body_html: str = ""
    body_text: str = ""
    search_vector: str = Field(default="", sa_type=TSVECTOR)
    is_conflict_copy: bool = False
    # The version of the last edit. Deleting the linked conversation changes `version` but is no edit.
    content_version: int = Field(default=0, sa_type=BigInteger)
    updated_at: datetime = Field(default_factory=get_utc_now)


class NoteSaveReceipt(UserOwnedRow, table=True):
    """The outcome of one save, which answers its replay even after another device has edited the note."""

    __tablename__ = "note_save_receipts"

    fingerprint: str = Field(primary_key=True)
    note_id: UUID
    saved_version: int = Field(sa_type=BigInteger)
    created_at: datetime = Field(default_factory=get_utc_now, index=True)
