from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from app.models.users import UserRole, UserStatus
from app.schemas.base import RequestModel, SyncedResponse

MAX_SIGNATURE_LENGTH = 2_000
TIMEZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in available_timezones() - {"localtime"}}


def _normalize_timezone(name: str) -> str:
    timezone = TIMEZONES_BY_LOWERCASE_NAME.get(name.strip().lower())
    if timezone is None:
        raise ValueError("timezone must be an IANA name, such as Europe/Lisbon")
    return timezone


class ProfilePublic(SyncedResponse):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    role: UserRole
    status: UserStatus
    memory_enabled: bool
    timezone: str
    signature: str
    created_at: datetime


class ProfileUpdate(RequestModel):
    timezone: Annotated[str, AfterValidator(_normalize_timezone)] | None = None
    memory_enabled: bool | None = None
    signature: str | None = Field(default=None, max_length=MAX_SIGNATURE_LENGTH)
