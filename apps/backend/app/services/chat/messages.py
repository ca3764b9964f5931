from datetime import timedelta
from uuid import UUID

from app.context import AppContext
from app.errors import NotFoundError
from app.jobs import JobRequest
from app.models.conversations import Conversation
from app.models.users import User
from app.schemas.conversations import ConversationPublic, ExchangePublic, MessageCreate, MessagePublic
from app.services.chat.exchanges import store_exchange
from app.services.chat.generation import generate_reply
from app.services.chat.replies import ReplyKey, wait_for_reply
from app.services.memories.extraction import extract_memories
from app.services.rate_limits import RateLimit, enforce_rate_limit

CHAT_RATE_LIMIT = RateLimit("chat", 300, timedelta(minutes=10))


async def send_message(
    context: AppContext, user: User, conversation_id: UUID, request: MessageCreate
) -> ExchangePublic:
    """Return once the reply has ended. A client that disconnects does not cancel this call."""
    await enforce_rate_limit(context, CHAT_RATE_LIMIT, user.id)
    exchange = await store_exchange(context, user, conversation_id, request)
    if exchange.holds_lease:
        await generate_reply(context, exchange)
        # Enqueued after the reply, so that a slow broker never delays the first token.
        await context.jobs.enqueue_job(
            JobRequest(extract_memories, (user.id, conversation_id), context.settings.memory_idle_seconds)
        )

    reply = await wait_for_reply(context, ReplyKey(user.id, conversation_id, request.id))
    async with context.database.open_session() as session:
        conversation = await session.get(Conversation, (user.id, conversation_id))
    if conversation is None:
        raise NotFoundError
    return ExchangePublic(
        reply=reply,
        memory_ids_used=reply.memory_ids_used,
        title=conversation.title,
        message=MessagePublic.model_validate(exchange.message),
        conversation=ConversationPublic.model_validate(conversation),
    )
