import type { Memory } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { memories } from './schema/assistant';

export const cachedMemories = defineCachedTable(memories, (record: Memory) => ({
  id: record.id,
  updatedAt: Date.parse(record.updatedAt),
  record,
}));
