import { chunk, groupBy, uniq } from 'es-toolkit';

import type { CachedTable } from '@/database/cachedTable';
import { cachedTables } from '@/database/cachedTables';
import type { Transaction } from '@/database/localDatabase';
import { listPendingChanges } from '@/database/pendingChanges';
import {
  getServerRecords,
  upsertServerRecords,
  type ServerRecordRow,
} from '@/database/serverRecords';
import type { FeedRecord, LocalChange, RecordKey, Resource, ServerChanges } from '@/types/feed';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
export const BATCH_SIZE = 500;

const RESOURCES = Object.keys(cachedTables) as Resource[];

function applyLocalChange(record: FeedRecord | null, change: LocalChange): FeedRecord | null {
  switch (change.type) {
    case 'insert':
      return record ?? change.record;
    case 'update':
      return record && ({ ...record, ...change.fields } as FeedRecord);
    case 'delete':
      return null;
  }
}

async function rebuildBatch(
  transaction: Transaction,
  resource: Resource,
  ids: string[],
): Promise<void> {
  const recordsById = await getServerRecords(transaction, resource, ids);
  for (const change of await listPendingChanges(transaction, resource, ids)) {
    recordsById.set(change.id, applyLocalChange(recordsById.get(change.id) ?? null, change));
  }
  const records = [...recordsById.values()].filter((record) => record !== null);
  const table: CachedTable<FeedRecord> = cachedTables[resource];
  await table.replaceRows(transaction, ids, records);
}

/** Splits `keys` into batches of distinct ids of one resource. */
export function batchRecordKeys(keys: RecordKey[]): { resource: Resource; ids: string[] }[] {
  const keysByResource: Partial<Record<Resource, RecordKey[]>> = groupBy(
    keys,
    (key) => key.resource,
  );
  return RESOURCES.flatMap((resource) => {
    const ids = uniq((keysByResource[resource] ?? []).map((key) => key.id));
    return chunk(ids, BATCH_SIZE).map((batchIds) => ({ resource, ids: batchIds }));
  });
}

/** Sets the rows that screens read to the server's record, overlaid with its pending changes. */
export async function rebuildRows(transaction: Transaction, keys: RecordKey[]): Promise<void> {
  for (const { resource, ids } of batchRecordKeys(keys)) {
    await rebuildBatch(transaction, resource, ids);
  }
}

/** Deletions come first, since a record can be deleted and created again within one page. */
export function listServerRecordRows(changes: ServerChanges): ServerRecordRow[] {
  const deletions = (changes.deletions ?? []).map((deletion) => ({ ...deletion, record: null }));
  const upserts = RESOURCES.flatMap((resource) =>
    (changes[resource] ?? []).map((record) => ({
      resource,
      id: record.id,
      version: record.version,
      record,
    })),
  );
  return [...deletions, ...upserts];
}

/** The one way that server data enters the cache, from the change feed or a direct response. */
export async function storeServerChanges(
  transaction: Transaction,
  changes: ServerChanges,
): Promise<void> {
  for (const rows of chunk(listServerRecordRows(changes), BATCH_SIZE)) {
    await rebuildRows(transaction, await upsertServerRecords(transaction, rows));
  }
}
