import { and, asc, eq, inArray, type SQL } from 'drizzle-orm';

import type { LocalChange, RecordKey, Resource } from '@/types/feed';
import type { Reader, Transaction } from './localDatabase';
import { pendingChanges } from './schema/sync';

export async function insertPendingChanges(
  transaction: Transaction,
  writeId: number,
  changes: LocalChange[],
): Promise<void> {
  await transaction.insert(pendingChanges).values(
    changes.map((change) => ({
      writeId,
      resource: change.resource,
      recordId: change.id,
      change,
    })),
  );
}

/** Oldest first, which is the order in which they apply. */
export async function listPendingChanges(
  reader: Reader,
  resource: Resource,
  ids: string[],
): Promise<LocalChange[]> {
  const rows = await reader
    .select({ change: pendingChanges.change })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.resource, resource), inArray(pendingChanges.recordId, ids)))
    .orderBy(asc(pendingChanges.writeId), asc(pendingChanges.id));
  return rows.map((row) => row.change);
}

export async function acknowledgePendingChanges(
  transaction: Transaction,
  writeId: number,
): Promise<void> {
  await transaction
    .update(pendingChanges)
    .set({ isAcknowledged: true })
    .where(eq(pendingChanges.writeId, writeId));
}

export async function listAcknowledgedWriteIds(reader: Reader): Promise<number[]> {
  const rows = await reader
    .selectDistinct({ writeId: pendingChanges.writeId })
    .from(pendingChanges)
    .where(eq(pendingChanges.isAcknowledged, true));
  return rows.map((row) => row.writeId);
}

function deletePendingChanges(
  transaction: Transaction,
  ...conditions: SQL[]
): Promise<RecordKey[]> {
  return transaction
    .delete(pendingChanges)
    .where(and(...conditions))
    .returning({ resource: pendingChanges.resource, id: pendingChanges.recordId });
}

export function deleteChangesOfWrites(
  transaction: Transaction,
  writeIds: number[],
): Promise<RecordKey[]> {
  return deletePendingChanges(transaction, inArray(pendingChanges.writeId, writeIds));
}

export function deleteAcknowledgedChanges(
  transaction: Transaction,
  resource: Resource,
  ids: string[],
): Promise<RecordKey[]> {
  return deletePendingChanges(
    transaction,
    eq(pendingChanges.isAcknowledged, true),
    eq(pendingChanges.resource, resource),
    inArray(pendingChanges.recordId, ids),
  );
}
