import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { FeedRecord, RecordKey, Resource } from '@/types/feed';
import type { Reader, Transaction } from './localDatabase';
import { serverRecords } from './schema/sync';

export type ServerRecordRow = typeof serverRecords.$inferSelect;

/** Below every server version, so that any record of a reload replaces the row. */
const UNCONFIRMED_VERSION = -1;

const keyColumns = { resource: serverRecords.resource, id: serverRecords.id };

/** Skips each row that is older than the stored one, and returns the keys of the others. */
export function upsertServerRecords(
  transaction: Transaction,
  rows: ServerRecordRow[],
): Promise<RecordKey[]> {
  return transaction
    .insert(serverRecords)
    .values(rows)
    .onConflictDoUpdate({
      target: [serverRecords.resource, serverRecords.id],
      set: { version: sql`excluded.version`, record: sql`excluded.record` },
      // One server transaction can delete a record and create it again, under one version.
      setWhere: sql`excluded.version > ${serverRecords.version}
        or (excluded.version = ${serverRecords.version} and ${serverRecords.record} is null)`,
    })
    .returning(keyColumns);
}

export async function getServerRecords(
  reader: Reader,
  resource: Resource,
  ids: string[],
): Promise<Map<string, FeedRecord | null>> {
  const rows = await reader
    .select({ id: serverRecords.id, record: serverRecords.record })
    .from(serverRecords)
    .where(and(eq(serverRecords.resource, resource), inArray(serverRecords.id, ids)));
  return new Map(rows.map((row) => [row.id, row.record]));
}

export async function markServerRecordsUnconfirmed(transaction: Transaction): Promise<void> {
  await transaction.update(serverRecords).set({ version: UNCONFIRMED_VERSION });
}

export function deleteUnconfirmedServerRecords(transaction: Transaction): Promise<RecordKey[]> {
  return transaction
    .delete(serverRecords)
    .where(eq(serverRecords.version, UNCONFIRMED_VERSION))
    .returning(keyColumns);
}

/** Safe only while no request is in flight, since a deletion marker guards against late responses. */
export async function pruneDeletionMarkers(transaction: Transaction): Promise<void> {
  await transaction.delete(serverRecords).where(isNull(serverRecords.record));
}
