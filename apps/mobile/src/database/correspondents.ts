import { desc, sql } from 'drizzle-orm';

import type { Recipient } from '@/types/compose';
import type { Correspondents } from '@/utils/compose/contacts';

import type { Reader } from './localDatabase';
import { emails } from './schema/mail';

const MAX_MESSAGE_COUNT = 3_000;

type ExtractedFields = [string, string, string, Recipient[], Recipient[]];

/** The people of the newest messages. SQLite extracts them, so that no body text is loaded. */
export async function listCorrespondents(reader: Reader): Promise<Correspondents[]> {
  const rows = await reader
    .select({
      fields: sql<string>`json_extract(${emails.record}, '$.folder', '$.fromName', '$.from', '$.to', '$.cc')`,
    })
    .from(emails)
    .orderBy(desc(emails.receivedAt))
    .limit(MAX_MESSAGE_COUNT);
  return rows.map((row) => {
    const [folder, name, address, to, cc] = JSON.parse(row.fields) as ExtractedFields;
    return {
      isSent: folder === 'sentitems',
      sender: { name, address },
      recipients: [...to, ...cc],
    };
  });
}
