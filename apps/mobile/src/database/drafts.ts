import { desc, eq, inArray } from 'drizzle-orm';

import type { Draft } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { drafts } from './schema/compose';

export const cachedDrafts = defineCachedTable(drafts, (record: Draft) => ({
  id: record.id,
  status: record.status,
  updatedAt: Date.parse(record.updatedAt),
  record,
}));

export async function getDraft(reader: Reader, draftId: string): Promise<Draft | null> {
  const row = await reader.select().from(drafts).where(eq(drafts.id, draftId)).get();
  return row?.record ?? null;
}

/** Newest first. */
export async function listUnsentDrafts(reader: Reader): Promise<Draft[]> {
  const rows = await reader
    .select()
    .from(drafts)
    .where(inArray(drafts.status, ['sending', 'failed', 'unconfirmed', 'held']))
    .orderBy(desc(drafts.updatedAt));
  return rows.map((row) => row.record);
}
