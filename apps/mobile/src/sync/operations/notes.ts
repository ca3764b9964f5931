import { omit } from 'es-toolkit';

import type { Transaction } from '@/database/localDatabase';
import { setCurrentEdit } from '@/database/noteEdits';
import { deleteAcknowledgedChanges } from '@/database/pendingChanges';
import { getErrorCode, ignoreNotFound } from '@/services/apiError';
import { deleteNote, putNote, resolveNoteConflict, type SavedNote } from '@/services/notesService';
import type { Note } from '@/types/feed';
import type { NoteContent, NoteEdit } from '@/types/notes';
import { formatNoteTitle } from '@/utils/notes';

import { rebuildRows } from '../cache';
import type { Operation } from '../operation';
import { listWrites, replaceWrite } from '../outbox';

interface SaveNotePayload {
  edit: NoteEdit;
  content: NoteContent;
  updatedAt: string;
}

/** Moves the queued writes of `edit`, none of which has been attempted yet, to its new base. */
async function rebaseWrites<Payload extends { edit: NoteEdit }>(
  transaction: Transaction,
  operation: Operation<Payload>,
  edit: NoteEdit,
): Promise<void> {
  for (const { id, payload } of await listWrites(transaction, operation)) {
    if (payload.edit.id === edit.id)
      await replaceWrite(transaction, id, operation, { ...payload, edit });
  }
}

/** The response is null for the replay of a save whose note has been deleted since. */
export const saveNoteOperation: Operation<SaveNotePayload, SavedNote | null> = {
  type: 'saveNote',
  describe: ({ content }) => `Save note “${formatNoteTitle(content.title)}”`,
  getEntityKeys: ({ edit }) => [`note:${edit.noteId}`],
  getLocalChanges({ edit: { noteId: id }, content, updatedAt }) {
    const fields = { ...content, updatedAt };
    return [
      {
        resource: 'notes',
        id,
        type: 'insert',
        record: { id, version: 0, isConflictCopy: false, ...fields },
      },
      { resource: 'notes', id, type: 'update', fields },
    ];
  },
  send: ({ http }, { edit, content }) =>
    ignoreNotFound(putNote(http, edit.noteId, { ...content, baseVersion: edit.baseVersion })),
  getServerChanges: (response) => ({ notes: response ? [omit(response, ['savedVersion'])] : [] }),
  async handleAcknowledgement(transaction, { edit }, response) {
    // After a conflict the text is in the copy, so the original must stop showing it.
    await rebuildRows(
      transaction,
      await deleteAcknowledgedChanges(transaction, 'notes', [edit.noteId]),
    );
    if (!response) return;

    const rebasedEdit = { id: edit.id, noteId: response.id, baseVersion: response.savedVersion };
    await setCurrentEdit(transaction, rebasedEdit);
    await rebaseWrites(transaction, saveNoteOperation, rebasedEdit);
    await rebaseWrites(transaction, deleteNoteOperation, rebasedEdit);
  },
};

export const deleteNoteOperation: Operation<{ edit: NoteEdit; title: string }> = {
  type: 'deleteNote',
  describe: ({ title }) => `Delete note “${formatNoteTitle(title)}”`,
  getEntityKeys: ({ edit }) => [`note:${edit.noteId}`],
  getLocalChanges: ({ edit }) => [{ resource: 'notes', id: edit.noteId, type: 'delete' }],
  async send({ http }, { edit }) {
    try {
      await ignoreNotFound(deleteNote(http, edit.noteId, edit.baseVersion));
    } catch (error) {
      // Another device has edited the note, so it returns to the list with that text.
      if (getErrorCode(error) !== 'note_changed') throw error;
    }
  },
};

export const resolveConflictOperation: Operation<{ noteId: string }, Note | null> = {
  type: 'resolveNoteConflict',
  describe: () => 'Keep the copy of a note',
  getEntityKeys: ({ noteId }) => [`note:${noteId}`],
  getLocalChanges: ({ noteId }) => [
    { resource: 'notes', id: noteId, type: 'update', fields: { isConflictCopy: false } },
  ],
  send: ({ http }, { noteId }) => ignoreNotFound(resolveNoteConflict(http, noteId)),
  getServerChanges: (note) => ({ notes: note ? [note] : [] }),
};

export const notesOperations: Operation<unknown>[] = [
  saveNoteOperation,
  deleteNoteOperation,
  resolveConflictOperation,
];
