import { chunk } from 'es-toolkit';

import type { Reader, Transaction } from '@/database/localDatabase';
import {
  deleteOutboxWrite,
  getOutboxWrite,
  insertOutboxWrite,
  listOutboxWritesOfType,
  updateOutboxWrite,
  type OutboxWrite,
} from '@/database/outbox';
import {
  acknowledgePendingChanges,
  deleteAcknowledgedChanges,
  deleteChangesOfWrites,
  insertPendingChanges,
} from '@/database/pendingChanges';
import type { LocalChange, ServerChanges } from '@/types/feed';
import {
  BATCH_SIZE,
  batchRecordKeys,
  listServerRecordRows,
  rebuildRows,
  storeServerChanges,
} from './cache';
import type { Operation } from './operation';

async function addLocalChanges(
  transaction: Transaction,
  writeId: number,
  changes: LocalChange[],
): Promise<void> {
  for (const batch of chunk(changes, BATCH_SIZE)) {
    await insertPendingChanges(transaction, writeId, batch);
  }
  await rebuildRows(transaction, changes);
}

async function removeWrite(transaction: Transaction, writeId: number): Promise<void> {
  await deleteOutboxWrite(transaction, writeId);
  await rebuildRows(transaction, await deleteChangesOfWrites(transaction, [writeId]));
}

function serializePayload<Payload>(operation: Operation<Payload>, payload: Payload) {
  return {
    operationType: operation.type,
    entityKeys: operation.getEntityKeys(payload),
    description: operation.describe(payload),
    payload,
  };
}

/** Queues a write and applies its local changes. Returns the id that `cancelWrite` takes. */
export async function enqueueWrite<Payload>(
  transaction: Transaction,
  operation: Operation<Payload>,
  payload: NoInfer<Payload>,
  { undoWindowMs = 0 } = {},
): Promise<number> {
  const writeId = await insertOutboxWrite(transaction, {
    ...serializePayload(operation, payload),
    notBefore: undoWindowMs > 0 ? Date.now() + undoWindowMs : 0,
  });
  await addLocalChanges(transaction, writeId, operation.getLocalChanges(payload));
  return writeId;
}

/** The unsent writes of `operation`, oldest first. */
export async function listWrites<Payload>(
  reader: Reader,
  operation: Operation<Payload>,
): Promise<OutboxWrite<Payload>[]> {
  return (await listOutboxWritesOfType(reader, operation.type)) as OutboxWrite<Payload>[];
}

/**
 * Gives a write a new payload and keeps its position. The write must be rejected or never
 * attempted, because the server may have applied any other.
 */
export async function replaceWrite<Payload>(
  transaction: Transaction,
  writeId: number,
  operation: Operation<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await updateOutboxWrite(transaction, writeId, {
    ...serializePayload(operation, payload),
    rejectionCode: null,
  });
  const previousKeys = await deleteChangesOfWrites(transaction, [writeId]);
  await addLocalChanges(transaction, writeId, operation.getLocalChanges(payload));
  await rebuildRows(transaction, previousKeys);
}

/** Removes and reverts a write that was never attempted. Returns false for any other. */
export async function cancelWrite(transaction: Transaction, writeId: number): Promise<boolean> {
  const write = await getOutboxWrite(transaction, writeId);
  if (write?.attemptCount !== 0) return false;
  await removeWrite(transaction, writeId);
  return true;
}

export function retryRejectedWrite(transaction: Transaction, writeId: number): Promise<void> {
  return updateOutboxWrite(transaction, writeId, { rejectionCode: null, retryAt: 0 });
}

export async function discardRejectedWrite(
  transaction: Transaction,
  writeId: number,
): Promise<void> {
  const write = await getOutboxWrite(transaction, writeId);
  if (write?.rejectionCode) await removeWrite(transaction, writeId);
}

/** Local changes to records that `changes` omits stay, or the screen would revert until the feed. */
export async function acknowledgeWrite(
  transaction: Transaction,
  writeId: number,
  changes: ServerChanges,
): Promise<void> {
  await deleteOutboxWrite(transaction, writeId);
  await acknowledgePendingChanges(transaction, writeId);
  await storeServerChanges(transaction, changes);
  for (const { resource, ids } of batchRecordKeys(listServerRecordRows(changes))) {
    await rebuildRows(transaction, await deleteAcknowledgedChanges(transaction, resource, ids));
  }
}
