import type { EmailItem } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { emails } from './schema/mail';

export const cachedEmails = defineCachedTable(emails, (record: EmailItem) => ({
  id: record.id,
  threadId: record.threadId,
  receivedAt: Date.parse(record.receivedAt),
  record,
}));
