"""Asks the model for the text of a draft. It reads stored mail only, so the mailbox does not change."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.ai.errors import ModelError
from app.ai.language_model import PromptMessage
from app.ai.prompting import render_prompt
from app.ai.token_budget import estimate_prompt_tokens, truncate_to_tokens
from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.models.emails import EmailItem, MailFolder
from app.models.users import User
from app.schemas.ai_drafts import AiDraftCreate, AiDraftPublic
from app.services.mail_content import convert_html_to_text
from app.services.memories.retrieval import find_relevant_memories
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.sending.ai_draft_output import parse_ai_draft
from app.services.sending.originals import OriginalEmailNotFoundError

AI_DRAFT_RATE_LIMIT = RateLimit("AI draft", 100, timedelta(minutes=10))
MAX_THREAD_MESSAGE_COUNT = 6
WRITING_SAMPLE_COUNT = 3
MIN_WRITING_SAMPLE_LENGTH = 40
MAX_WRITING_SAMPLE_TOKENS = 200
# Each message gets at most this fraction of the prompt, which leaves room for the current draft.
MESSAGE_SHARE_OF_PROMPT = 1 / 4


class AiDraftFailedError(AppError):
    status_code = 503
    code = "ai_draft_failed"


class DraftTooLongError(AppError):
    status_code = 422
    code = "draft_too_long"
    message = "bodyHtml and instruction exceed the model's context."


async def generate_ai_draft(context: AppContext, user: User, request: AiDraftCreate) -> AiDraftPublic:
    await enforce_rate_limit(context, AI_DRAFT_RATE_LIMIT, user.id)
    original_id = request.reply_to_email_id or request.forward_email_id
    needs_subject = not (original_id or request.subject)
    prompt = await _build_prompt(context, user, request, needs_subject=needs_subject)
    try:
        return parse_ai_draft(await context.model.generate_text(prompt), needs_subject=needs_subject)
    except ModelError as error:
        raise AiDraftFailedError(f"The model returned no draft: {error.code}") from error


async def _build_prompt(
    context: AppContext, user: User, request: AiDraftCreate, *, needs_subject: bool
) -> list[PromptMessage]:
    current_text = convert_html_to_text(request.body_html)
    async with context.database.open_session() as session:
        thread = await _list_thread(session, user.id, request.reply_to_email_id or request.forward_email_id)
        writing_samples = await _list_writing_samples(session, user.id, thread)
        original_texts = [f"{email.subject} {email.unique_body_text}" for email in thread[-1:]]
        query = " ".join([request.instruction, request.subject, current_text, *original_texts])
        memories = await find_relevant_memories(session, user.id, query)

    timezone = ZoneInfo(user.timezone)
    max_prompt_tokens = context.model.max_prompt_tokens
    max_message_tokens = int(max_prompt_tokens * MESSAGE_SHARE_OF_PROMPT)
    messages = [_describe_message(email, timezone, max_message_tokens) for email in thread]
    facts = [memory.fact for memory in memories]
    render = partial(
        render_prompt,
        "draft_email",
        kind=_get_kind(request, thread),
        user_name=user.display_name,
        today=f"{get_utc_now().astimezone(timezone):%A, %Y-%m-%d}",
        has_signature=bool(user.signature),
        needs_subject=needs_subject,
        recipient_names=", ".join(request.recipient_names),
        subject=request.subject,
        current_text=current_text,
        instruction=request.instruction.strip(),
        tone=request.tone,
    )
    # The oldest messages are dropped first, then the samples and memories.
    for start_index in range(max(len(messages), 1)):
        prompt = render(thread=messages[start_index:], writing_samples=writing_samples, facts=facts)
        if estimate_prompt_tokens(prompt) <= max_prompt_tokens:
            return prompt
    prompt = render(thread=messages[-1:], writing_samples=[], facts=[])
    if estimate_prompt_tokens(prompt) > max_prompt_tokens:
        raise DraftTooLongError
    return prompt


def _get_kind(request: AiDraftCreate, thread: Sequence[EmailItem]) -> str:
    if request.reply_to_email_id:
        return "follow_up" if thread[-1].folder is MailFolder.SENT else "reply"
    return "forward" if request.forward_email_id else "new"


def _describe_message(email: EmailItem, timezone: ZoneInfo, max_tokens: int) -> dict[str, str]:
    return {
        "sender": email.from_name or email.from_address,
        "date": f"{email.received_at.astimezone(timezone):%A, %Y-%m-%d %H:%M}",
        "subject": email.subject,
        "text": truncate_to_tokens(email.unique_body_text, max_tokens),
    }


async def _list_thread(session: AsyncSession, user_id: UUID, original_id: str | None) -> list[EmailItem]:
    """Return the original and the messages before it, oldest first."""
    if original_id is None:
        return []
    original = await session.get(EmailItem, (user_id, original_id))
    if original is None:
        raise OriginalEmailNotFoundError
    earlier_emails = await session.exec(
        select(EmailItem)
        .where(
            EmailItem.user_id == user_id,
            EmailItem.thread_id == original.thread_id,
            EmailItem.received_at <= original.received_at,
            EmailItem.id != original.id,
        )
        .order_by(col(EmailItem.received_at).desc())
        .limit(MAX_THREAD_MESSAGE_COUNT - 1)
    )
    return [*reversed(earlier_emails.all()), original]


async def _list_writing_samples(
    session: AsyncSession, user_id: UUID, thread: Sequence[EmailItem]
) -> list[str]:
    texts = await session.exec(
        select(EmailItem.unique_body_text)
        .where(
            EmailItem.user_id == user_id,
            EmailItem.folder == MailFolder.SENT,
            col(EmailItem.id).not_in([email.id for email in thread]),
            func.length(EmailItem.unique_body_text) >= MIN_WRITING_SAMPLE_LENGTH,
        )
        .order_by(col(EmailItem.received_at).desc())
        .limit(WRITING_SAMPLE_COUNT)
    )
    return [truncate_to_tokens(text, MAX_WRITING_SAMPLE_TOKENS) for text in texts]
