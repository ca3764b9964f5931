"""The triage jobs."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from sqlmodel import col, select

from app.ai.errors import (
    ModelContentFilteredError,
    ModelContextOverflowError,
    ModelError,
    ModelOutputInvalidError,
    ModelOutputTruncatedError,
)
from app.context import AppContext
from app.jobs import JobRequest
from app.models.emails import EmailItem, Triage
from app.models.triage import SenderRule
from app.models.users import User, UserStatus
from app.services.memories.retrieval import KnownFact, list_known_facts
from app.services.triage.automatic_mail import classify_automatic_mail
from app.services.triage.batches import DueThread, has_due_mail, load_due_threads
from app.services.triage.classifier import classify_thread, get_max_new_mail_count
from app.services.triage.leases import lease_triage, renew_lease_for_emails
from app.services.triage.results import TriageResult, build_due_condition, store_failure, store_result
from app.services.triage.sender_rules import build_rule_result, load_sender_rules

MAX_CONCURRENT_MODEL_CALLS = 8
MESSAGE_SPECIFIC_ERRORS = (
    ModelContentFilteredError,
    ModelContextOverflowError,
    ModelOutputInvalidError,
    ModelOutputTruncatedError,
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class _Batch:
    user: User
    lease_holder_id: UUID
    rules_by_address: dict[str, SenderRule]
    known_facts: list[KnownFact]
    call_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_MODEL_CALLS)
    )


async def triage_pending_mail(context: AppContext, user_id: UUID) -> None:
    """Classify the newest threads, and leave the rest to the backfill queue so that no other user waits."""
    async with context.database.open_session() as session:
        user = await session.get(User, user_id)
    if user is None or user.status is UserStatus.REMOVED:
        return
    async with lease_triage(context, user_id) as lease_holder_id:
        if lease_holder_id is None:
            return
        await _triage_batch(context, user, lease_holder_id)
    # Checked after the release, because a job that found the lease taken has left its mail to this one.
    async with context.database.open_session() as session:
        is_unfinished = await has_due_mail(session, user_id)
    if is_unfinished:
        await context.jobs.enqueue_job(JobRequest(triage_mail_backlog, (user_id,)))


async def triage_mail_backlog(context: AppContext, user_id: UUID) -> None:
    await triage_pending_mail(context, user_id)


async def enqueue_overdue_triage(context: AppContext) -> None:
    """Recover mail whose job was lost, and retry "Not classified" mail."""
    async with context.database.open_session() as session:
        user_ids = await session.exec(select(col(EmailItem.user_id)).where(build_due_condition()).distinct())
    for user_id in user_ids:
        await context.jobs.enqueue_job(JobRequest(triage_mail_backlog, (user_id,)))


async def _triage_batch(context: AppContext, user: User, lease_holder_id: UUID) -> None:
    async with context.database.open_session() as session:
        threads = await load_due_threads(session, user.id)
        batch = _Batch(
            user,
            lease_holder_id,
            await load_sender_rules(session, user.id),
            await list_known_facts(session, user.id),
        )
    async with asyncio.TaskGroup() as task_group:
        for thread in threads:
            task_group.create_task(_triage_thread(context, batch, thread))


async def _triage_thread(context: AppContext, batch: _Batch, thread: DueThread) -> None:
    emails_for_model = []
    for email in thread.due_emails:
        if result := _classify_without_model(batch, thread, email):
            async with context.database.begin_user_transaction(batch.user.id) as transaction:
                await store_result(transaction, [email], result)
        else:
            emails_for_model.append(email)
    if emails_for_model:
        # Messages that do not fit in the prompt stay pending for the next batch.
        new_emails = emails_for_model[-get_max_new_mail_count(context.model) :]
        earlier_emails = [
            email
            for email in thread.emails
            if email not in new_emails and email.received_at <= new_emails[-1].received_at
        ]
        await _triage_with_model(context, batch, new_emails, earlier_emails)


def _classify_without_model(batch: _Batch, thread: DueThread, email: EmailItem) -> TriageResult | None:
    # Shown to the model as new, an answered request would put the "Thanks" after it in Needs Action.
    if email.handled and thread.has_reply_after(email):
        return TriageResult(Triage.NEEDS_ACTION, "You have replied to this message.")
    rule = batch.rules_by_address.get(email.from_address.lower())
    return classify_automatic_mail(email) or (build_rule_result(rule) if rule else None)


async def _triage_with_model(
    context: AppContext, batch: _Batch, new_emails: list[EmailItem], earlier_emails: list[EmailItem]
) -> None:
    try:
        async with batch.call_semaphore:
            # The wait for a slot can be long, and mail that was erased meanwhile must not reach the model.
            emails = earlier_emails + new_emails
            if not await renew_lease_for_emails(context, batch.user.id, batch.lease_holder_id, emails):
                return
            result = await classify_thread(
                context.model, batch.user, new_emails, earlier_emails, batch.known_facts
            )
    except ModelError as error:
        logger.warning("triage_failed", code=error.code)
        async with context.database.begin_user_transaction(batch.user.id) as transaction:
            await store_failure(
                transaction, new_emails, is_outage=not isinstance(error, MESSAGE_SPECIFIC_ERRORS)
            )
    else:
        async with context.database.begin_user_transaction(batch.user.id) as transaction:
            await store_result(transaction, new_emails, result)
