"""Rules that put all of a sender's mail in one group, with no model call."""

from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.database.transactions import UserTransaction
from app.models.emails import EmailItem, MailFolder, Triage, TriageSource
from app.models.triage import SenderRule
from app.schemas.triage import SenderRuleUpdate
from app.services.triage.results import TriageResult

GROUP_LABELS = {Triage.NEEDS_ACTION: "Needs Action", Triage.FYI: "FYI"}


def build_rule_result(rule: SenderRule) -> TriageResult:
    reason = f"Your rule puts mail from {rule.sender_name or rule.id} in {GROUP_LABELS[rule.triage]}."
    return TriageResult(rule.triage, reason, TriageSource.RULE)


async def load_sender_rules(session: AsyncSession, user_id: UUID) -> dict[str, SenderRule]:
    return {
        rule.id: rule for rule in await session.exec(select(SenderRule).where(SenderRule.user_id == user_id))
    }


async def save_sender_rule(
    context: AppContext, user_id: UUID, address: str, body: SenderRuleUpdate
) -> SenderRule:
    async with context.database.begin_user_transaction(user_id) as transaction:
        rule = await transaction.session.merge(
            SenderRule(user_id=user_id, id=address, sender_name=body.sender_name, triage=body.triage)
        )
        transaction.save_row(rule)
        await _move_open_mail(transaction, rule)
    return rule


async def delete_sender_rule(context: AppContext, user_id: UUID, address: str) -> None:
    async with context.database.begin_user_transaction(user_id) as transaction:
        await transaction.delete_where(SenderRule, col(SenderRule.id) == address)


async def _move_open_mail(transaction: UserTransaction, rule: SenderRule) -> None:
    """Apply the rule to the sender's unread and Needs Action mail, except what the user moved by hand.

    Read FYI mail stays, or a Needs Action rule would reopen a month of it.
    """
    result = build_rule_result(rule)
    await transaction.session.exec(
        update(EmailItem)
        .where(
            col(EmailItem.user_id) == rule.user_id,
            col(EmailItem.folder) == MailFolder.INBOX,
            func.lower(EmailItem.from_address) == rule.id,
            col(EmailItem.handled).is_(False),
            col(EmailItem.is_read).is_(False) | (col(EmailItem.triage) == Triage.NEEDS_ACTION),
            col(EmailItem.triage_source) != TriageSource.USER,
            col(EmailItem.triage) != rule.triage,
        )
        .values(
            triage=result.triage,
            triage_source=result.source,
            triage_reason=result.reason,
            triage_memory_ids=[],
            triage_retry_at=None,
            due_at=None,
            version=transaction.version,
        )
    )
