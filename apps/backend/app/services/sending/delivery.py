"""Delivers a draft at most once per attempt."""

from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlmodel import col

from app.clock import get_utc_now
from app.context import AppContext
from app.integrations.outgoing_mail.graph_transport import GraphTransport
from app.integrations.outgoing_mail.smtp_transport import SmtpTransport
from app.integrations.outgoing_mail.transport import (
    MailTransport,
    PreparedSend,
    SendDeferredError,
    SendNotDeliveredError,
    SendOutcomeUnknownError,
    SendRejectedError,
)
from app.models.drafts import Draft, DraftStatus, SendFailure
from app.services.mail.graph_access import create_graph_client
from app.services.mail_tokens import get_mail_access_token
from app.services.sending.composition import compose_message
from app.services.sending.leases import LEASE_DURATION, lease_draft
from app.services.sending.reconciliation import record_unconfirmed
from app.services.sending.status import get_backoff, record_sent, reload_attempt, set_status
from app.services.sending.token_errors import convert_token_errors

# A message that the provider keeps deferring fails after this time, so that it is not sent much later.
MAX_SENDING_DURATION = timedelta(minutes=15)

logger = structlog.get_logger()


class SendMarkerTakenError(SendNotDeliveredError):
    """Another worker has submitted or ended this attempt."""


async def deliver_draft(context: AppContext, user_id: UUID, draft_id: UUID) -> None:
    draft = await lease_draft(context, user_id, draft_id, col(Draft.status) == DraftStatus.SENDING)
    if draft is None:
        return
    if draft.submitted_at is not None:
        # The worker that set the send marker was killed, before or after it submitted the message.
        await record_unconfirmed(context, draft)
    elif get_utc_now() - draft.updated_at > MAX_SENDING_DURATION:
        await _record_failure(context, draft, SendFailure.PROVIDER_UNAVAILABLE)
    else:
        await _run_attempt(context, draft)


async def _run_attempt(context: AppContext, draft: Draft) -> None:
    try:
        with convert_token_errors():
            message = await compose_message(context, draft)
            async with _create_transport(context, draft.user_id).prepare_send(message) as prepared_send:
                await _set_send_marker(context, draft, prepared_send)
                await prepared_send.submit()
    except SendMarkerTakenError:
        logger.info("send_marker_taken", draft_id=str(draft.id))
    except SendDeferredError as error:
        await _record_deferral(context, draft, timedelta(seconds=error.retry_after_seconds or 0))
    except SendRejectedError as error:
        await _record_failure(context, draft, error.failure)
    except SendOutcomeUnknownError:
        await record_unconfirmed(context, draft)
    else:
        await record_sent(context, draft)


def _create_transport(context: AppContext, user_id: UUID) -> MailTransport:
    settings = context.settings
    if settings.mail_transport == "smtp":
        get_access_token = partial(get_mail_access_token, context, user_id, audience="smtp")
        return SmtpTransport(settings.mail_smtp_host, settings.mail_smtp_port, get_access_token)
    return GraphTransport(create_graph_client(context, user_id))


async def _set_send_marker(context: AppContext, draft: Draft, prepared_send: PreparedSend) -> None:
    """A compare-and-set that one worker wins, even if a lease expired while its holder was still running."""
    now = get_utc_now()
    async with context.database.begin_user_transaction(draft.user_id) as transaction:
        stored_draft = await reload_attempt(transaction, draft, DraftStatus.SENDING)
        if stored_draft is None or stored_draft.submitted_at is not None:
            raise SendMarkerTakenError
        stored_draft.submitted_at = now
        stored_draft.due_at = now + LEASE_DURATION
        stored_draft.internet_message_id = prepared_send.internet_message_id
        stored_draft.provider_draft_id = prepared_send.provider_draft_id
    draft.submitted_at = now


async def _record_deferral(context: AppContext, draft: Draft, retry_after: timedelta) -> None:
    delay = min(max(retry_after, get_backoff(draft)), MAX_SENDING_DURATION)
    async with context.database.begin_user_transaction(draft.user_id) as transaction:
        stored_draft = await reload_attempt(transaction, draft, DraftStatus.SENDING)
        # A send marker that another worker set must stay.
        if stored_draft and stored_draft.submitted_at == draft.submitted_at:
            stored_draft.submitted_at = None
            stored_draft.due_at = get_utc_now() + delay
            transaction.enqueue_job(
                deliver_draft, draft.user_id, draft.id, delay_seconds=delay.total_seconds()
            )


async def _record_failure(context: AppContext, draft: Draft, failure: SendFailure) -> None:
    logger.warning("send_failed", draft_id=str(draft.id), failure=failure.value)
    async with context.database.begin_user_transaction(draft.user_id) as transaction:
        stored_draft = await reload_attempt(transaction, draft, DraftStatus.SENDING, DraftStatus.UNCONFIRMED)
        # If another worker set the send marker, this failure says nothing about that worker's submission.
        if stored_draft and stored_draft.submitted_at == draft.submitted_at:
            stored_draft.failure = failure
            set_status(transaction, stored_draft, DraftStatus.FAILED)
