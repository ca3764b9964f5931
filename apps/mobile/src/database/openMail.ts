import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';

import type { OpenMail } from '@/types/chat';

import type { Reader } from './localDatabase';
import { threads } from './schema/mail';
import { countMail, listThreads } from './threads';

async function listDueTimes(reader: Reader): Promise<string[]> {
  const dueAt = sql<string>`json_extract(${threads.record}, '$.dueAt')`;
  const rows = await reader
    .select({ dueAt })
    .from(threads)
    .where(
      and(
        eq(threads.triage, 'needs_action'),
        lte(threads.snoozedUntil, Date.now()),
        isNotNull(dueAt),
      ),
    );
  return rows.map((row) => row.dueAt);
}

export async function summarizeOpenMail(reader: Reader): Promise<OpenMail> {
  const { needsActionCount } = await countMail(reader);
  const waitingPage = await listThreads(reader, { list: 'waiting', limit: 1 });
  const request = waitingPage.threads[0]?.shown;

  return {
    needsActionCount,
    dueTimes: await listDueTimes(reader),
    longestWait: request ? { name: request.contact.name, sentAt: request.receivedAt } : null,
  };
}
