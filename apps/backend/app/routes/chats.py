from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from app.routes.dependencies import Context, CurrentUser
from app.schemas.conversations import (
    ConversationPublic,
    ConversationUpdate,
    ExchangePublic,
    MessageCreate,
    MessagePublic,
    ReplyStop,
)
from app.services.chat import conversations, messages, replies

router = APIRouter(prefix="/chats/{conversation_id}", tags=["chats"])


async def get_reply_key(user: CurrentUser, conversation_id: UUID, message_id: UUID) -> replies.ReplyKey:
    return replies.ReplyKey(user.id, conversation_id, message_id)


RequestedReply = Annotated[replies.ReplyKey, Depends(get_reply_key)]


@router.patch("")
async def rename_conversation(
    context: Context, user: CurrentUser, conversation_id: UUID, body: ConversationUpdate
) -> ConversationPublic:
    return await conversations.rename_conversation(context, user.id, conversation_id, body.title)


@router.delete("", status_code=204)
async def delete_conversation(context: Context, user: CurrentUser, conversation_id: UUID) -> None:
    await conversations.delete_conversation(context, user.id, conversation_id)


@router.post("/messages")
async def send_message(
    context: Context, user: CurrentUser, conversation_id: UUID, body: MessageCreate
) -> ExchangePublic:
    """Returns the whole reply. If the model fails, the reply has status `failed` and an `errorCode`."""
    return await messages.send_message(context, user, conversation_id, body)


@router.get("/messages/{message_id}/reply")
async def get_reply(context: Context, key: RequestedReply) -> MessagePublic:
    """Includes the text of every delta that was published so far."""
    return await replies.get_reply(context, key)


@router.post("/messages/{message_id}/reply/stop")
async def stop_reply(context: Context, key: RequestedReply, body: ReplyStop | None = None) -> MessagePublic:
    return await replies.stop_reply(context, key, body.attempt if body else None)


@router.post("/messages/{message_id}/reply/proposals/{proposal_id}/accept")
async def accept_proposal(context: Context, key: RequestedReply, proposal_id: UUID) -> MessagePublic:
    return await replies.accept_proposal(context, key, proposal_id)
