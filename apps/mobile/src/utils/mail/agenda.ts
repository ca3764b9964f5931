import { addDays, differenceInMinutes, format, isSameDay, startOfDay } from 'date-fns';

import type { CalendarEvent } from '@/types/feed';
import { formatClockTime, formatListTime } from '@/utils/dates';

const COUNTDOWN_MINUTES = 60;

/** An all-day event is a range of dates, encoded as UTC midnights, and has no time zone. */
export function isEventOnDay(event: CalendarEvent, day: Date): boolean {
  if (event.isAllDay) {
    const date = format(day, 'yyyy-MM-dd');
    return event.start.slice(0, 10) <= date && date < event.end.slice(0, 10);
  }
  const dayStart = startOfDay(day);
  const start = new Date(event.start);
  return start < addDays(dayStart, 1) && (start >= dayStart || new Date(event.end) > dayStart);
}

export function hasEventEnded(event: CalendarEvent, now: Date): boolean {
  return !event.isAllDay && new Date(event.end) <= now;
}

export function getEventTitle(event: CalendarEvent): string {
  return event.subject || '(No title)';
}

/** Meetings take precedence; all-day events fill the remaining slots. */
export function selectNextEvents(events: CalendarEvent[], now: Date, limit: number) {
  const meetings = events.filter((event) => !event.isAllDay && !hasEventEnded(event, now));
  return [...meetings, ...events.filter((event) => event.isAllDay)].slice(0, limit);
}

/** "now", or "in 19 min" within the hour; otherwise null. */
export function formatCountdown(event: CalendarEvent, now: Date): string | null {
  if (event.isAllDay || hasEventEnded(event, now)) return null;
  const minuteCount = differenceInMinutes(event.start, now, { roundingMethod: 'ceil' });
  if (minuteCount <= 0) return 'now';
  return minuteCount < COUNTDOWN_MINUTES ? `in ${minuteCount} min` : null;
}

export function formatEventStart(event: CalendarEvent, now: Date): string {
  return event.isAllDay ? 'All day' : formatListTime(event.start, now);
}

/** "10:00–10:30". An end on another day also names that day. */
export function formatEventRange(event: CalendarEvent, now: Date): string {
  if (event.isAllDay) return 'All day';
  const formatTime = (time: string) =>
    isSameDay(time, now)
      ? formatClockTime(time)
      : `${formatListTime(time, now)} ${formatClockTime(time)}`;
  return `${formatTime(event.start)}–${formatTime(event.end)}`;
}
