"""Scores a model on labelled messages with the production triage prompt."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator

from app.ai.errors import ModelError
from app.ai.language_model import LanguageModel
from app.ai.token_budget import truncate_to_tokens
from app.services.triage.classifier import request_triage
from app.services.triage.jobs import MAX_CONCURRENT_MODEL_CALLS
from app.services.triage.prompt_mail import MAX_TOKENS_PER_MAIL, PromptMail


def _normalize_label(label: object) -> object:
    return "_".join(label.lower().replace("-", " ").split()) if isinstance(label, str) else label


class LabelledMail(BaseModel):
    id: str | int
    text: str
    label: Annotated[Literal["needs_action", "fyi"], BeforeValidator(_normalize_label)]


@dataclass(frozen=True)
class TriageScores:
    """Needs Action is the positive class."""

    precision: float
    recall: float
    f1: float
    failure_count: int


async def evaluate_model(model: LanguageModel, rows: Sequence[LabelledMail]) -> TriageScores:
    """A failed call counts as Needs Action, as it does in the inbox."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_MODEL_CALLS)

    async def predict_group(row: LabelledMail) -> str | None:
        mail = PromptMail(truncate_to_tokens(row.text, MAX_TOKENS_PER_MAIL))
        async with semaphore:
            try:
                return (await request_triage(model, [mail])).group
            except ModelError:
                return None

    groups = await asyncio.gather(*map(predict_group, rows))
    predicted_indexes = {index for index, group in enumerate(groups) if group != "fyi"}
    expected_indexes = {index for index, row in enumerate(rows) if row.label != "fyi"}
    match_count = len(predicted_indexes & expected_indexes)
    return TriageScores(
        precision=match_count / max(len(predicted_indexes), 1),
        recall=match_count / max(len(expected_indexes), 1),
        f1=2 * match_count / max(len(predicted_indexes) + len(expected_indexes), 1),
        failure_count=groups.count(None),
    )
