from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.models.feedback import FeedbackType
from app.schemas.base import RequestModel, ResponseModel


class FeedbackCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id stores nothing more.")
    type: FeedbackType
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=10, max_length=2_000)]


class FeedbackReceipt(ResponseModel):
    id: UUID
