"""The main login's conversations, with the memories and notes that came from them."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import Field

from app.clock import get_utc_now
from app.database.transactions import UserTransaction
from app.models.conversations import Conversation, Message, MessageRole, MessageStatus
from app.models.memories import Memory
from app.models.notes import Note
from app.services.mail.search_terms import build_search_vector
from app.services.mail_content import convert_html_to_text
from dev.seed.files import SeedModel, read_data_file

REPLY_DELAY = timedelta(seconds=5)


class SeedNote(SeedModel):
    title: str
    body_html: str


class SeedConversation(SeedModel):
    title: str
    days_ago: int
    question: str
    reply: str
    memories: list[str] = Field(default_factory=list)
    note: SeedNote | None = None


class WorkspaceFile(SeedModel):
    conversations: list[SeedConversation]


def seed_workspace(transaction: UserTransaction) -> None:
    for seed in read_data_file("workspace.toml", WorkspaceFile).conversations:
        at = get_utc_now() - timedelta(days=seed.days_ago)
        conversation_id = save_conversation(transaction, seed, at)
        for fact in seed.memories:
            memory = Memory(user_id=transaction.user_id, fact=fact, source_conversation_id=conversation_id)
            memory.created_at = memory.updated_at = at
            transaction.save_row(memory)
        if seed.note:
            save_note(transaction, seed.note, conversation_id, at)


def save_conversation(transaction: UserTransaction, seed: SeedConversation, at: datetime) -> UUID:
    conversation = Conversation(
        user_id=transaction.user_id, id=uuid4(), title=seed.title, created_at=at, updated_at=at + REPLY_DELAY
    )
    question = build_message(conversation, MessageRole.USER, seed.question, at)
    reply = build_message(conversation, MessageRole.ASSISTANT, seed.reply, at + REPLY_DELAY)
    reply.reply_to_id = question.id
    for row in (conversation, question, reply):
        transaction.save_row(row)
    return conversation.id


def build_message(conversation: Conversation, role: MessageRole, content: str, at: datetime) -> Message:
    return Message(
        user_id=conversation.user_id,
        id=uuid4(),
        conversation_id=conversation.id,
        role=role,
        content=content,
        status=MessageStatus.SENT,
        created_at=at,
    )


def save_note(transaction: UserTransaction, seed: SeedNote, conversation_id: UUID, at: datetime) -> None:
    body_text = convert_html_to_text(seed.body_html)
    note = Note(
        user_id=transaction.user_id,
        id=uuid4(),
        conversation_id=conversation_id,
        title=seed.title,
        body_html=seed.body_html,
        body_text=body_text,
        search_vector=build_search_vector(seed.title, body_text),
        content_version=transaction.version,
        updated_at=at,
    )
    transaction.save_row(note)
