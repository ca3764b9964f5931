import { getEmailBody, listEmailIdsToPrefetch, storeEmailBody } from '@/database/emailBodies';
import { ApiError } from '@/services/apiError';
import { fetchEmailBody } from '@/services/mailService';

import type { SyncContext } from './operation';

const PREFETCH_THREAD_COUNT = 50;

export async function cacheEmailBody({ database, http }: SyncContext, emailId: string) {
  const cachedBody = await getEmailBody(database.reader, emailId);
  if (cachedBody?.isComplete) return;
  const body = await fetchEmailBody(http, emailId);
  await database.write((transaction) => storeEmailBody(transaction, emailId, body));
}

/** Returns a function that caches the bodies of Needs Action mail, so that it reads offline. */
export function createBodyPrefetcher(context: SyncContext): () => Promise<void> {
  // One message that keeps failing must not be requested at every pull, or block the others.
  const failedEmailIds = new Set<string>();

  return async () => {
    const emailIds = await listEmailIdsToPrefetch(context.database.reader, PREFETCH_THREAD_COUNT);
    for (const emailId of emailIds.filter((id) => !failedEmailIds.has(id))) {
      try {
        await cacheEmailBody(context, emailId);
      } catch (error) {
        if (!(error instanceof ApiError) || error.status === null) throw error;
        failedEmailIds.add(emailId);
      }
    }
  };
}
