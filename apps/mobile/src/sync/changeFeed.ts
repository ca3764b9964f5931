import type { Transaction } from '@/database/localDatabase';
import { deleteChangesOfWrites, listAcknowledgedWriteIds } from '@/database/pendingChanges';
import {
  deleteUnconfirmedServerRecords,
  markServerRecordsUnconfirmed,
} from '@/database/serverRecords';
import { getStoredValue, setStoredValue, type StoredValue } from '@/database/storedValues';
import { ApiError } from '@/services/apiError';
import { fetchChanges, fetchNeedsActionMail } from '@/services/syncService';
import type { ChangePage } from '@/types/feed';
import { rebuildRows, storeServerChanges } from './cache';
import type { SyncContext } from './operation';

const FEED_CURSOR: StoredValue<string | null> = { key: 'feedCursor', defaultValue: null };

/** True once this device has read the feed to its end. Until then, an empty list proves nothing. */
export const IS_CACHE_LOADED: StoredValue<boolean> = { key: 'isCacheLoaded', defaultValue: false };

/** The cached rows stay readable during the reload; those that it omits are deleted at its end. */
async function startReload(transaction: Transaction): Promise<void> {
  await markServerRecordsUnconfirmed(transaction);
  await setStoredValue(transaction, FEED_CURSOR, null);
}

async function fetchNextPage({ database, http }: SyncContext): Promise<ChangePage> {
  const cursor = await getStoredValue(database.reader, FEED_CURSOR);
  if (cursor !== null) {
    try {
      return await fetchChanges(http, cursor);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 410)) throw error;
      await database.write(startReload);
    }
  }
  // The feed is ordered by version, so the mail that matters most could be on its last page.
  const emails = await fetchNeedsActionMail(http);
  await database.write((transaction) => storeServerChanges(transaction, { emails }));
  return fetchChanges(http, null);
}

async function finishFeed(transaction: Transaction, acknowledgedWriteIds: number[]): Promise<void> {
  await rebuildRows(transaction, [
    ...(await deleteUnconfirmedServerRecords(transaction)),
    ...(await deleteChangesOfWrites(transaction, acknowledgedWriteIds)),
  ]);
  await setStoredValue(transaction, IS_CACHE_LOADED, true);
}

/** Reads the change feed to its end. Each page commits with its cursor, so a restart resumes. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database } = context;
  // The feed is certain to include only the writes that were acknowledged before it is read.
  const acknowledgedWriteIds = await listAcknowledgedWriteIds(database.reader);

  let hasMore = true;
  while (hasMore) {
    const page = await fetchNextPage(context);
    await database.write(async (transaction) => {
      await storeServerChanges(transaction, page);
      await setStoredValue(transaction, FEED_CURSOR, page.nextCursor);
      if (!page.hasMore) await finishFeed(transaction, acknowledgedWriteIds);
    });
    hasMore = page.hasMore;
  }
}
