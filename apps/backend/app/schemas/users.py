from datetime import datetime
from uuid import UUID

from app.models.users import UserRole, UserStatus
from app.schemas.base import SyncedResponse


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
