import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DraftContent } from '@/types/compose';
import type { Draft } from '@/types/feed';

/** Drafts that the user tapped Send on. */
export const drafts = sqliteTable(
  'drafts',
  {
    id: text().primaryKey(),
    status: text().$type<Draft['status']>().notNull(),
    updatedAt: integer().notNull(),
    record: text({ mode: 'json' }).$type<Draft>().notNull(),
  },
  (table) => [index('drafts_by_status').on(table.status, table.updatedAt)],
);

/** What Compose saved on this device. A row stays after Send, until the message is sent. */
export const localDrafts = sqliteTable('local_drafts', {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  content: text({ mode: 'json' }).$type<DraftContent>().notNull(),
  /** The attempt whose outcome the user has not been told yet. */
  awaitedAttempt: integer(),
  /** The received messages that Mark done applies to once this reply is sent. */
  answeredEmailIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** By attachment id, from 0 to 1. Only the server's response sets 1. */
  uploadFractions: text({ mode: 'json' }).$type<Record<string, number>>().notNull().default({}),
});
