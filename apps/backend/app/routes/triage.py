from typing import Annotated

from fastapi import APIRouter, Path, status
from pydantic import AfterValidator

from app.routes.dependencies import Context, CurrentUser
from app.schemas.triage import SenderRulePublic, SenderRuleUpdate, ThreadSummaryPublic
from app.services.triage import sender_rules, summaries

router = APIRouter(tags=["triage"])

SenderAddress = Annotated[str, Path(max_length=320, pattern=r"^[^\s\x00]+$"), AfterValidator(str.lower)]
ThreadId = Annotated[str, Path(max_length=1_000, pattern=r"^[^\x00]+$")]


@router.put("/sender-rules/{address:path}")
async def save_sender_rule(
    context: Context, user: CurrentUser, address: SenderAddress, body: SenderRuleUpdate
) -> SenderRulePublic:
    return SenderRulePublic.model_validate(
        await sender_rules.save_sender_rule(context, user.id, address, body)
    )


@router.delete("/sender-rules/{address:path}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_sender_rule(context: Context, user: CurrentUser, address: SenderAddress) -> None:
    await sender_rules.delete_sender_rule(context, user.id, address)


@router.post("/mail/threads/{thread_id:path}/summary")
async def summarize_thread(context: Context, user: CurrentUser, thread_id: ThreadId) -> ThreadSummaryPublic:
    return ThreadSummaryPublic.model_validate(await summaries.summarize_thread(context, user, thread_id))
