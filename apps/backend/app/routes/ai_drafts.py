from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.ai_drafts import AiDraftCreate, AiDraftPublic
from app.services.sending.ai_drafts import generate_ai_draft

router = APIRouter(tags=["sending"])


@router.post("/drafts/ai")
async def create_ai_draft(context: Context, user: CurrentUser, request: AiDraftCreate) -> AiDraftPublic:
    return await generate_ai_draft(context, user, request)
