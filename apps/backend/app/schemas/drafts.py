from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, model_validator

from app.models.drafts import DraftStatus, SendFailure
from app.schemas.base import RequestModel, ResponseModel, SyncedResponse

MAX_RECIPIENT_COUNT = 20
MAX_SUBJECT_LENGTH = 255
MAX_BODY_LENGTH = 500_000
MAX_UPLOAD_COUNT = 50


def _normalize_address(text: str) -> str:
    """Return the lower-case ASCII address, without a display name."""
    try:
        validated_email = validate_email(
            text.strip(), allow_display_name=True, allow_smtputf8=False, test_environment=True
        )
    except ValueError as error:
        raise ValueError(f"{text!r} is not a valid email address: {error}") from error
    if "=?" in validated_email.local_part:
        # A header parser would decode it as an RFC 2047 encoded word, which gives another address.
        raise ValueError(f"{text!r} is not a valid email address: it contains '=?'")
    return f"{validated_email.ascii_local_part}@{validated_email.ascii_domain}".lower()


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


RecipientAddress = Annotated[str, Field(max_length=500), AfterValidator(_normalize_address)]
# Bounds the work of validation; MAX_RECIPIENT_COUNT applies after duplicates are removed.
RecipientAddresses = Annotated[list[RecipientAddress], Field(max_length=200)]
Subject = Annotated[str, Field(max_length=MAX_SUBJECT_LENGTH), AfterValidator(_collapse_whitespace)]
ProviderId = Annotated[str, Field(min_length=1, max_length=1024, pattern=r"^[ -~]+$")]


class DraftSend(RequestModel):
    id: UUID
    attempt: int = Field(default=1, ge=1, le=1_000_000)
    to: RecipientAddresses
    cc: RecipientAddresses = Field(default_factory=list)
    bcc: RecipientAddresses = Field(default_factory=list)
    subject: Subject
    body_html: str = Field(max_length=MAX_BODY_LENGTH)
    reply_to_email_id: ProviderId | None = None
    forward_email_id: ProviderId | None = None
    upload_ids: list[UUID] = Field(default=[], max_length=MAX_UPLOAD_COUNT)
    excluded_attachment_ids: list[ProviderId] = Field(
        default=[], max_length=500, description="Attachments of the forwarded message to omit."
    )
    ai_assisted: bool = False
    last_seen_email_id: ProviderId | None = Field(
        default=None, description="The reply is held if its thread received a later message."
    )

    @model_validator(mode="after")
    def validate_recipients(self) -> Self:
        self.to = list(dict.fromkeys(self.to))
        self.cc = [address for address in dict.fromkeys(self.cc) if address not in self.to]
        self.bcc = [address for address in dict.fromkeys(self.bcc) if address not in self.to + self.cc]
        recipient_count = len(self.to + self.cc + self.bcc)
        if not 1 <= recipient_count <= MAX_RECIPIENT_COUNT:
            raise ValueError(
                f"to, cc and bcc must hold 1 to {MAX_RECIPIENT_COUNT} recipients together, "
                f"and hold {recipient_count}"
            )
        return self

    @model_validator(mode="after")
    def validate_original(self) -> Self:
        if self.reply_to_email_id and self.forward_email_id:
            raise ValueError("replyToEmailId and forwardEmailId are mutually exclusive")
        return self


class DraftPublic(SyncedResponse):
    id: UUID
    reply_to_email_id: str | None
    forward_email_id: str | None
    to: list[str]
    cc: list[str]
    bcc: list[str]
    subject: str
    body_html: str
    upload_ids: list[UUID]
    excluded_attachment_ids: list[str]
    ai_assisted: bool
    status: DraftStatus
    failure: SendFailure | None
    attempt: int
    updated_at: datetime


class UploadPublic(ResponseModel):
    id: UUID
    name: str
    content_type: str
    size: int
