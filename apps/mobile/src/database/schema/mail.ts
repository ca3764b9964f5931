import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarEvent, EmailItem, SenderRule, ThreadSummary } from '@/types/feed';
import type { EmailBody, Thread, Triage } from '@/types/mail';

export const emails = sqliteTable(
  'emails',
  {
    id: text().primaryKey(),
    threadId: text().notNull(),
    receivedAt: integer().notNull(),
    /** The distinct words of the participants, subject and text, without case or accents. */
    searchText: text().notNull(),
    record: text({ mode: 'json' }).$type<EmailItem>().notNull(),
  },
  (table) => [
    index('emails_by_thread').on(table.threadId, table.receivedAt),
    // A search scans this index, newest first, and reads only the rows that match.
    index('emails_for_search').on(table.receivedAt, table.searchText),
  ],
);

/** Derived from `emails`, so that a list reads one row per thread. Times are epoch milliseconds. */
export const threads = sqliteTable(
  'threads',
  {
    id: text().primaryKey(),
    triage: text().$type<Triage>(),
    pendingMessageCount: integer().notNull(),
    latestAt: integer().notNull(),
    /** The later of the newest received message and the end of the snooze. */
    arrivedAt: integer().notNull(),
    /** 0 without a snooze. */
    snoozedUntil: integer().notNull(),
    sentAt: integer(),
    followUpAt: integer(),
    record: text({ mode: 'json' }).$type<Thread>().notNull(),
  },
  (table) => [
    index('threads_by_triage').on(table.triage, table.arrivedAt, table.snoozedUntil),
    index('threads_by_latest').on(table.latestAt),
    index('threads_by_sent').on(table.sentAt),
    index('threads_by_snooze').on(table.snoozedUntil),
    index('threads_by_follow_up').on(table.followUpAt),
    index('threads_pending')
      .on(table.pendingMessageCount)
      .where(sql`pending_message_count > 0`),
  ],
);

export const emailBodies = sqliteTable('email_bodies', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<EmailBody>().notNull(),
});

export const events = sqliteTable('events', {
  id: text().primaryKey(),
  startsAt: integer().notNull(),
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
