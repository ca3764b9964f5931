import { chunk } from 'es-toolkit';

import { getEmailBody, listEmailIdsToPrefetch, storeEmailBody } from '@/database/emailBodies';
import { ApiError } from '@/services/apiError';
import { fetchEmailBody } from '@/services/mailService';
import type { EmailBody } from '@/types/mail';

import type { SyncContext } from './operation';

const PREFETCH_THREAD_COUNT = 50;
// Below the per-host connection limit of a phone, so that a tap's request never queues behind these.
const PREFETCH_BATCH_SIZE = 3;

export async function cacheEmailBody({ database, http }: SyncContext, emailId: string) {
  const cachedBody = await getEmailBody(database.reader, emailId);
  if (cachedBody?.isComplete) return;
  const body = await fetchEmailBody(http, emailId);
  await database.write((transaction) => storeEmailBody(transaction, emailId, body));
}

/** Returns a function that caches the bodies of Needs Action mail, so that it reads offline. */
export function createBodyPrefetcher({ database, http }: SyncContext): () => Promise<void> {
  // One message that keeps failing must not be requested at every pull, or block the others.
  const failedEmailIds = new Set<string>();

  async function fetchBodyOrSkip(emailId: string): Promise<[string, EmailBody][]> {
    try {
      return [[emailId, await fetchEmailBody(http, emailId)]];
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) throw error;
      failedEmailIds.add(emailId);
      return [];
    }
  }

  return async () => {
    const missingIds = await listEmailIdsToPrefetch(database.reader, PREFETCH_THREAD_COUNT);
    const emailIds = missingIds.filter((id) => !failedEmailIds.has(id));
    for (const batchIds of chunk(emailIds, PREFETCH_BATCH_SIZE)) {
      const bodies = (await Promise.all(batchIds.map(fetchBodyOrSkip))).flat();
      await database.write(async (transaction) => {
        for (const [emailId, body] of bodies) await storeEmailBody(transaction, emailId, body);
      });
    }
  };
}
