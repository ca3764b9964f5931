"""Tools that add a card to the reply. None of them changes any data."""

from abc import abstractmethod
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import Field

from app.ai.markdown import convert_markdown_to_html
from app.ai.token_budget import truncate_to_tokens
from app.clock import get_utc_now
from app.models.emails import EmailItem, MailFolder
from app.schemas.proposals import (
    EmailProposal,
    MarkDoneProposal,
    NoteProposal,
    Proposal,
    ReplyProposal,
    SnoozeProposal,
)
from app.services.chat import retrieval
from app.services.chat.reply_text import remove_model_citations
from app.services.chat.tools.base import Tool, ToolContext, ToolError
from app.services.chat.tools.recipients import is_recipient_allowed
from app.services.mail_content import convert_html_to_text

MAX_PROPOSALS_PER_REPLY = 5
MAX_SNOOZE = timedelta(days=366)
PREVIEW_TOKENS = 50


class ProposalTool(Tool):
    @abstractmethod
    async def build_proposal(self, context: ToolContext) -> Proposal: ...

    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str:
        proposals = context.progress.proposals
        if len(proposals) >= MAX_PROPOSALS_PER_REPLY:
            raise ToolError(f"A reply has at most {MAX_PROPOSALS_PER_REPLY} proposals.")
        proposal = await self.build_proposal(context)
        if proposal.model_dump(exclude={"id"}) in [other.model_dump(exclude={"id"}) for other in proposals]:
            raise ToolError("This is already proposed.")
        proposals.append(proposal)
        return "The user sees the proposal. Nothing happens unless they accept it."


class ProposeReply(ProposalTool):
    name = "propose_reply"
    description = "Propose a reply to a mail, or a follow-up to one that the user sent."

    mail_id: str
    body: str = Field(min_length=1, description="Markdown, without a signature")

    async def build_proposal(self, context: ToolContext) -> Proposal:
        email = context.get_email(self.mail_id)
        body_html = _render_body(self.body)
        return ReplyProposal(
            title=_build_reply_title(email),
            preview=_build_body_preview(body_html),
            email_id=email.id,
            thread_id=email.thread_id,
            body_html=body_html,
        )


class ProposeEmail(ProposalTool):
    name = "propose_email"
    description = "Propose a new mail. List only recipients whom the user named."

    to: list[str] = Field(default=[], max_length=20, description="Addresses")
    subject: str = Field(max_length=255)
    body: str = Field(min_length=1, description="Markdown, without a signature")

    async def build_proposal(self, context: ToolContext) -> Proposal:
        addresses = dict.fromkeys(address.strip().lower() for address in self.to)
        subject = " ".join(self.subject.split())
        body_html = _render_body(self.body)
        return EmailProposal(
            title=f"New email: {subject}" if subject else "New email",
            preview=_build_body_preview(body_html),
            to=[address for address in addresses if await is_recipient_allowed(context, address)],
            subject=subject,
            body_html=body_html,
        )


class ProposeNote(ProposalTool):
    name = "propose_note"
    description = "Propose saving a note."

    title: str = Field(min_length=1, max_length=120)
    body: str = Field(min_length=1, description="Markdown")

    async def build_proposal(self, context: ToolContext) -> Proposal:
        body_html = _render_body(self.body)
        return NoteProposal(
            title=f"Save note: {self.title}",
            preview=_build_body_preview(body_html),
            note_title=self.title,
            body_html=body_html,
        )


class ProposeMarkDone(ProposalTool):
    name = "propose_mark_done"
    description = "Propose marking the threads of these mails as done."

    mail_ids: list[str] = Field(min_length=1)

    async def build_proposal(self, context: ToolContext) -> Proposal:
        subjects, email_ids = await _resolve_threads(context, self.mail_ids)
        return MarkDoneProposal(
            title=f"Mark {_describe_threads(subjects)} done", preview=", ".join(subjects), email_ids=email_ids
        )


class ProposeSnooze(ProposalTool):
    name = "propose_snooze"
    description = "Propose snoozing the threads of these mails."

    mail_ids: list[str] = Field(min_length=1)
    until: datetime = Field(description="In the user's time zone")

    async def build_proposal(self, context: ToolContext) -> Proposal:
        until = self.until if self.until.tzinfo else self.until.replace(tzinfo=context.timezone)
        if not get_utc_now() < until <= get_utc_now() + MAX_SNOOZE:
            raise ToolError("until must be within the next year.")
        subjects, email_ids = await _resolve_threads(context, self.mail_ids)
        return SnoozeProposal(
            title=f"Snooze {_describe_threads(subjects)}",
            preview=", ".join(subjects),
            email_ids=email_ids,
            snoozed_until=until,
        )


async def _resolve_threads(context: ToolContext, source_ids: Sequence[str]) -> tuple[list[str], list[str]]:
    """Return the threads' subjects and the ids of their open messages, so that later mail is unaffected."""
    subjects_by_thread_id = {email.thread_id: email.subject for email in map(context.get_email, source_ids)}
    async with context.database.open_session() as session:
        email_ids = await retrieval.list_open_email_ids(session, context.user.id, list(subjects_by_thread_id))
    if not email_ids:
        raise ToolError("These threads are already done.")
    return list(subjects_by_thread_id.values()), email_ids


def _describe_threads(subjects: Sequence[str]) -> str:
    return "1 thread" if len(subjects) == 1 else f"{len(subjects)} threads"


def _build_reply_title(email: EmailItem) -> str:
    if email.folder is not MailFolder.SENT:
        return f"Reply to {email.from_name or email.from_address}"
    return f"Follow up with {email.to[0]['name'] or email.to[0]['address']}" if email.to else "Follow up"


def _render_body(markdown: str) -> str:
    return convert_markdown_to_html(remove_model_citations(markdown))


def _build_body_preview(body_html: str) -> str:
    return truncate_to_tokens(" ".join(convert_html_to_text(body_html).split()), PREVIEW_TOKENS)
