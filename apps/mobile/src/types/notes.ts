import type { Note } from './feed';

export type NoteContent = Pick<Note, 'title' | 'bodyHtml' | 'conversationId'>;

/**
 * One line of editing: each of its saves contains the text of the save before it. After every
 * acknowledged save it continues from that version, or in the copy if there was a conflict.
 */
export interface NoteEdit {
  id: string;
  noteId: string;
  /** The server version that the text is based on; 0 for a new note. */
  baseVersion: number;
}

export type NoteSyncState = 'synced' | 'pending' | 'rejected';

export interface NoteLink {
  id: string;
  title: string;
}

export interface NoteSummary {
  id: string;
  title: string;
  snippet: string;
  updatedAt: number;
  isConflictCopy: boolean;
  conversation: NoteLink | null;
  syncState: NoteSyncState;
}

export interface EditedNote extends NoteSummary {
  bodyHtml: string;
}

export interface NoteFilter {
  searchText?: string;
  conversationId?: string;
  limit: number;
}
