"""Decides which of the facts that a model extracted are stored."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import col, select

from app.ai.keywords import extract_stems, normalize_text
from app.database.transactions import UserTransaction
from app.models.conversations import Message
from app.models.memories import MAX_FACT_LENGTH, DeletedFact, Memory
from app.services.memories.retrieval import KnownFact, list_known_facts
from app.services.memories.storage import compute_fingerprint, drop_oldest_over_cap

MAX_FACTS_PER_EXTRACTION = 5
MAX_QUOTATION_LENGTH = 1_000


class ExtractedFact(BaseModel):
    fact: str
    quotation: str
    replaces: int | None = None


class ExtractedFacts(BaseModel):
    facts: list[ExtractedFact]


@dataclass(frozen=True)
class SupportedFact:
    extracted: ExtractedFact
    stated_at: datetime


def select_supported_facts(
    facts: Sequence[ExtractedFact], messages: Sequence[Message]
) -> list[SupportedFact]:
    """Keep the facts that fit the length limit and quote a related passage of one of the messages."""
    times_by_text = {normalize_text(message.content): message.created_at for message in messages}
    supported_facts = []
    for fact in facts:
        quotation = normalize_text(fact.quotation)
        times = [time for text, time in times_by_text.items() if quotation in text]
        if times and len(fact.fact.strip()) <= MAX_FACT_LENGTH and _are_related(fact.fact, fact.quotation):
            supported_facts.append(SupportedFact(fact, max(times)))
    return supported_facts


def _are_related(fact: str, quotation: str) -> bool:
    """Without this check, a quotation such as "thanks" would support any fact."""
    return not set(extract_stems(fact)).isdisjoint(extract_stems(quotation))


async def store_extracted_facts(
    transaction: UserTransaction,
    conversation_id: UUID,
    facts: Sequence[SupportedFact],
    numbered_facts: Sequence[KnownFact],
) -> None:
    """`numbered_facts` are the known facts in the order of the prompt, which `replaces` counts from 1."""
    known_facts = await list_known_facts(transaction.session, transaction.user_id)
    normalized_facts = {normalize_text(known.fact) for known in known_facts}
    # A fact that the user edited during the model request is no longer the one that the model replaced.
    replaceable_ids = {
        number: known.id for number, known in enumerate(numbered_facts, 1) if known in known_facts
    }

    stored_count = 0
    for fact in facts:
        extracted = fact.extracted
        normalized_fact = normalize_text(extracted.fact)
        if normalized_fact in normalized_facts or await _was_deleted(transaction, extracted):
            continue
        replaced_id = replaceable_ids.pop(extracted.replaces, None) if extracted.replaces else None
        await _save_fact(transaction, conversation_id, fact, replaced_id)
        normalized_facts.add(normalized_fact)
        stored_count += 1
        if stored_count == MAX_FACTS_PER_EXTRACTION:
            break
    await drop_oldest_over_cap(transaction)


async def _save_fact(
    transaction: UserTransaction, conversation_id: UUID, fact: SupportedFact, replaced_id: UUID | None
) -> None:
    if replaced_id is None:
        memory = Memory(user_id=transaction.user_id, fact="")
    else:
        memory = await transaction.session.get_one(Memory, (transaction.user_id, replaced_id))
        # Conversations go idle in any order, so an older statement can be extracted after a newer one.
        if memory.updated_at > fact.stated_at:
            return
    memory.fact = fact.extracted.fact.strip()
    memory.quotation = fact.extracted.quotation.strip()[:MAX_QUOTATION_LENGTH]
    memory.source_conversation_id = conversation_id
    memory.updated_at = fact.stated_at
    transaction.save_row(memory)


async def _was_deleted(transaction: UserTransaction, extracted: ExtractedFact) -> bool:
    fingerprints = [
        compute_fingerprint(transaction.user_id, text) for text in (extracted.fact, extracted.quotation)
    ]
    deleted_facts = await transaction.session.exec(
        select(DeletedFact).where(
            DeletedFact.user_id == transaction.user_id, col(DeletedFact.fingerprint).in_(fingerprints)
        )
    )
    return deleted_facts.first() is not None
