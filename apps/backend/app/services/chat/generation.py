"""Runs one attempt at a reply: publishes its progress, renews its lease and stores the outcome."""

import asyncio
from contextlib import suppress
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import Update
from sqlmodel import col, update

from app.ai.errors import ModelError, ModelTimeoutError
from app.clock import get_utc_now
from app.context import AppContext
from app.database.events import Event, build_notification
from app.models.activity import ActivityType
from app.models.conversations import Message, MessageStatus
from app.services.activity import increment_daily_usage, record_activity
from app.services.chat.deltas import build_delta_events
from app.services.chat.exchanges import Exchange
from app.services.chat.leases import INTERRUPTED_ERROR_CODE, compute_lease_expiry
from app.services.chat.progress import ReplyProgress, ReplySnapshot
from app.services.chat.tool_loop import run_tool_loop

MAX_REPLY_SECONDS = 180
PUBLISH_INTERVAL_SECONDS = 0.08
RENEWAL_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


async def generate_reply(context: AppContext, exchange: Exchange) -> None:
    progress = ReplyProgress()
    writer = asyncio.create_task(_write_reply(context, exchange, progress))
    try:
        if await _publish_until_finished(context, exchange.reply, progress):
            await _store_outcome(context, exchange, progress, error_code=await writer)
    finally:
        # Closes the model's stream after Stop, so that the provider stops generating too.
        writer.cancel()


async def _write_reply(context: AppContext, exchange: Exchange, progress: ReplyProgress) -> str | None:
    """Return an error code if the reply failed."""
    try:
        async with asyncio.timeout(MAX_REPLY_SECONDS):
            await run_tool_loop(context, exchange, progress)
    except TimeoutError:
        return ModelTimeoutError.code
    except ModelError as error:
        logger.warning("reply_failed", code=error.code, reason=str(error))
        return error.code
    except Exception as error:
        logger.error("reply_failed", exc_info=error)
        return INTERRUPTED_ERROR_CODE
    finally:
        progress.mark_finished()
    return None


async def _publish_until_finished(context: AppContext, reply: Message, progress: ReplyProgress) -> bool:
    """Return False if the attempt lost its lease: it was stopped, deleted or declared interrupted."""
    published = progress.take_snapshot()
    while not published.is_final:
        await _wait_for_event(progress.changed, RENEWAL_INTERVAL_SECONDS)
        snapshot = progress.take_snapshot()
        events = []
        if (snapshot.content, snapshot.activities) != (published.content, published.activities):
            events = build_delta_events(reply, published.content, snapshot.content, snapshot.activities)
        if not await _renew_lease(context, reply, snapshot, events):
            return False
        published = snapshot
        # The first token is published at once, and later ones in batches.
        if published.content:
            await _wait_for_event(progress.finished, PUBLISH_INTERVAL_SECONDS)
    return True


async def _wait_for_event(event: asyncio.Event, timeout_seconds: float) -> None:
    with suppress(TimeoutError):
        await asyncio.wait_for(event.wait(), timeout_seconds)


def _update_leased_reply(reply: Message) -> Update:
    return (
        update(Message)
        .filter_by(user_id=reply.user_id, id=reply.id, attempt=reply.attempt, status=MessageStatus.SENDING)
        .execution_options(synchronize_session=False)
    )


async def _renew_lease(
    context: AppContext, reply: Message, snapshot: ReplySnapshot, events: list[Event]
) -> bool:
    """One statement stores and publishes the text, so Stop and a refetch see everything that the app saw.

    The version stays the same: devices follow the deltas, and the change feed carries the outcome.
    """
    statement = (
        _update_leased_reply(reply)
        .values(
            content=snapshot.content,
            activities=snapshot.activities,
            citations=[citation.model_dump(mode="json") for citation in snapshot.citations],
            memory_ids_used=snapshot.memory_ids,
            lease_expires_at=compute_lease_expiry(),
        )
        .returning(col(Message.id), *(build_notification(reply.user_id, event) for event in events))
    )
    async with context.database.open_session() as session:
        return (await session.exec(statement)).first() is not None


async def _store_outcome(
    context: AppContext, exchange: Exchange, progress: ReplyProgress, error_code: str | None
) -> None:
    proposals = [] if error_code else progress.proposals
    async with context.database.begin_user_transaction(exchange.user.id) as transaction:
        outcome = await transaction.session.exec(
            _update_leased_reply(exchange.reply).values(
                status=MessageStatus.FAILED if error_code else MessageStatus.SENT,
                error_code=error_code,
                proposals=[proposal.model_dump(mode="json") for proposal in proposals],
                lease_expires_at=None,
                version=transaction.version,
            )
        )
        if outcome.rowcount and not error_code:
            local_date = get_utc_now().astimezone(ZoneInfo(exchange.user.timezone)).date()
            await increment_daily_usage(transaction, local_date, assistant_message_count=1)
            await record_activity(transaction, ActivityType.CHAT_REPLY, exchange.reply.id)
