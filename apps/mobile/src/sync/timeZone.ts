import { getStoredValue, setStoredValue, type StoredValue } from '@/database/storedValues';
import { patchProfile } from '@/services/profileService';

import { storeServerChanges } from './cache';
import type { SyncContext } from './operation';

const REPORTED_TIME_ZONE: StoredValue<string | null> = {
  key: 'reportedTimeZone',
  defaultValue: null,
};

/** Reports only a change on this device, so that two devices in different zones do not alternate. */
export async function reportTimeZone({ database, http }: SyncContext): Promise<void> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (timezone === (await getStoredValue(database.reader, REPORTED_TIME_ZONE))) return;

  const profile = await patchProfile(http, { timezone });
  await database.write(async (transaction) => {
    await storeServerChanges(transaction, { profiles: [profile] });
    await setStoredValue(transaction, REPORTED_TIME_ZONE, timezone);
  });
}
