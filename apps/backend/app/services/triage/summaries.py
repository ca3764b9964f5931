"""Thread summaries, cached until the thread changes."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.ai.errors import ModelError
from app.ai.prompting import render_prompt
from app.context import AppContext
from app.errors import AppError, NotFoundError
from app.models.emails import EmailItem
from app.models.triage import ThreadSummary
from app.models.users import User
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.triage.prompt_mail import MIN_TOKENS_PER_MAIL, describe_mails
from app.text import clean_text

SUMMARY_RATE_LIMIT = RateLimit("thread summary", 20, timedelta(minutes=1))
INSTRUCTION_TOKENS = 300


class SummaryUnavailableError(AppError):
    status_code = 503
    code = "model_unavailable"
    message = "The model returned no summary; retry the request."


async def summarize_thread(context: AppContext, user: User, thread_id: str) -> ThreadSummary:
    async with context.database.open_session() as session:
        emails = await _load_thread(session, user.id, thread_id)
        summary = await session.get(ThreadSummary, (user.id, thread_id))
    if summary and (summary.last_email_id, summary.message_count) == (emails[-1].id, len(emails)):
        return summary

    await enforce_rate_limit(context, SUMMARY_RATE_LIMIT, user.id)
    summary = ThreadSummary(
        user_id=user.id,
        id=thread_id,
        summary=await _generate_summary(context, user, emails),
        last_email_id=emails[-1].id,
        message_count=len(emails),
    )
    async with context.database.begin_user_transaction(user.id) as transaction:
        # The text of mail that was erased during the model call must not come back.
        stored_emails = await _load_thread(transaction.session, user.id, thread_id)
        if {email.id for email in emails} - {email.id for email in stored_emails}:
            raise SummaryUnavailableError
        summary = await transaction.session.merge(summary)
        transaction.save_row(summary)
    return summary


async def _load_thread(session: AsyncSession, user_id: UUID, thread_id: str) -> list[EmailItem]:
    query = select(EmailItem).where(EmailItem.user_id == user_id, EmailItem.thread_id == thread_id)
    emails = list(await session.exec(query.order_by(col(EmailItem.received_at), EmailItem.id)))
    if not emails:
        raise NotFoundError
    return emails


async def _generate_summary(context: AppContext, user: User, emails: list[EmailItem]) -> str:
    max_tokens = context.model.max_prompt_tokens - INSTRUCTION_TOKENS
    mails = describe_mails(emails[-(max_tokens // MIN_TOKENS_PER_MAIL) :], user, max_tokens)
    messages = render_prompt(
        "thread_summary", mails=mails, user_name=user.display_name, user_address=user.email
    )
    try:
        return clean_text(await context.model.generate_text(messages)).strip()
    except ModelError as error:
        raise SummaryUnavailableError from error
