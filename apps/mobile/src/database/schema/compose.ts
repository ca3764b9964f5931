import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Draft } from '@/types/feed';

export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  status: text().$type<Draft['status']>().notNull(),
  updatedAt: integer().notNull(),
  record: text({ mode: 'json' }).$type<Draft>().notNull(),
});
