from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from app.models.base import UserOwnedRow


class UserSession(UserOwnedRow, table=True):
    """A session token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    expires_at: datetime
