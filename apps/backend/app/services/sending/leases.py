"""Gives one job at a time the right to work on a draft."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, update

from app.clock import get_utc_now
from app.context import AppContext
from app.models.drafts import Draft

LEASE_DURATION = timedelta(minutes=2)


async def lease_draft(
    context: AppContext, user_id: UUID, draft_id: UUID, *conditions: ColumnElement[bool]
) -> Draft | None:
    """Return the draft if it is due and meets conditions. It becomes due again if the job is killed."""
    now = get_utc_now()
    async with context.database.begin_transaction() as transaction:
        return await transaction.session.scalar(
            update(Draft)
            .where(col(Draft.user_id) == user_id, col(Draft.id) == draft_id, col(Draft.due_at) <= now)
            .where(*conditions)
            .values(due_at=now + LEASE_DURATION)
            .returning(Draft)
        )
