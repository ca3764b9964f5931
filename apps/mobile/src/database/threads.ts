import {
  type SQL,
  and,
  asc,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  lte,
  ne,
  sql,
  sum,
} from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { EmailItem } from '@/types/feed';
import type {
  EmailPreview,
  MailCounts,
  Thread,
  ThreadListItem,
  ThreadListName,
  TriageGroup,
} from '@/types/mail';
import { createThread } from '@/utils/mail/threads';

import type { Reader, Transaction } from './localDatabase';
import { emails, threads } from './schema/mail';

export interface ThreadPage {
  threads: ThreadListItem[];
  hasMore: boolean;
}

interface ListDefinition {
  getFilter(now: number): SQL | undefined;
  order: SQL;
  shownMessage: 'latest' | 'latestReceived' | 'latestSent';
}

function defineGroupList(group: TriageGroup): ListDefinition {
  return {
    getFilter: (now) => and(eq(threads.triage, group), lte(threads.snoozedUntil, now)),
    order: desc(threads.arrivedAt),
    shownMessage: 'latestReceived',
  };
}

const LISTS: Record<ThreadListName, ListDefinition> = {
  needs_action: defineGroupList('needs_action'),
  fyi: defineGroupList('fyi'),
  all: { getFilter: () => undefined, order: desc(threads.latestAt), shownMessage: 'latest' },
  sent: {
    getFilter: () => isNotNull(threads.sentAt),
    order: desc(threads.sentAt),
    shownMessage: 'latestSent',
  },
  snoozed: {
    getFilter: (now) => gt(threads.snoozedUntil, now),
    order: asc(threads.snoozedUntil),
    shownMessage: 'latestReceived',
  },
  waiting: {
    getFilter: (now) => lte(threads.followUpAt, now),
    order: asc(threads.followUpAt),
    shownMessage: 'latestSent',
  },
};

function parseTime(timestamp: string | null | undefined): number | null {
  return timestamp ? Date.parse(timestamp) : null;
}

function createThreadRows(threadEmails: EmailItem[]): (typeof threads.$inferInsert)[] {
  const record = createThread(threadEmails);
  if (!record) return [];
  const snoozedUntil = parseTime(record.snoozedUntil) ?? 0;
  return [
    {
      id: record.id,
      triage: record.triage,
      pendingMessageCount: record.pendingMessageCount,
      latestAt: Date.parse(record.latest.receivedAt),
      arrivedAt: Math.max(parseTime(record.latestReceived?.receivedAt) ?? 0, snoozedUntil),
      snoozedUntil,
      sentAt: parseTime(record.latestSent?.receivedAt),
      followUpAt: parseTime(record.followUpAt),
      record,
    },
  ];
}

export async function rebuildThreads(transaction: Transaction, threadIds: string[]): Promise<void> {
  const emailRows = await transaction
    .select({ record: emails.record })
    .from(emails)
    .where(inArray(emails.threadId, threadIds))
    .orderBy(asc(emails.receivedAt), asc(emails.id));
  const emailsByThread = groupBy(
    emailRows.map((row) => row.record),
    (email) => email.threadId,
  );
  const threadRows = Object.values(emailsByThread).flatMap(createThreadRows);

  await transaction.delete(threads).where(inArray(threads.id, threadIds));
  if (threadRows.length > 0) await transaction.insert(threads).values(threadRows);
}

/** Without `limit`, returns the whole list. */
export async function listThreads(
  reader: Reader,
  { list, limit = Number.MAX_SAFE_INTEGER }: { list: ThreadListName; limit?: number },
): Promise<ThreadPage> {
  const { getFilter, order, shownMessage } = LISTS[list];
  const rows = await reader
    .select({ record: threads.record })
    .from(threads)
    .where(getFilter(Date.now()))
    // The id keeps threads of the same second in a stable order when their rows are rebuilt.
    .orderBy(order, asc(threads.id))
    .limit(limit);
  const getShownMessage = (thread: Thread): EmailPreview => thread[shownMessage] ?? thread.latest;
  return {
    threads: rows.map(({ record }) => ({ ...record, shown: getShownMessage(record) })),
    hasMore: rows.length === limit,
  };
}

/** The thread below `threadId` in `group`, or the one above it at the end of the list. */
export async function findNextThreadId(
  reader: Reader,
  { threadId, group }: { threadId: string; group: TriageGroup },
): Promise<string | null> {
  const arrivedAt = sql`(select arrived_at from threads where id = ${threadId})`;
  const findNearest = (side: SQL, order: SQL) =>
    reader
      .select({ id: threads.id })
      .from(threads)
      .where(and(defineGroupList(group).getFilter(Date.now()), ne(threads.id, threadId), side))
      .orderBy(order, asc(threads.id))
      .limit(1)
      .get();
  const row =
    (await findNearest(lte(threads.arrivedAt, arrivedAt), desc(threads.arrivedAt))) ??
    (await findNearest(gt(threads.arrivedAt, arrivedAt), asc(threads.arrivedAt)));
  return row?.id ?? null;
}

export async function countMail(reader: Reader): Promise<MailCounts> {
  const countList = (list: ThreadListName) =>
    reader.$count(threads, LISTS[list].getFilter(Date.now()));
  const [counts] = await reader
    .select({
      needsActionCount: countList('needs_action'),
      fyiCount: countList('fyi'),
      snoozedCount: countList('snoozed'),
      waitingCount: countList('waiting'),
      pendingMessageCount: sql`coalesce(${sum(threads.pendingMessageCount)}, 0)`.mapWith(Number),
    })
    .from(threads)
    // SQLite uses the partial index only for this literal condition.
    .where(sql`pending_message_count > 0`);
  if (!counts) throw new Error('An aggregate query returned no row.');
  return counts;
}
