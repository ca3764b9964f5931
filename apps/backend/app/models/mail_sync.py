"""The progress of mailbox syncs. None of it is in the change feed."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.models.base import UserOwnedRow, build_enum_type
from app.models.emails import MailFolder


class MailboxSync(UserOwnedRow, table=True):
    __tablename__ = "mailbox_syncs"

    lease_id: UUID | None = None
    is_backfill_lease: bool = False
    # No sync starts before this time: the end of the lease or, without one, of Graph's Retry-After.
    locked_until: datetime
    next_sync_at: datetime = Field(index=True)


class FolderCursor(UserOwnedRow, table=True):
    __tablename__ = "folder_cursors"

    folder: MailFolder = Field(primary_key=True, sa_type=build_enum_type(MailFolder))
    # The next request: a further page while has_more is set, otherwise the start of the next delta round.
    link: str
    has_more: bool = True

    # The remaining columns describe a full enumeration, which is a first sync or a resync.
    enumeration_id: UUID | None = None
    enumerated_since: datetime
    oldest_received_at: datetime | None = None
    message_count: int = 0
    # Delta's link, kept while the messages past delta's cap are paged from the message list.
    deferred_delta_link: str | None = None
