import { asc, eq, inArray } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import type { EmailItem } from '@/types/feed';

import { type CachedTable, defineCachedTable } from './cachedTable';
import { deleteEmailBodies } from './emailBodies';
import type { Reader } from './localDatabase';
import { buildEmailSearchText } from './mailSearch';
import { emails } from './schema/mail';
import { rebuildThreads } from './threads';

const emailRows = defineCachedTable(emails, (record: EmailItem) => ({
  id: record.id,
  threadId: record.threadId,
  receivedAt: Date.parse(record.receivedAt),
  searchText: buildEmailSearchText(record),
  record,
}));

/** Also keeps the tables that derive from `emails` consistent. */
export const cachedEmails: CachedTable<EmailItem> = {
  async replaceRows(transaction, ids, records) {
    const previousRows = await transaction
      .select({ threadId: emails.threadId })
      .from(emails)
      .where(inArray(emails.id, ids));
    await emailRows.replaceRows(transaction, ids, records);
    await rebuildThreads(
      transaction,
      uniq([...previousRows, ...records].map((row) => row.threadId)),
    );
    const deletedIds = difference(
      ids,
      records.map((record) => record.id),
    );
    if (deletedIds.length > 0) await deleteEmailBodies(transaction, deletedIds);
  },
};

export async function getEmail(reader: Reader, emailId: string): Promise<EmailItem | null> {
  const row = await reader
    .select({ record: emails.record })
    .from(emails)
    .where(eq(emails.id, emailId))
    .get();
  return row?.record ?? null;
}

/** Oldest first. */
export async function listThreadEmails(reader: Reader, threadId: string): Promise<EmailItem[]> {
  const rows = await reader
    .select({ record: emails.record })
    .from(emails)
    .where(eq(emails.threadId, threadId))
    .orderBy(asc(emails.receivedAt), asc(emails.id));
  return rows.map((row) => row.record);
}
