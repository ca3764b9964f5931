import type { Reader, Transaction } from '@/database/localDatabase';
import { getCurrentEdit } from '@/database/noteEdits';
import {
  countNotes,
  findNoteIdWithSameText,
  getNote,
  getNoteRow,
  listNoteLinks,
  listNoteRows,
} from '@/database/notes';
import { conversations } from '@/database/schema/assistant';
import { noteEdits, notes } from '@/database/schema/notes';
import { outbox } from '@/database/schema/sync';
import {
  addSyncStates,
  createEdit,
  openNote,
  queueNoteDeletion,
  queueNoteSave,
  type OpenedNote,
} from '@/sync/noteWrites';
import { resolveConflictOperation } from '@/sync/operations/notes';
import { enqueueWrite } from '@/sync/outbox';
import type {
  EditedNote,
  NoteContent,
  NoteEdit,
  NoteFilter,
  NoteLink,
  NoteSummary,
} from '@/types/notes';
import { truncateNoteTitle } from '@/utils/notes';

import { createLocalQuery, localApi, withTransaction } from './baseApi';
import { UNDO_WINDOW_MS } from './toasts';

const MAX_FILTER_LINK_COUNT = 20;

export interface NewNote extends NoteContent {
  /** Pass a stable id so that another device does not create the note again. */
  id?: string;
}

/** Returns the id of the new note, or of the one that an earlier tap created. */
async function createNote(transaction: Transaction, { id, ...fields }: NewNote): Promise<string> {
  if (id && (await getNote(transaction, id))) return id;
  const content = { ...fields, title: truncateNoteTitle(fields.title) };
  const existingId = await findNoteIdWithSameText(transaction, content);
  if (existingId) return existingId;

  const edit = createEdit(id);
  await queueNoteSave(transaction, { edit, content });
  return edit.noteId;
}

async function getEditedNote(reader: Reader, edit: NoteEdit): Promise<EditedNote | null> {
  const { noteId } = await getCurrentEdit(reader, edit);
  const row = await getNoteRow(reader, noteId);
  const note = await getNote(reader, noteId);
  const [summary] = await addSyncStates(reader, row ? [row] : []);
  return summary && note ? { ...summary, bodyHtml: note.bodyHtml } : null;
}

export const notesApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query<NoteSummary[], NoteFilter>(
      createLocalQuery([notes, conversations, outbox], async (reader, filter) =>
        addSyncStates(reader, await listNoteRows(reader, filter)),
      ),
    ),
    getNotesOverview: build.query<{ noteCount: number; links: NoteLink[] }, void>(
      createLocalQuery([notes, conversations], async (reader) => ({
        noteCount: await countNotes(reader),
        links: await listNoteLinks(reader, MAX_FILTER_LINK_COUNT),
      })),
    ),
    getEditedNote: build.query(
      createLocalQuery([notes, noteEdits, conversations, outbox], getEditedNote),
    ),
    // A mutation, because the editor must keep the text that it loaded while the note changes.
    openNote: build.mutation<OpenedNote | null, { noteId?: string; conversationId?: string }>({
      queryFn: withTransaction(async (transaction, { noteId, conversationId }) => {
        if (noteId) return openNote(transaction, noteId);
        return {
          edit: createEdit(),
          content: { title: '', bodyHtml: '', conversationId: conversationId ?? null },
        };
      }),
    }),
    createNote: build.mutation<string, NewNote>({ queryFn: withTransaction(createNote) }),
    saveNote: build.mutation<void, OpenedNote>({ queryFn: withTransaction(queueNoteSave) }),
    resolveNoteConflict: build.mutation<number, string>({
      queryFn: withTransaction((transaction, noteId) =>
        enqueueWrite(transaction, resolveConflictOperation, { noteId }),
      ),
    }),
    deleteNote: build.mutation<number | null, { edit: NoteEdit } | { noteId: string }>({
      queryFn: withTransaction(async (transaction, target) => {
        const edit =
          'edit' in target ? target.edit : (await openNote(transaction, target.noteId))?.edit;
        return edit ? queueNoteDeletion(transaction, edit, UNDO_WINDOW_MS) : null;
      }),
    }),
  }),
});

export const {
  useListNotesQuery,
  useGetNotesOverviewQuery,
  useGetEditedNoteQuery,
  useOpenNoteMutation,
  useCreateNoteMutation,
  useSaveNoteMutation,
  useResolveNoteConflictMutation,
  useDeleteNoteMutation,
} = notesApi;
