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

    deletions: list[DeletionPublic] = []
    profiles: list[ProfilePublic] = []
    mail_connections: list[MailConnectionPublic] = []
    emails: list[EmailItemPublic] = []
    events: list[CalendarEventPublic] = []
    drafts: list[DraftPublic] = []
    sender_rules: list[SenderRulePublic] = []
    thread_summaries: list[ThreadSummaryPublic] = []
    conversations: list[ConversationPublic] = []
    messages: list[MessagePublic] = []
    notes: list[NotePublic] = []
    memories: list[MemoryPublic] = []
    next_cursor: str
    has_more: bool
