import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Memory } from '@/types/feed';
import type { MemoryFilter, MemoryListItem } from '@/types/memories';
import { foldSearchText, splitSearchTerms } from '@/utils/searchText';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { conversations, memories } from './schema/assistant';
import { containsTerm } from './searchConditions';

export const cachedMemories = defineCachedTable(memories, (record: Memory) => ({
  id: record.id,
  sourceConversationId: record.sourceConversationId,
  createdAt: Date.parse(record.createdAt),
  searchText: foldSearchText(record.fact),
  record,
}));

/** Newest first. The server's cap on memories keeps the result small. */
export async function listMemories(
  reader: Reader,
  { searchText = '', ids }: MemoryFilter,
): Promise<MemoryListItem[]> {
  const rows = await reader
    .select({ record: memories.record, sourceTitle: conversations.title })
    .from(memories)
    .leftJoin(conversations, eq(conversations.id, memories.sourceConversationId))
    .where(
      and(
        ids && inArray(memories.id, ids),
        ...splitSearchTerms(searchText).map((term) => containsTerm(memories.searchText, term)),
      ),
    )
    .orderBy(desc(memories.createdAt), desc(memories.id));
  return rows.map(({ record, sourceTitle }) => ({ ...record, sourceTitle }));
}

export function countMemories(reader: Reader): Promise<number> {
  return reader.$count(memories);
}
