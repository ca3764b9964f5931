from pydantic import Field

from app.models.base import FeedResource
from app.schemas.base import ResponseModel, SyncedResponse
from app.schemas.conversations import ConversationPublic, MessagePublic
from app.schemas.drafts import DraftPublic
from app.schemas.emails import EmailItemPublic
from app.schemas.events import CalendarEventPublic
from app.schemas.mail_connections import MailConnectionPublic
from app.schemas.memories import MemoryPublic
from app.schemas.notes import NotePublic
from app.schemas.triage import SenderRulePublic, ThreadSummaryPublic
from app.schemas.users import ProfilePublic


class DeletionPublic(SyncedResponse):
    resource: FeedResource
    id: str


class ChangePage(ResponseModel):
    """Apply the deletions first: a row in the same page was created again after its deletion."""

    deletions: list[DeletionPublic] = Field(default_factory=list)
    profiles: list[ProfilePublic] = Field(default_factory=list)
    mail_connections: list[MailConnectionPublic] = Field(default_factory=list)
    emails: list[EmailItemPublic] = Field(default_factory=list)
    events: list[CalendarEventPublic] = Field(default_factory=list)
    drafts: list[DraftPublic] = Field(default_factory=list)
    sender_rules: list[SenderRulePublic] = Field(default_factory=list)
    thread_summaries: list[ThreadSummaryPublic] = Field(default_factory=list)
    conversations: list[ConversationPublic] = Field(default_factory=list)
    messages: list[MessagePublic] = Field(default_factory=list)
    notes: list[NotePublic] = Field(default_factory=list)
    memories: list[MemoryPublic] = Field(default_factory=list)
    next_cursor: str
    has_more: bool
