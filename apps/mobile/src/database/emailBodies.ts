import { and, desc, eq, inArray, isNull } from 'drizzle-orm';

import type { EmailBody } from '@/types/mail';

import type { Reader, Transaction } from './localDatabase';
import { emailBodies, emails, threads } from './schema/mail';

export async function getEmailBody(reader: Reader, emailId: string): Promise<EmailBody | null> {
  const row = await reader.select().from(emailBodies).where(eq(emailBodies.id, emailId)).get();
  return row?.record ?? null;
}

/** Skips a message that was deleted while its body was loading. */
export async function storeEmailBody(
  transaction: Transaction,
  emailId: string,
  record: EmailBody,
): Promise<void> {
  if ((await transaction.$count(emails, eq(emails.id, emailId))) === 0) return;
  await transaction
    .insert(emailBodies)
    .values({ id: emailId, record })
    .onConflictDoUpdate({ target: emailBodies.id, set: { record } });
}

export async function deleteEmailBodies(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.delete(emailBodies).where(inArray(emailBodies.id, ids));
}

/** The messages without a cached body in the newest `threadCount` Needs Action threads. */
export async function listEmailIdsToPrefetch(
  reader: Reader,
  threadCount: number,
): Promise<string[]> {
  const newestThreadIds = reader
    .select({ id: threads.id })
    .from(threads)
    .where(eq(threads.triage, 'needs_action'))
    .orderBy(desc(threads.arrivedAt))
    .limit(threadCount);
  const rows = await reader
    .select({ id: emails.id })
    .from(emails)
    .leftJoin(emailBodies, eq(emailBodies.id, emails.id))
    .where(and(inArray(emails.threadId, newestThreadIds), isNull(emailBodies.id)))
    .orderBy(desc(emails.receivedAt));
  return rows.map((row) => row.id);
}
