import type { MailConnection } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { mailConnections } from './schema/account';

export const cachedMailConnections = defineCachedTable(
  mailConnections,
  (record: MailConnection) => ({
    id: record.id,
    record,
  }),
);

export async function getMailConnection(reader: Reader): Promise<MailConnection | null> {
  const row = await reader.select().from(mailConnections).get();
  return row?.record ?? null;
}
