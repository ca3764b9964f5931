from datetime import datetime
from typing import Literal

from pydantic import Field

from app.models.emails import Triage
from app.schemas.base import RequestModel, SyncedResponse


class SenderRuleUpdate(RequestModel):
    triage: Literal[Triage.NEEDS_ACTION, Triage.FYI]
    sender_name: str = Field(default="", max_length=1_000)


class SenderRulePublic(SyncedResponse):
    id: str = Field(description="The sender's lower-case address.")
    sender_name: str
    triage: Triage
    updated_at: datetime


class ThreadSummaryPublic(SyncedResponse):
    id: str = Field(description="The thread's id.")
    summary: str
    last_email_id: str
    message_count: int
