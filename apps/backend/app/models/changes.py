from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from app.clock import get_utc_now
from app.models.base import FeedResource, UserOwnedRow, build_enum_type


class ChangeCounter(UserOwnedRow, table=True):
    __tablename__ = "change_counters"

    version: int = Field(sa_type=BigInteger)
    pruned_deletion_version: int = Field(default=0, sa_type=BigInteger)


class Deletion(UserOwnedRow, table=True):
    __tablename__ = "deletions"
    __table_args__ = (Index(None, "user_id", "id"),)

    version: int = Field(primary_key=True, sa_type=BigInteger)
    resource: FeedResource = Field(primary_key=True, sa_type=build_enum_type(FeedResource))
    id: str = Field(primary_key=True)
    deleted_at: datetime = Field(default_factory=get_utc_now, index=True)
