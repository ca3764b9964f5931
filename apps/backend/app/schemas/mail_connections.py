from datetime import datetime
from uuid import UUID

from app.models.mail_connections import MailConnectionStatus
from app.schemas.base import SyncedResponse


class MailConnectionPublic(SyncedResponse):
    id: UUID
    status: MailConnectionStatus
    last_sync_at: datetime | None
