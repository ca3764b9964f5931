import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameDay,
  isSameYear,
  parseISO,
} from 'date-fns';

import { formatCount, formatNumber } from './text';

/** A Date, epoch milliseconds or an ISO 8601 string. A date-only string is a local date. */
export type DateInput = Date | number | string;

/** The server gives this local time to a deadline that states only a date. */
const DATE_ONLY_DEADLINE_TIME = '23:59';
const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function formatNearbyDate(input: DateInput, now: Date, weekdayPattern: string): string {
  const date = parseDate(input);
  if (isSameDay(date, now)) return formatClockTime(date);
  const isWithinWeek = Math.abs(differenceInCalendarDays(date, now)) < DAYS_PER_WEEK;
  return isWithinWeek ? format(date, weekdayPattern) : formatShortDate(date, now);
}

/** "9:32" */
export function formatClockTime(input: DateInput): string {
  return format(parseDate(input), 'H:mm');
}

/** "4 Jan" */
export function formatDayAndMonth(input: DateInput): string {
  return format(parseDate(input), 'd MMM');
}

/** "4 Jan", or "4 Jan 2026" in another year. */
export function formatShortDate(input: DateInput, now = new Date()): string {
  const date = parseDate(input);
  return isSameYear(date, now) ? formatDayAndMonth(date) : format(date, 'd MMM yyyy');
}

/** "Fri 8 Jan, 9:32" */
export function formatDateTime(input: DateInput, now = new Date()): string {
  const weekday = format(parseDate(input), 'EEE');
  return `${weekday} ${formatShortDate(input, now)}, ${formatClockTime(input)}`;
}

/** "9:32" today, "Fri" within a week, otherwise "4 Jan". */
export function formatListTime(input: DateInput, now = new Date()): string {
  return formatNearbyDate(input, now, 'EEE');
}

/** "9:32" today, "Friday" within a week, otherwise "4 Jan". */
export function formatDayLabel(input: DateInput, now = new Date()): string {
  return formatNearbyDate(input, now, 'EEEE');
}

/** "Due 12:00", "Due today", "Due Thu" or "Due 4 Feb"; "Was due Fri" on a later day. */
export function formatDeadline(input: DateInput, now = new Date()): string {
  const daysLeft = differenceInCalendarDays(parseDate(input), now);
  if (daysLeft === 0 && formatClockTime(input) === DATE_ONLY_DEADLINE_TIME) return 'Due today';
  return `${daysLeft < 0 ? 'Was due' : 'Due'} ${formatListTime(input, now)}`;
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(input: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseDate(input));
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day')} ago`;
}

/** "24 min", "3 h" or "3 h 24 min". Fractions of a minute are dropped. */
export function formatDuration(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minuteCount = Math.floor(totalMinutes % MINUTES_PER_HOUR);
  if (hourCount === 0) return `${minuteCount} min`;
  const hours = `${formatNumber(hourCount)} h`;
  return minuteCount === 0 ? hours : `${hours} ${minuteCount} min`;
}
