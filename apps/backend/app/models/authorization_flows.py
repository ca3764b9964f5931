from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class AuthorizationFlow(SQLModel, table=True):
    """One round trip through the system browser, for sign-in or for mail consent."""

    __tablename__ = "authorization_flows"

    state: str = Field(primary_key=True)
    # The user who asked for mail consent; None for sign-in.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE")
    redirect_url: str
    code_challenge: str
    request_secrets: dict[str, Any] = Field(sa_type=JSONB)
    provider_response: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    code_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime
