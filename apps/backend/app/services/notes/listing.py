from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import tuple_
from sqlmodel import col, select

from app.context import AppContext
from app.models.notes import Note
from app.schemas.base import Page
from app.schemas.notes import NotePublic
from app.services.cursors import decode_cursor, encode_cursor

PAGE_SIZE = 100


class NoteCursor(BaseModel):
    updated_at: AwareDatetime
    id: UUID


async def list_notes(
    context: AppContext, user_id: UUID, conversation_id: UUID | None, cursor: str | None
) -> Page[NotePublic]:
    """Most recently edited first."""
    query = (
        select(Note)
        .where(Note.user_id == user_id)
        .order_by(col(Note.updated_at).desc(), col(Note.id).desc())
        .limit(PAGE_SIZE + 1)
    )
    if conversation_id is not None:
        query = query.where(Note.conversation_id == conversation_id)
    if cursor is not None:
        after = decode_cursor(NoteCursor, cursor)
        query = query.where(tuple_(col(Note.updated_at), col(Note.id)) < (after.updated_at, after.id))
    async with context.database.open_session() as session:
        notes = (await session.exec(query)).all()

    page = Page[NotePublic](items=[NotePublic.model_validate(note) for note in notes[:PAGE_SIZE]])
    if len(notes) > PAGE_SIZE:
        page.next_cursor = encode_cursor(NoteCursor.model_validate(page.items[-1], from_attributes=True))
    return page
