import { and, desc, eq, gte, isNotNull, isNull } from 'drizzle-orm';

import type { ChatMessage } from '@/types/feed';
import { foldSearchText } from '@/utils/searchText';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { messages } from './schema/assistant';

export const cachedMessages = defineCachedTable(messages, (record: ChatMessage) => ({
  id: record.id,
  conversationId: record.conversationId,
  replyToId: record.replyToId,
  createdAt: Date.parse(record.createdAt),
  searchText: foldSearchText(record.content),
  record,
}));

/** The newest `limit` messages of the user, oldest first. */
export async function listUserMessages(
  reader: Reader,
  conversationId: string,
  limit: number,
): Promise<ChatMessage[]> {
  const rows = await reader
    .select({ record: messages.record })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isNull(messages.replyToId)))
    .orderBy(desc(messages.createdAt))
    .limit(limit);
  return rows.map((row) => row.record).reverse();
}

/** The replies to `firstMessage` and to every later message of its conversation. */
export async function listRepliesSince(
  reader: Reader,
  firstMessage: ChatMessage,
): Promise<ChatMessage[]> {
  const rows = await reader
    .select({ record: messages.record })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, firstMessage.conversationId),
        gte(messages.createdAt, Date.parse(firstMessage.createdAt)),
        isNotNull(messages.replyToId),
      ),
    );
  return rows.map((row) => row.record);
}

export async function getMessage(reader: Reader, messageId: string): Promise<ChatMessage | null> {
  const row = await reader
    .select({ record: messages.record })
    .from(messages)
    .where(eq(messages.id, messageId))
    .get();
  return row?.record ?? null;
}
