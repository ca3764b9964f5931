from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.notes import MAX_BODY_HTML_LENGTH, MAX_TITLE_LENGTH
from app.schemas.base import RequestModel, SyncedResponse


class NoteUpdate(RequestModel):
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    body_html: str = Field(max_length=MAX_BODY_HTML_LENGTH)
    conversation_id: UUID | None = Field(default=None, description="Omit it to keep the current link.")
    base_version: int | None = Field(
        default=None, ge=0, description="The version that the editor loaded. Omit it for a new note."
    )


class NotePublic(SyncedResponse):
    id: UUID
    conversation_id: UUID | None
    title: str
    body_html: str
    is_conflict_copy: bool
    updated_at: datetime


class SavedNote(NotePublic):
    """The note that holds the saved text. After a conflict, that is a copy with a new id."""

    saved_version: int = Field(
        description="The baseVersion of the editor's next save. Below version if the note has changed since."
    )
