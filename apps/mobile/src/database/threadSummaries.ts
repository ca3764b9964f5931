import { eq } from 'drizzle-orm';

import type { ThreadSummary } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { threadSummaries } from './schema/mail';

export const cachedThreadSummaries = defineCachedTable(
  threadSummaries,
  (record: ThreadSummary) => ({
    id: record.id,
    record,
  }),
);

export async function getThreadSummary(
  reader: Reader,
  threadId: string,
): Promise<ThreadSummary | null> {
  const row = await reader
    .select()
    .from(threadSummaries)
    .where(eq(threadSummaries.id, threadId))
    .get();
  return row?.record ?? null;
}
