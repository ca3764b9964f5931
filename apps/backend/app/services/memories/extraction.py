"""The job that extracts memories from a conversation once it is idle."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlmodel import col, select, update

from app.ai.errors import ModelError, ModelRateLimitedError, ModelRequestRejectedError, ModelUnavailableError
from app.ai.memory_ranking import select_relevant_memories
from app.ai.prompting import render_prompt
from app.ai.token_budget import TOKENS_PER_DELIMITER, take_within_budget, truncate_to_tokens
from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.jobs import JobRequest
from app.models.conversations import Conversation, Message
from app.models.memories import MAX_FACT_LENGTH
from app.models.users import User, UserStatus
from app.services.memories.extracted_facts import (
    MAX_FACTS_PER_EXTRACTION,
    ExtractedFacts,
    SupportedFact,
    select_supported_facts,
    store_extracted_facts,
)
from app.services.memories.retrieval import KnownFact, list_known_facts

# Also the delay before a failed extraction runs again.
EXTRACTION_LEASE = timedelta(minutes=3)
MAX_FAILURE_COUNT = 3
MAX_MESSAGES_PER_EXTRACTION = 30
MAX_KNOWN_FACTS_IN_PROMPT = 30
# These say nothing about the messages, so they never use up an attempt.
OUTAGE_ERRORS = (ModelUnavailableError, ModelRateLimitedError, ModelRequestRejectedError)

logger = structlog.get_logger()


@dataclass(frozen=True)
class ExtractionBatch:
    user: User
    conversation_id: UUID
    messages: list[Message]
    known_facts: list[KnownFact]


def schedule_extraction(context: AppContext, conversation: Conversation) -> None:
    """Restart the conversation's idle period."""
    conversation.extraction_due_at = get_utc_now() + timedelta(seconds=context.settings.memory_idle_seconds)


async def enqueue_idle_conversations(context: AppContext) -> None:
    async with context.database.open_session() as session:
        rows = await session.exec(
            select(Conversation.user_id, Conversation.id)
            .where(col(Conversation.extraction_due_at) <= get_utc_now())
            .order_by(col(Conversation.extraction_due_at))
        )
    for user_id, conversation_id in rows.all():
        await context.jobs.enqueue_job(JobRequest(extract_memories, (user_id, conversation_id)))


async def extract_memories(context: AppContext, user_id: UUID, conversation_id: UUID) -> None:
    batch = await _claim_batch(context, user_id, conversation_id)
    if batch is None:
        return
    try:
        facts = await _request_facts(context, batch) if batch.messages and _is_memory_on(batch.user) else []
    except ModelError as error:
        logger.warning("memory_extraction_failed", user_id=str(user_id), code=error.code)
        if isinstance(error, OUTAGE_ERRORS) or await _count_failure(context, batch) < MAX_FAILURE_COUNT:
            return
        facts = []
    async with context.database.begin_user_transaction(user_id) as transaction:
        await _complete_batch(transaction, batch, facts)


def _is_memory_on(user: User) -> bool:
    return user.memory_enabled and user.status is UserStatus.ACTIVE


async def _claim_batch(context: AppContext, user_id: UUID, conversation_id: UUID) -> ExtractionBatch | None:
    now = get_utc_now()
    async with context.database.open_session() as session:
        claim = await session.exec(
            update(Conversation)
            .filter_by(user_id=user_id, id=conversation_id)
            .where(col(Conversation.extraction_due_at) <= now)
            .values(extraction_due_at=now + EXTRACTION_LEASE)
        )
        if claim.rowcount == 0:
            return None
        user = await session.get_one(User, user_id)
        known_facts = await list_known_facts(session, user_id)
        pending_messages = await session.exec(
            select(Message)
            .filter_by(user_id=user_id, conversation_id=conversation_id, is_extraction_pending=True)
            .order_by(col(Message.created_at))
            .limit(MAX_MESSAGES_PER_EXTRACTION)
        )
        messages = list(pending_messages)

    max_tokens = context.model.max_prompt_tokens
    texts = take_within_budget(
        (_truncate_message(context, message) for message in messages), max_tokens // 2, TOKENS_PER_DELIMITER
    )
    relevant_facts = select_relevant_memories(known_facts, "\n".join(texts), MAX_KNOWN_FACTS_IN_PROMPT)
    facts = take_within_budget(
        (known.fact for known in relevant_facts), max_tokens // 4, TOKENS_PER_DELIMITER
    )
    return ExtractionBatch(user, conversation_id, messages[: len(texts)], relevant_facts[: len(facts)])


def _truncate_message(context: AppContext, message: Message) -> str:
    """Any one message fits the half of the prompt that messages get."""
    return truncate_to_tokens(message.content, context.model.max_prompt_tokens // 2 - TOKENS_PER_DELIMITER)


async def _request_facts(context: AppContext, batch: ExtractionBatch) -> list[SupportedFact]:
    timezone = ZoneInfo(batch.user.timezone)
    prompt = render_prompt(
        "memory_extraction",
        user_name=batch.user.display_name,
        max_fact_count=MAX_FACTS_PER_EXTRACTION,
        max_fact_length=MAX_FACT_LENGTH,
        known_facts=batch.known_facts,
        messages=[
            {
                "content": _truncate_message(context, message),
                "written_on": f"{message.created_at.astimezone(timezone):%A %Y-%m-%d}",
            }
            for message in batch.messages
        ],
    )
    output = await context.model.generate_object(prompt, ExtractedFacts)
    return select_supported_facts(output.facts, batch.messages)


async def _count_failure(context: AppContext, batch: ExtractionBatch) -> int:
    async with context.database.begin_transaction() as transaction:
        failure_counts = await transaction.session.exec(
            update(Conversation)
            .filter_by(user_id=batch.user.id, id=batch.conversation_id)
            .values(extraction_failure_count=col(Conversation.extraction_failure_count) + 1)
            .returning(col(Conversation.extraction_failure_count))
        )
    return failure_counts.scalar() or 0


async def _complete_batch(
    transaction: UserTransaction, batch: ExtractionBatch, facts: list[SupportedFact]
) -> None:
    session = transaction.session
    conversation = await session.get(Conversation, (batch.user.id, batch.conversation_id))
    if conversation is None:
        return
    pending = {"user_id": batch.user.id, "conversation_id": conversation.id, "is_extraction_pending": True}
    completion = await session.exec(
        update(Message)
        .filter_by(**pending)
        .where(col(Message.id).in_([message.id for message in batch.messages]))
        .values(is_extraction_pending=False)
    )
    # Another job took these messages if this one outlived its lease, and the user may have paused since.
    if completion.rowcount and _is_memory_on(await session.get_one(User, batch.user.id)):
        await store_extracted_facts(transaction, conversation.id, facts, batch.known_facts)

    conversation.extraction_failure_count = 0
    if await session.scalar(select(Message.id).filter_by(**pending).limit(1)) is None:
        conversation.extraction_due_at = None
