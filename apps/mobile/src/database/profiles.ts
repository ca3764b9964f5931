import type { Profile } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { profiles } from './schema/account';

export const cachedProfiles = defineCachedTable(profiles, (record: Profile) => ({
  id: record.id,
  record,
}));

export async function getProfile(reader: Reader): Promise<Profile | null> {
  const row = await reader.select().from(profiles).get();
  return row?.record ?? null;
}
