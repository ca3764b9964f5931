import type { Conversation } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { conversations } from './schema/assistant';

export const cachedConversations = defineCachedTable(conversations, (record: Conversation) => ({
  id: record.id,
  title: record.title,
  updatedAt: Date.parse(record.updatedAt),
  record,
}));
