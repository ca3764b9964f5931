import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Note } from '@/types/feed';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    conversationId: text(),
    updatedAt: integer().notNull(),
    title: text().notNull(),
    snippet: text().notNull(),
    isConflictCopy: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
    record: text({ mode: 'json' }).$type<Note>().notNull(),
  },
  (table) => [
    index('notes_by_update').on(table.updatedAt, table.id),
    index('notes_by_conversation').on(table.conversationId, table.updatedAt),
  ],
);

/** Where each `NoteEdit` continues after its latest acknowledged save. */
export const noteEdits = sqliteTable('note_edits', {
  id: text().primaryKey(),
  noteId: text().notNull(),
  baseVersion: integer().notNull(),
});
