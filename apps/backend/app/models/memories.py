from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_feed_index

MAX_FACT_LENGTH = 300


class Memory(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "memories"
    __table_args__ = (build_feed_index(),)
    resource = FeedResource.MEMORIES

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    fact: str
    # The user's words that support an extracted fact.
    quotation: str | None = None
    source_conversation_id: UUID | None = None
    created_at: datetime = Field(default_factory=get_utc_now)
    # When the user last stated or edited the fact, which can be long before its extraction.
    updated_at: datetime = Field(default_factory=get_utc_now)


class DeletedFact(UserOwnedRow, table=True):
    """Keeps a deleted fact from being extracted again, without keeping its text."""

    __tablename__ = "deleted_facts"

    fingerprint: str = Field(primary_key=True)
