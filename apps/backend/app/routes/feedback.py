from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.feedback import FeedbackCreate, FeedbackReceipt
from app.services.feedback import store_feedback

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=HTTPStatus.CREATED)
async def submit_feedback(context: Context, user: CurrentUser, feedback: FeedbackCreate) -> FeedbackReceipt:
    await store_feedback(context, user.id, feedback)
    return FeedbackReceipt(id=feedback.id)
