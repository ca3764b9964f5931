from uuid import UUID

from sqlmodel import col, update

from app.context import AppContext
from app.errors import NotFoundError
from app.models.conversations import Conversation, Message
from app.models.memories import Memory
from app.models.notes import Note
from app.schemas.conversations import ConversationPublic
from app.services.deletions import is_deleted


async def rename_conversation(
    context: AppContext, user_id: UUID, conversation_id: UUID, title: str
) -> ConversationPublic:
    async with context.database.begin_user_transaction(user_id) as transaction:
        conversation = await transaction.session.get(Conversation, (user_id, conversation_id))
        if conversation is None:
            raise NotFoundError
        conversation.title = " ".join(title.split())
        transaction.save_row(conversation)
    return ConversationPublic.model_validate(conversation)


async def delete_conversation(context: AppContext, user_id: UUID, conversation_id: UUID) -> None:
    """Erase the conversation and its messages. Its notes and memories remain, unlinked."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        conversation = await transaction.session.get(Conversation, (user_id, conversation_id))
        if conversation is None:
            if await is_deleted(transaction, Conversation, conversation_id):
                return
            raise NotFoundError
        await transaction.delete_where(Message, col(Message.conversation_id) == conversation_id)
        await transaction.delete_row(conversation)
        await transaction.session.exec(
            update(Note)
            .filter_by(user_id=user_id, conversation_id=conversation_id)
            .values(conversation_id=None, version=transaction.version)
        )
        await transaction.session.exec(
            update(Memory)
            .filter_by(user_id=user_id, source_conversation_id=conversation_id)
            .values(source_conversation_id=None, quotation=None, version=transaction.version)
        )
