from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from app.clock import get_utc_now
from app.context import AppContext
from app.models.feedback import Feedback, FeedbackType
from app.models.users import User
from app.schemas.feedback import FeedbackCreate
from app.services.rate_limits import RateLimit, enforce_rate_limit

FEEDBACK_RATE_LIMIT = RateLimit("feedback", max_request_count=60, window=timedelta(hours=1))


async def store_feedback(context: AppContext, user_id: UUID, feedback: FeedbackCreate) -> None:
    await enforce_rate_limit(context, FEEDBACK_RATE_LIMIT, user_id)
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            insert(Feedback)
            .values(user_id=user_id, created_at=get_utc_now(), **feedback.model_dump())
            .on_conflict_do_nothing()
        )


async def list_feedback(
    context: AppContext, *, feedback_type: FeedbackType | None, limit: int
) -> Sequence[tuple[Feedback, str]]:
    """Return the newest entries, each with its author's email address."""
    query = select(Feedback, User.email).join(User).order_by(col(Feedback.created_at).desc()).limit(limit)
    if feedback_type is not None:
        query = query.where(Feedback.type == feedback_type)
    async with context.database.open_session() as session:
        return (await session.exec(query)).all()
