from uuid import UUID

from app.context import AppContext
from app.errors import AppError, NotFoundError
from app.models.notes import Note
from app.services.deletions import is_deleted


class NoteChangedError(AppError):
    status_code = 409
    code = "note_changed"
    message = "The note was edited after baseVersion, so it was not deleted."


async def delete_note(context: AppContext, user_id: UUID, note_id: UUID, base_version: int | None) -> None:
    """With `base_version`, keep a note that has text which the deleting device has not seen."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        note = await transaction.session.get(Note, (user_id, note_id))
        if note is None:
            if await is_deleted(transaction, Note, note_id):
                return
            raise NotFoundError
        if base_version is not None and base_version < note.content_version:
            raise NoteChangedError
        await transaction.delete_row(note)
