from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from app.clock import get_utc_now
from app.models.base import UserOwnedRow


class Upload(UserOwnedRow, table=True):
    """A file that waits to be attached. PostgreSQL is the one store that every API and worker can read."""

    __tablename__ = "uploads"

    id: UUID = Field(primary_key=True)
    name: str
    content_type: str
    size: int
    created_at: datetime = Field(default_factory=get_utc_now)


class UploadChunk(SQLModel, table=True):
    """Content is split so that the API never holds a whole file in memory."""

    __tablename__ = "upload_chunks"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "upload_id"], ["uploads.user_id", "uploads.id"], ondelete="CASCADE"),
    )

    user_id: UUID = Field(primary_key=True)
    upload_id: UUID = Field(primary_key=True)
    byte_offset: int = Field(primary_key=True)
    content: bytes
