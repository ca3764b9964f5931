import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FeedRecord, LocalChange, Resource } from '@/types/feed';

/** The newest server state of each record, without this device's pending changes. */
export const serverRecords = sqliteTable(
  'server_records',
  {
    resource: text().$type<Resource>().notNull(),
    id: text().notNull(),
    version: integer().notNull(),
    /** Null marks a deletion, whose version keeps a late response from restoring the record. */
    record: text({ mode: 'json' }).$type<FeedRecord>(),
  },
  (table) => [
    primaryKey({ columns: [table.resource, table.id] }),
    index('server_records_by_version').on(table.version),
    index('server_records_deleted')
      .on(table.resource)
      .where(sql`record is null`),
  ],
);

export const outbox = sqliteTable('outbox', {
  id: integer().primaryKey({ autoIncrement: true }),
  operationType: text().notNull(),
  entityKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
  description: text().notNull(),
  /** End of the undo window, in epoch milliseconds. */
  notBefore: integer().notNull(),
  /** End of the backoff after a transient failure, in epoch milliseconds. */
  retryAt: integer().notNull().default(0),
  /** Incremented before each request. At 0, the server cannot have received the write. */
  attemptCount: integer().notNull().default(0),
  /** The error code of a permanent rejection. */
  rejectionCode: text(),
  payload: text({ mode: 'json' }).notNull(),
});

/** What each outbox write changes locally, until the server's records include its result. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    writeId: integer().notNull(),
    resource: text().$type<Resource>().notNull(),
    recordId: text().notNull(),
    isAcknowledged: integer({ mode: 'boolean' }).notNull().default(false),
    change: text({ mode: 'json' }).$type<LocalChange>().notNull(),
  },
  (table) => [
    index('pending_changes_by_record').on(table.resource, table.recordId),
    index('pending_changes_by_write').on(table.writeId),
  ],
);

export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
