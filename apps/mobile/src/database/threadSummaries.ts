import type { ThreadSummary } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { threadSummaries } from './schema/mail';

export const cachedThreadSummaries = defineCachedTable(
  threadSummaries,
  (record: ThreadSummary) => ({
    id: record.id,
    record,
  }),
);
