from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routes.dependencies import Context, CurrentUser
from app.schemas.base import Page
from app.schemas.notes import NotePublic, NoteUpdate, SavedNote
from app.services.notes import deletion, listing, saving

router = APIRouter(prefix="/notes", tags=["notes"])


@router.get("")
async def list_notes(
    context: Context,
    user: CurrentUser,
    conversation_id: Annotated[UUID | None, Query(alias="conversationId")] = None,
    cursor: str | None = None,
) -> Page[NotePublic]:
    return await listing.list_notes(context, user.id, conversation_id, cursor)


@router.put("/{note_id}")
async def save_note(context: Context, user: CurrentUser, note_id: UUID, body: NoteUpdate) -> SavedNote:
    return await saving.save_note(context, user.id, note_id, body)


@router.post("/{note_id}/resolve-conflict")
async def resolve_note_conflict(context: Context, user: CurrentUser, note_id: UUID) -> NotePublic:
    return await saving.resolve_conflict(context, user.id, note_id)


@router.delete("/{note_id}", status_code=204)
async def delete_note(
    context: Context,
    user: CurrentUser,
    note_id: UUID,
    base_version: Annotated[int | None, Query(alias="baseVersion")] = None,
) -> None:
    await deletion.delete_note(context, user.id, note_id, base_version)
