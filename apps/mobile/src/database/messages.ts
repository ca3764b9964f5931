import type { ChatMessage } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { messages } from './schema/assistant';

export const cachedMessages = defineCachedTable(messages, (record: ChatMessage) => ({
  id: record.id,
  conversationId: record.conversationId,
  createdAt: Date.parse(record.createdAt),
  record,
}));
