"""Actions that the assistant suggests. The app performs one only when the user taps it."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from app.schemas.base import ResponseModel


class ProposalBase(ResponseModel):
    id: UUID = Field(default_factory=uuid4)
    title: str
    preview: str
    accepted_at: datetime | None = None


class ReplyProposal(ProposalBase):
    type: Literal["reply"] = "reply"
    email_id: str
    thread_id: str
    body_html: str


class EmailProposal(ProposalBase):
    type: Literal["email"] = "email"
    to: list[str]
    subject: str
    body_html: str


class NoteProposal(ProposalBase):
    type: Literal["note"] = "note"
    note_title: str
    body_html: str


class MarkDoneProposal(ProposalBase):
    type: Literal["mark_done"] = "mark_done"
    email_ids: list[str]


class SnoozeProposal(ProposalBase):
    type: Literal["snooze"] = "snooze"
    email_ids: list[str]
    snoozed_until: datetime


Proposal = ReplyProposal | EmailProposal | NoteProposal | MarkDoneProposal | SnoozeProposal
