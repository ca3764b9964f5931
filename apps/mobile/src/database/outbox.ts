import { and, asc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './localDatabase';
import { outbox } from './schema/sync';

export type OutboxWrite<Payload = unknown> = Omit<typeof outbox.$inferSelect, 'payload'> & {
  payload: Payload;
};

/** Oldest first. */
export function listOutboxWrites(reader: Reader): Promise<OutboxWrite[]> {
  return reader.select().from(outbox).orderBy(asc(outbox.id));
}

export function listOutboxWritesOfType(
  reader: Reader,
  operationType: string,
): Promise<OutboxWrite[]> {
  return reader
    .select()
    .from(outbox)
    .where(eq(outbox.operationType, operationType))
    .orderBy(asc(outbox.id));
}

export function getOutboxWrite(reader: Reader, writeId: number): Promise<OutboxWrite | undefined> {
  return reader.select().from(outbox).where(eq(outbox.id, writeId)).get();
}

export async function insertOutboxWrite(
  transaction: Transaction,
  write: typeof outbox.$inferInsert,
): Promise<number> {
  const row = await transaction.insert(outbox).values(write).returning({ id: outbox.id }).get();
  return row.id;
}

export async function updateOutboxWrite(
  transaction: Transaction,
  writeId: number,
  fields: Partial<OutboxWrite>,
): Promise<void> {
  await transaction.update(outbox).set(fields).where(eq(outbox.id, writeId));
}

export async function incrementAttemptCounts(
  transaction: Transaction,
  writeIds: number[],
): Promise<void> {
  await transaction
    .update(outbox)
    .set({ attemptCount: sql`${outbox.attemptCount} + 1` })
    .where(inArray(outbox.id, writeIds));
}

export async function endUndoWindows(transaction: Transaction): Promise<void> {
  await transaction
    .update(outbox)
    .set({ notBefore: 0 })
    .where(and(gt(outbox.notBefore, 0), eq(outbox.attemptCount, 0)));
}

export async function deleteOutboxWrite(transaction: Transaction, writeId: number): Promise<void> {
  await transaction.delete(outbox).where(eq(outbox.id, writeId));
}

export interface RejectedWrite {
  id: number;
  description: string;
  rejectionCode: string;
}

export interface OutboxSummary {
  /** The writes that have not been rejected. */
  pendingCount: number;
  rejectedWrites: RejectedWrite[];
}

export async function summarizeOutbox(reader: Reader): Promise<OutboxSummary> {
  const writes = await reader
    .select({ id: outbox.id, description: outbox.description, rejectionCode: outbox.rejectionCode })
    .from(outbox)
    .orderBy(asc(outbox.id));
  const rejectedWrites = writes.filter(
    (write): write is RejectedWrite => write.rejectionCode !== null,
  );
  return { pendingCount: writes.length - rejectedWrites.length, rejectedWrites };
}
