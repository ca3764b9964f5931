"""Ranks memories by keyword overlap with BM25."""

import math
from collections import Counter
from collections.abc import Sequence
from functools import lru_cache
from typing import Protocol, TypeVar

from app.ai.keywords import extract_stems

MAX_RELEVANT_MEMORIES = 8
BM25_K1 = 1.2
BM25_B = 0.75


class HasFact(Protocol):
    @property
    def fact(self) -> str: ...


MemoryT = TypeVar("MemoryT", bound=HasFact)


def select_relevant_memories(
    memories: Sequence[MemoryT], query: str, limit: int = MAX_RELEVANT_MEMORIES
) -> list[MemoryT]:
    """Return the memories that share a stem with `query`, best first. Ties keep their input order."""
    if not memories:
        return []
    documents = [_extract_fact_stems(memory.fact) for memory in memories]
    scores = _compute_bm25_scores(documents, set(extract_stems(query)))
    ranked_indexes = sorted(scores, key=lambda index: -scores[index])
    return [memories[index] for index in ranked_indexes[:limit]]


@lru_cache(maxsize=10_000)
def _extract_fact_stems(fact: str) -> tuple[str, ...]:
    return tuple(extract_stems(fact))


def _compute_bm25_scores(documents: Sequence[tuple[str, ...]], query_stems: set[str]) -> dict[int, float]:
    """Return the score of each matching document, by index."""
    matches = {
        index: shared_stems
        for index, document in enumerate(documents)
        if (shared_stems := query_stems.intersection(document))
    }
    if not matches:
        return {}
    document_counts = Counter(stem for stems in matches.values() for stem in stems)
    average_length = sum(map(len, documents)) / len(documents)
    # The classic IDF is negative for a stem in most documents, which would hide a user's only memory.
    idfs = {
        stem: math.log1p((len(documents) - count + 0.5) / (count + 0.5))
        for stem, count in document_counts.items()
    }

    def compute_score(document: tuple[str, ...], stems: set[str]) -> float:
        saturation = BM25_K1 * (1 - BM25_B + BM25_B * len(document) / average_length)
        return math.fsum(
            idfs[stem] * document.count(stem) * (BM25_K1 + 1) / (document.count(stem) + saturation)
            for stem in stems
        )

    return {index: compute_score(documents[index], stems) for index, stems in matches.items()}
