"""Classifies one thread with one model call."""

from collections.abc import Sequence
from datetime import date, datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

import stamina
from pydantic import BaseModel

from app.ai.errors import ModelRateLimitedError
from app.ai.language_model import LanguageModel
from app.ai.memory_ranking import select_relevant_memories
from app.ai.prompting import render_prompt
from app.ai.token_budget import ELLIPSIS, take_within_budget
from app.models.emails import EmailItem, Triage
from app.models.users import User
from app.services.memories.retrieval import KnownFact
from app.services.triage.prompt_mail import MIN_TOKENS_PER_MAIL, PromptMail, describe_mails
from app.services.triage.results import TriageResult
from app.text import clean_text

MAX_FACT_COUNT = 5
MAX_EARLIER_MAIL_COUNT = 2
MAX_REASON_LENGTH = 200
MAX_RETRY_AFTER_SECONDS = 10
MAX_FACT_TOKENS = 500
# The instructions and the facts.
RESERVED_TOKENS = 1_300
END_OF_DAY = time(23, 59)
PLAUSIBLE_DEADLINE_YEARS = range(2000, 2100)


class TriageOutput(BaseModel):
    reason: str
    group: Literal["needs_action", "fyi"]
    deadline: str | None = None
    memory_numbers: list[int] = []


def get_max_new_mail_count(model: LanguageModel) -> int:
    return max((model.max_prompt_tokens - RESERVED_TOKENS) // MIN_TOKENS_PER_MAIL - MAX_EARLIER_MAIL_COUNT, 1)


async def classify_thread(
    model: LanguageModel,
    user: User,
    new_emails: Sequence[EmailItem],
    earlier_emails: Sequence[EmailItem],
    known_facts: Sequence[KnownFact],
) -> TriageResult:
    earlier_emails = earlier_emails[-MAX_EARLIER_MAIL_COUNT:]
    mails = describe_mails([*earlier_emails, *new_emails], user, model.max_prompt_tokens - RESERVED_TOKENS)
    earlier_mails, new_mails = mails[: len(earlier_emails)], mails[len(earlier_emails) :]
    query = " ".join(f"{mail.sender} {mail.subject} {mail.text}" for mail in new_mails)
    relevant_facts = select_relevant_memories(known_facts, query, MAX_FACT_COUNT)
    fact_texts = take_within_budget((known.fact for known in relevant_facts), MAX_FACT_TOKENS)
    facts = relevant_facts[: len(fact_texts)]

    output = await request_triage(model, new_mails, earlier_mails, fact_texts, user.display_name, user.email)
    return TriageResult(
        triage=Triage(output.group),
        reason=_shorten_reason(output.reason),
        due_at=parse_deadline(output.deadline, ZoneInfo(user.timezone)),
        memory_ids=[fact.id for number, fact in enumerate(facts, 1) if number in output.memory_numbers],
    )


def _shorten_reason(reason: str) -> str:
    """Cuts by characters, because Chinese and Japanese have no spaces to cut at."""
    line = " ".join(clean_text(reason).split())
    return line if len(line) <= MAX_REASON_LENGTH else line[: MAX_REASON_LENGTH - 1].rstrip() + ELLIPSIS


def _get_retry_delay(error: BaseException) -> bool | float:
    if not isinstance(error, ModelRateLimitedError):
        return False
    return min(float(error.retry_after_seconds or 1), MAX_RETRY_AFTER_SECONDS)


@stamina.retry(on=_get_retry_delay, attempts=3)
async def request_triage(
    model: LanguageModel,
    new_mails: Sequence[PromptMail],
    earlier_mails: Sequence[PromptMail] = (),
    facts: Sequence[str] = (),
    user_name: str = "The recipient",
    user_address: str = "",
) -> TriageOutput:
    messages = render_prompt(
        "triage",
        new_mails=new_mails,
        earlier_mails=earlier_mails,
        facts=facts,
        user_name=user_name,
        user_address=user_address,
    )
    return await model.generate_object(messages, TriageOutput)


def parse_deadline(deadline: str | None, timezone: ZoneInfo) -> datetime | None:
    """A date without a time means the end of that local day. An unreadable deadline keeps the result."""
    try:
        due_at = datetime.fromisoformat(deadline or "")
    except ValueError:
        return None
    if due_at.year not in PLAUSIBLE_DEADLINE_YEARS:
        return None
    if deadline == date.isoformat(due_at):
        return datetime.combine(due_at, END_OF_DAY, timezone)
    return due_at if due_at.tzinfo else due_at.replace(tzinfo=timezone)
