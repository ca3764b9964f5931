from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from app.models.invites import DeliveryStatus, InviteStatus
from app.models.users import UserRole
from app.schemas.base import RequestModel, ResponseModel


def normalize_email(text: str) -> str:
    """Return the lowercase address in `text`, such as `Name <address>;`, or raise ValueError."""
    address = text.strip().rstrip(",;").removeprefix("mailto:")
    return validate_email(address, check_deliverability=False, allow_display_name=True).normalized.lower()


class MemberPublic(ResponseModel):
    id: UUID
    email: str
    display_name: str
    role: UserRole
    created_at: datetime


class MemberUpdate(RequestModel):
    role: UserRole


class InviteCreate(RequestModel):
    email: Annotated[str, Field(max_length=512), AfterValidator(normalize_email)]
    role: UserRole = UserRole.MEMBER


class InvitePublic(ResponseModel):
    id: UUID
    email: str
    role: UserRole
    status: InviteStatus
    delivery_status: DeliveryStatus
    expires_at: datetime
    created_at: datetime
