import { asc } from 'drizzle-orm';

import type { SenderRule } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { senderRules } from './schema/mail';

export const cachedSenderRules = defineCachedTable(senderRules, (record: SenderRule) => ({
  id: record.id,
  record,
}));

export async function listSenderRules(reader: Reader): Promise<SenderRule[]> {
  const rows = await reader.select().from(senderRules).orderBy(asc(senderRules.id));
  return rows.map((row) => row.record);
}
