import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChatMessage, Conversation, Memory } from '@/types/feed';

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    updatedAt: integer().notNull(),
    searchText: text().notNull(),
    record: text({ mode: 'json' }).$type<Conversation>().notNull(),
  },
  (table) => [index('conversations_by_update').on(table.updatedAt, table.id)],
);

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    conversationId: text().notNull(),
    /** Null for a message of the user. */
    replyToId: text(),
    createdAt: integer().notNull(),
    searchText: text().notNull(),
    record: text({ mode: 'json' }).$type<ChatMessage>().notNull(),
  },
  (table) => [index('messages_by_conversation').on(table.conversationId, table.createdAt)],
);

export const memories = sqliteTable('memories', {
  id: text().primaryKey(),
  sourceConversationId: text(),
  createdAt: integer().notNull(),
  searchText: text().notNull(),
  record: text({ mode: 'json' }).$type<Memory>().notNull(),
});
