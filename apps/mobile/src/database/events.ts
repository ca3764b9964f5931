import { asc } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { CalendarEvent } from '@/types/feed';
import { isEventOnDay } from '@/utils/mail/agenda';

import { defineCachedTable } from './cachedTable';
import type { Reader } from './localDatabase';
import { events } from './schema/mail';

export const cachedEvents = defineCachedTable(events, (record: CalendarEvent) => ({
  id: record.id,
  startsAt: Date.parse(record.start),
  record,
}));

/** All-day events first, then meetings by start time. The table holds about a week. */
export async function listEventsOfDay(reader: Reader, day: Date): Promise<CalendarEvent[]> {
  const rows = await reader.select().from(events).orderBy(asc(events.startsAt), asc(events.id));
  const dayEvents = rows.map((row) => row.record).filter((event) => isEventOnDay(event, day));
  return partition(dayEvents, (event) => event.isAllDay).flat();
}
