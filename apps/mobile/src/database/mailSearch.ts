import { and, desc, eq } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { EmailItem } from '@/types/feed';
import type { ThreadListItem } from '@/types/mail';
import { createEmailPreview } from '@/utils/mail/threads';
import { foldSearchText, splitSearchTerms } from '@/utils/searchText';

import type { Reader } from './localDatabase';
import { emails, threads } from './schema/mail';
import { containsTerm } from './searchConditions';
import type { ThreadPage } from './threads';

export function buildEmailSearchText(email: EmailItem): string {
  const fields = [
    email.fromName,
    email.from,
    email.subject,
    ...(email.folder === 'sentitems'
      ? email.to.flatMap(({ name, address }) => [name, address])
      : []),
    ...email.attachments.map((attachment) => attachment.name),
    email.uniqueBodyText,
  ];
  return uniq(foldSearchText(fields.join(' ')).split(/\s+/)).join(' ');
}

/** Finds messages that contain every word of `query`, and returns the newest of each thread. */
export async function searchThreads(
  reader: Reader,
  { query, limit }: { query: string; limit: number },
): Promise<ThreadPage> {
  const matches = splitSearchTerms(query).map((term) => containsTerm(emails.searchText, term));
  if (matches.length === 0) return { threads: [], hasMore: false };

  const rows = await reader
    .select({ email: emails.record, thread: threads.record })
    .from(emails)
    .leftJoin(threads, eq(threads.id, emails.threadId))
    .where(and(...matches))
    .orderBy(desc(emails.receivedAt))
    .limit(limit);
  const items = rows.flatMap<ThreadListItem>(({ email, thread }) =>
    thread ? { ...thread, shown: createEmailPreview(email) } : [],
  );
  return { threads: uniqBy(items, (item) => item.id), hasMore: rows.length === limit };
}
