import { type SQL, and, desc, eq, exists, ne, or, sql } from 'drizzle-orm';

import type { ConversationListItem } from '@/types/chat';
import type { Conversation } from '@/types/feed';
import { foldSearchText, splitSearchTerms } from '@/utils/searchText';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { conversations, messages } from './schema/assistant';
import { containsTerm } from './searchConditions';

export const cachedConversations = defineCachedTable(conversations, (record: Conversation) => ({
  id: record.id,
  title: record.title,
  updatedAt: Date.parse(record.updatedAt),
  searchText: foldSearchText(record.title),
  record,
}));

/** A subquery for the text of the newest message that meets `condition`. */
function selectNewestContent(reader: Reader, condition: SQL) {
  return reader
    .select({ content: sql`json_extract(${messages.record}, '$.content')` })
    .from(messages)
    .where(and(eq(messages.conversationId, conversations.id), condition))
    .orderBy(desc(messages.createdAt))
    .limit(1);
}

/** Newest first. A conversation matches if each term is in its title or in one of its messages. */
export function listConversations(
  reader: Reader,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<ConversationListItem[]> {
  const terms = splitSearchTerms(searchText);
  const selectMatch = (term: string) =>
    selectNewestContent(reader, containsTerm(messages.searchText, term));
  const previewCandidates = [
    ...terms.map(selectMatch),
    selectNewestContent(reader, ne(messages.searchText, '')),
  ];

  return reader
    .select({
      id: conversations.id,
      title: conversations.title,
      updatedAt: conversations.updatedAt,
      previewMarkdown: sql<string>`coalesce(${sql.join(previewCandidates, sql`, `)}, '')`,
    })
    .from(conversations)
    .where(
      and(
        ...terms.map((term) =>
          or(containsTerm(conversations.searchText, term), exists(selectMatch(term))),
        ),
      ),
    )
    .orderBy(desc(conversations.updatedAt), desc(conversations.id))
    .limit(limit);
}

export async function getConversation(
  reader: Reader,
  conversationId: string,
): Promise<Conversation | null> {
  const row = await reader
    .select({ record: conversations.record })
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .get();
  return row?.record ?? null;
}
