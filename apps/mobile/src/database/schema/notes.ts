import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Note } from '@/types/feed';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    conversationId: text(),
    updatedAt: integer().notNull(),
    record: text({ mode: 'json' }).$type<Note>().notNull(),
  },
  (table) => [
    index('notes_by_update').on(table.updatedAt),
    index('notes_by_conversation').on(table.conversationId, table.updatedAt),
  ],
);
