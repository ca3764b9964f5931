from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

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
    resource = FeedResource.PROFILES

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organizations.id", ondelete="CASCADE", index=True)
    external_auth_id: str = Field(unique=True)
    email: str
    display_name: str
    role: UserRole = Field(default=UserRole.MEMBER, sa_type=build_enum_type(UserRole))
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_type=build_enum_type(UserStatus))
    memory_enabled: bool = True
    timezone: str = "UTC"
    signature: str = ""
    created_at: datetime = Field(default_factory=get_utc_now)
