"""Column helpers and base classes shared by the tables."""

from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, Enum, Index
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new value needs no migration."""
    return Enum(
        enum_class, native_enum=False, length=32, values_callable=lambda members: [str(m) for m in members]
    )


def build_feed_index() -> Index:
    return Index(None, "user_id", "version")


class FeedResource(StrEnum):
    """A kind of row that devices cache. Each value is that kind's key in a change page."""

    CONVERSATIONS = "conversations"
    DRAFTS = "drafts"
    EMAILS = "emails"
    EVENTS = "events"
    MAIL_CONNECTIONS = "mailConnections"
    MEMORIES = "memories"
    MESSAGES = "messages"
    NOTES = "notes"
    PROFILES = "profiles"
    SENDER_RULES = "senderRules"
    THREAD_SUMMARIES = "threadSummaries"


class UserOwnedRow(SQLModel):
    """user_id leads the primary key, so an id chosen by one user's device never collides with another's."""

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)


class SyncedRow(SQLModel):
    """A row in the change feed. It has an `id` column and is written through a UserTransaction."""

    resource: ClassVar[FeedResource]

    version: int = Field(default=0, sa_type=BigInteger)
