from uuid import UUID

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentUser
from app.schemas.base import Page
from app.schemas.memories import MemoryCreate, MemoryPublic, MemoryUpdate
from app.services.memories import editing

router = APIRouter(prefix="/memories", tags=["memories"])


@router.get("")
async def list_memories(context: Context, user: CurrentUser) -> Page[MemoryPublic]:
    return await editing.list_memories(context, user.id)


@router.post("")
async def create_memory(context: Context, user: CurrentUser, body: MemoryCreate) -> MemoryPublic:
    return await editing.create_memory(context, user.id, body)


@router.patch("/{memory_id}")
async def update_memory(
    context: Context, user: CurrentUser, memory_id: UUID, body: MemoryUpdate
) -> MemoryPublic:
    return await editing.update_memory(context, user.id, memory_id, body.fact)


@router.delete("/{memory_id}", status_code=204)
async def delete_memory(context: Context, user: CurrentUser, memory_id: UUID) -> None:
    await editing.delete_memory(context, user.id, memory_id)
