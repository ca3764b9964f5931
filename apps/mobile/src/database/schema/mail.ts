import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarEvent, EmailItem, SenderRule, ThreadSummary } from '@/types/feed';

export const emails = sqliteTable(
  'emails',
  {
    id: text().primaryKey(),
    threadId: text().notNull(),
    receivedAt: integer().notNull(),
    record: text({ mode: 'json' }).$type<EmailItem>().notNull(),
  },
  (table) => [index('emails_by_thread').on(table.threadId, table.receivedAt)],
);

export const events = sqliteTable('events', {
  id: text().primaryKey(),
  startsAt: integer().notNull(),
  endsAt: integer().notNull(),
  record: text({ mode: 'json' }).$type<CalendarEvent>().notNull(),
});

export const senderRules = sqliteTable('sender_rules', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<SenderRule>().notNull(),
});

export const threadSummaries = sqliteTable('thread_summaries', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<ThreadSummary>().notNull(),
});
