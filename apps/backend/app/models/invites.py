from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from app.clock import get_utc_now
from app.models.base import build_enum_type
from app.models.users import UserRole


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    # Never stored: a pending invite is reported as expired once expires_at has passed.
    EXPIRED = "expired"


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Invite(SQLModel, table=True):
    __tablename__ = "invites"
    __table_args__ = (
        Index(None, "email", "org_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organizations.id", ondelete="CASCADE", index=True)
    email: str
    role: UserRole = Field(sa_type=build_enum_type(UserRole))
    status: InviteStatus = Field(default=InviteStatus.PENDING, sa_type=build_enum_type(InviteStatus))
    # None for an invite from the create-organization command.
    invited_by: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    expires_at: datetime
    created_at: datetime = Field(default_factory=get_utc_now)

    delivery_status: DeliveryStatus = Field(
        default=DeliveryStatus.QUEUED, sa_type=build_enum_type(DeliveryStatus)
    )
    delivery_leased_until: datetime | None = None
    # The Message-ID of the latest invite email, for finding it in the relay's log.
    external_invite_id: str | None = None
