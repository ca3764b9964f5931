import type { SenderRule } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { senderRules } from './schema/mail';

export const cachedSenderRules = defineCachedTable(senderRules, (record: SenderRule) => ({
  id: record.id,
  record,
}));
