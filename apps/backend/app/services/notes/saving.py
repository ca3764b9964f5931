"""Saves a note without ever overwriting text that the editor has not seen."""

from hashlib import sha256
from uuid import UUID, uuid4

from sqlmodel import col, delete

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import UserTransaction
from app.errors import NotFoundError
from app.models.activity import ActivityType
from app.models.conversations import Conversation
from app.models.notes import Note, NoteSaveReceipt
from app.schemas.notes import NotePublic, NoteUpdate, SavedNote
from app.services.activity import record_activity
from app.services.changes import DELETION_RETENTION
from app.services.deletions import is_deleted
from app.services.mail.search_terms import build_search_vector
from app.services.mail_content import convert_html_to_text, sanitize_rich_text


async def save_note(context: AppContext, user_id: UUID, note_id: UUID, update: NoteUpdate) -> SavedNote:
    fingerprint = sha256(f"{note_id}{update.model_dump_json()}".encode()).hexdigest()
    update.title = " ".join(update.title.split())
    update.body_html = sanitize_rich_text(update.body_html)

    async with context.database.begin_user_transaction(user_id) as transaction:
        receipt = await transaction.session.get(NoteSaveReceipt, (user_id, fingerprint))
        if receipt is None:
            saved_note = await _apply_update(transaction, note_id, update)
            receipt = NoteSaveReceipt(
                user_id=user_id,
                fingerprint=fingerprint,
                note_id=saved_note.id,
                saved_version=saved_note.version,
            )
            transaction.session.add(receipt)
        note = await transaction.session.get(Note, (user_id, receipt.note_id))

    if note is None:
        raise NotFoundError("This save was applied, and its note has been deleted since.")
    return SavedNote(**NotePublic.model_validate(note).model_dump(), saved_version=receipt.saved_version)


async def resolve_conflict(context: AppContext, user_id: UUID, note_id: UUID) -> NotePublic:
    """Turn a conflict copy into an ordinary note."""
    async with context.database.begin_user_transaction(user_id) as transaction:
        note = await transaction.session.get(Note, (user_id, note_id))
        if note is None:
            raise NotFoundError
        note.is_conflict_copy = False
        transaction.save_row(note)
    return NotePublic.model_validate(note)


async def prune_save_receipts(context: AppContext) -> None:
    is_expired = col(NoteSaveReceipt.created_at) < get_utc_now() - DELETION_RETENTION
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(delete(NoteSaveReceipt).where(is_expired))


async def _apply_update(transaction: UserTransaction, note_id: UUID, update: NoteUpdate) -> Note:
    note = await transaction.session.get(Note, (transaction.user_id, note_id))
    base_version = update.base_version or 0

    if note is None:
        if base_version > 0 or await is_deleted(transaction, Note, note_id):
            note = _build_conflict_copy(transaction.user_id, conversation_id=None)
        else:
            note = Note(user_id=transaction.user_id, id=note_id)
            await record_activity(transaction, ActivityType.NOTE_CREATED, note_id)
    elif base_version < note.content_version:
        if (note.title, note.body_html) == (update.title, update.body_html):
            return note
        note = _build_conflict_copy(transaction.user_id, note.conversation_id)

    if "conversation_id" in update.model_fields_set:
        note.conversation_id = await _resolve_link(transaction, update.conversation_id)
    note.title = update.title
    note.body_html = update.body_html
    note.body_text = convert_html_to_text(update.body_html)
    note.search_vector = build_search_vector(note.title, note.body_text)
    note.content_version = transaction.version
    note.updated_at = get_utc_now()
    transaction.save_row(note)
    return note


def _build_conflict_copy(user_id: UUID, conversation_id: UUID | None) -> Note:
    return Note(user_id=user_id, id=uuid4(), conversation_id=conversation_id, is_conflict_copy=True)


async def _resolve_link(transaction: UserTransaction, conversation_id: UUID | None) -> UUID | None:
    """An unknown conversation stays linked: one started offline can arrive after its note."""
    if conversation_id is None or await is_deleted(transaction, Conversation, conversation_id):
        return None
    return conversation_id
