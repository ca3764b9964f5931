import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from app.models.invites import DeliveryStatus, InviteStatus
from app.models.users import UserRole
from app.schemas.base import RequestModel, ResponseModel

# Outlook copies "Berg, Lena <address>" without the quotes that an address parser requires.
NAMED_ADDRESS_PATTERN = re.compile(r'(?:"[^"]*" *|[^<>@]*)<([^<>]+)>')


def normalize_email(text: str) -> str:
    """Return the lowercase address in `text`, such as `Name <address>;`, or raise ValueError."""
    # An address that is copied from a contact card or a web page can carry invisible format characters.
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    address = visible_text.strip().rstrip(".,;").lower()
    if match := NAMED_ADDRESS_PATTERN.fullmatch(address):
        address = match[1].strip()
    return validate_email(address.removeprefix("mailto:"), check_deliverability=False).normalized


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
