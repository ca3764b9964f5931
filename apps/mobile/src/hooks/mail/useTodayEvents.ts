import { TIME_DEPENDENT_QUERY, useListTodayEventsQuery } from '@/store/mailApi';
import type { CalendarEvent } from '@/types/feed';

export function useTodayEvents(): CalendarEvent[] | undefined {
  return useListTodayEventsQuery(undefined, TIME_DEPENDENT_QUERY).data;
}
