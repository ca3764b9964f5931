import type { CalendarEvent } from '@/types/feed';

import { defineCachedTable } from './cachedTable';
import { events } from './schema/mail';

export const cachedEvents = defineCachedTable(events, (record: CalendarEvent) => ({
  id: record.id,
  startsAt: Date.parse(record.start),
  endsAt: Date.parse(record.end),
  record,
}));
