from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from app.clock import get_utc_now
from app.models.base import FeedResource, SyncedRow, build_enum_type


class UserRole(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Organization(SQLModel, table=True):
    __tablename__ = "organizations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    tenant_id: UUID
    created_at: datetime = Field(default_factory=get_utc_now)


class User(SyncedRow, table=True):
    __tablename__ = "users"
    # A removed user's row stays in its organization, while the account is free to join another.
    __table_args__ = (
        Index(None, "external_auth_id", unique=True, postgresql_where=text("status = 'active'")),
    )
    resource = FeedResource.PROFILES

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organizations.id", ondelete="CASCADE", index=True)
    # "{tid}:{oid}" from the ID token. An email address can be reassigned, so it identifies no one.
    external_auth_id: str
    email: str
    display_name: str
    role: UserRole = Field(default=UserRole.MEMBER, sa_type=build_enum_type(UserRole))
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_type=build_enum_type(UserStatus))
    memory_enabled: bool = True
    timezone: str = "UTC"
    signature: str = ""
    created_at: datetime = Field(default_factory=get_utc_now)
