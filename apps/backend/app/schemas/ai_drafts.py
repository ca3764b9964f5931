from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from app.schemas.base import RequestModel, ResponseModel
from app.schemas.drafts import MAX_BODY_LENGTH, ProviderId, Subject

MAX_INSTRUCTION_LENGTH = 2_000


class AiDraftCreate(RequestModel):
    instruction: str = Field(default="", max_length=MAX_INSTRUCTION_LENGTH)
    reply_to_email_id: ProviderId | None = Field(
        default=None, description="A message that the user sent yields a follow-up."
    )
    forward_email_id: ProviderId | None = None
    recipient_names: list[Annotated[str, StringConstraints(max_length=500)]] = Field(
        default=[], max_length=20
    )
    subject: Subject = ""
    body_html: str = Field(default="", max_length=MAX_BODY_LENGTH, description="The draft to revise.")
    tone: Literal["shorter", "warmer", "more_formal"] | None = None


class AiDraftPublic(ResponseModel):
    """Has no recipients, so that the model cannot set any."""

    body_html: str
    subject: str | None = Field(description="Proposed only for a new message that has no subject.")
