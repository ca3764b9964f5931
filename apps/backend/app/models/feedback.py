from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from app.models.base import UserOwnedRow, build_enum_type


class FeedbackType(StrEnum):
    BUG = "bug"
    IDEA = "idea"
    OTHER = "other"


class Feedback(UserOwnedRow, table=True):
    __tablename__ = "feedback"

    id: UUID = Field(primary_key=True)
    type: FeedbackType = Field(sa_type=build_enum_type(FeedbackType))
    text: str
    created_at: datetime
