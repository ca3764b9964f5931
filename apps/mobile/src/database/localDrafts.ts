import { and, desc, eq, inArray, notInArray, or, sql } from 'drizzle-orm';

import type { DraftContent } from '@/types/compose';
import type { Draft } from '@/types/feed';

import type { Reader, Transaction } from './localDatabase';
import { drafts, localDrafts } from './schema/compose';

export type LocalDraft = typeof localDrafts.$inferSelect;

export interface SettledDraft {
  localDraft: LocalDraft;
  status: Draft['status'];
}

export async function getLocalDraft(reader: Reader, draftId: string): Promise<LocalDraft | null> {
  const row = await reader.select().from(localDrafts).where(eq(localDrafts.id, draftId)).get();
  return row ?? null;
}

/** The drafts that the user has not tapped Send on, newest first. */
export function listEditableDrafts(reader: Reader): Promise<LocalDraft[]> {
  return reader
    .select()
    .from(localDrafts)
    .where(notInArray(localDrafts.id, reader.select({ id: drafts.id }).from(drafts)))
    .orderBy(desc(localDrafts.updatedAt));
}

/** The drafts that are sent or discarded, and those whose awaited attempt failed or was held. */
export function listSettledDrafts(reader: Reader): Promise<SettledDraft[]> {
  const isAwaitedAttempt = eq(
    localDrafts.awaitedAttempt,
    sql`json_extract(${drafts.record}, '$.attempt')`,
  );
  return reader
    .select({ localDraft: localDrafts, status: drafts.status })
    .from(localDrafts)
    .innerJoin(drafts, eq(drafts.id, localDrafts.id))
    .where(
      or(
        inArray(drafts.status, ['sent', 'discarded']),
        and(inArray(drafts.status, ['failed', 'held']), isAwaitedAttempt),
      ),
    );
}

export async function saveLocalDraft(
  transaction: Transaction,
  content: DraftContent,
): Promise<void> {
  const fields = { content, updatedAt: Date.now() };
  await transaction
    .insert(localDrafts)
    .values({ id: content.id, ...fields })
    .onConflictDoUpdate({ target: localDrafts.id, set: fields });
}

export async function updateLocalDraft(
  transaction: Transaction,
  draftId: string,
  fields: Partial<LocalDraft>,
): Promise<void> {
  await transaction.update(localDrafts).set(fields).where(eq(localDrafts.id, draftId));
}

export async function deleteLocalDraft(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.delete(localDrafts).where(eq(localDrafts.id, draftId));
}
