from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from app.models.base import FeedResource, SyncedRow, UserOwnedRow, build_enum_type


class MailConnectionStatus(StrEnum):
    NONE = "none"
    CONNECTED = "connected"
    EXPIRED = "expired"
    ERROR = "error"


class MailConnection(UserOwnedRow, SyncedRow, table=True):
    __tablename__ = "mail_connections"
    resource = FeedResource.MAIL_CONNECTIONS

    id: UUID = Field(default_factory=uuid4)
    status: MailConnectionStatus = Field(
        default=MailConnectionStatus.NONE, sa_type=build_enum_type(MailConnectionStatus)
    )
    encrypted_refresh_token: bytes | None = None
    encrypted_access_tokens: bytes | None = None
    connected_at: datetime | None = None
    last_sync_at: datetime | None = None
