import type { Draft } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { drafts } from './schema/compose';

export const cachedDrafts = defineCachedTable(drafts, (record: Draft) => ({
  id: record.id,
  status: record.status,
  updatedAt: Date.parse(record.updatedAt),
  record,
}));
