import { randomUUID } from 'expo-crypto';

import type { Reader, Transaction } from '@/database/localDatabase';
import { getCurrentEdit } from '@/database/noteEdits';
import { getNote, type NoteRow } from '@/database/notes';
import type { NoteContent, NoteEdit, NoteSummary, NoteSyncState } from '@/types/notes';
import { truncateNoteTitle } from '@/utils/notes';

import { deleteNoteOperation, saveNoteOperation } from './operations/notes';
import { discardRejectedWrite, enqueueWrite, listWrites, replaceWrite } from './outbox';

export interface OpenedNote {
  edit: NoteEdit;
  content: NoteContent;
}

export function createEdit(noteId: string = randomUUID(), baseVersion = 0): NoteEdit {
  return { id: randomUUID(), noteId, baseVersion };
}

/** A note with an unsent save shows that save's text, so editing it continues that save's edit. */
export async function openNote(
  transaction: Transaction,
  noteId: string,
): Promise<OpenedNote | null> {
  const note = await getNote(transaction, noteId);
  if (!note) return null;

  const saves = await listWrites(transaction, saveNoteOperation);
  const latestSave = saves.findLast(({ payload }) => payload.edit.noteId === noteId);
  const { title, bodyHtml, conversationId } = note;
  return {
    edit: latestSave?.payload.edit ?? createEdit(noteId, note.version),
    content: { title, bodyHtml, conversationId },
  };
}

async function discardRejectedSaves(transaction: Transaction, edit: NoteEdit): Promise<void> {
  for (const { id, payload } of await listWrites(transaction, saveNoteOperation)) {
    if (payload.edit.id === edit.id) await discardRejectedWrite(transaction, id);
  }
}

/** An attempted save is immutable, since the server may have applied it. Later ones are coalesced. */
export async function queueNoteSave(
  transaction: Transaction,
  { edit, content }: OpenedNote,
): Promise<void> {
  await discardRejectedSaves(transaction, edit);
  const saves = await listWrites(transaction, saveNoteOperation);
  const successor = saves.find(
    (save) => save.payload.edit.id === edit.id && save.attemptCount === 0,
  );
  const payload = {
    edit: await getCurrentEdit(transaction, edit),
    content: { ...content, title: truncateNoteTitle(content.title) },
    updatedAt: new Date().toISOString(),
  };

  if (successor) await replaceWrite(transaction, successor.id, saveNoteOperation, payload);
  else await enqueueWrite(transaction, saveNoteOperation, payload);
}

/** Returns the id of the write, or null if the note was never saved. */
export async function queueNoteDeletion(
  transaction: Transaction,
  edit: NoteEdit,
  undoWindowMs: number,
): Promise<number | null> {
  const currentEdit = await getCurrentEdit(transaction, edit);
  const note = await getNote(transaction, currentEdit.noteId);
  if (!note) return null;

  const payload = { edit: currentEdit, title: note.title };
  return enqueueWrite(transaction, deleteNoteOperation, payload, { undoWindowMs });
}

export async function addSyncStates(reader: Reader, rows: NoteRow[]): Promise<NoteSummary[]> {
  const statesByNoteId = new Map<string, NoteSyncState>();
  // The oldest save decides, because it holds back the later ones.
  for (const { payload, rejectionCode } of (
    await listWrites(reader, saveNoteOperation)
  ).reverse()) {
    statesByNoteId.set(payload.edit.noteId, rejectionCode ? 'rejected' : 'pending');
  }
  return rows.map((row) => ({ ...row, syncState: statesByNoteId.get(row.id) ?? 'synced' }));
}
