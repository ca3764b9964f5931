import { differenceInCalendarDays, endOfDay, setHours, startOfDay } from 'date-fns';

import type { OpenMail } from '@/types/chat';
import type { CalendarEvent } from '@/types/feed';
import { hasEventEnded } from '@/utils/mail/agenda';
import { formatCount, formatNumber, getFirstName } from '@/utils/text';

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

export function formatGreeting(displayName: string, now: Date): string {
  const hour = now.getHours();
  const laterPeriod = hour < EVENING_HOUR ? 'afternoon' : 'evening';
  return `Good ${hour < NOON_HOUR ? 'morning' : laterPeriod}, ${getFirstName(displayName)}`;
}

/** Names the nearest deadlines that can still be met, and otherwise those that were missed. */
function formatDeadlines(dueTimes: string[], now: Date): string | null {
  const dueDates = dueTimes.map((dueTime) => new Date(dueTime));
  const countDueBy = (end: Date) => dueDates.filter((date) => date >= now && date <= end).length;
  const groups = [
    { label: 'due by noon', count: countDueBy(setHours(startOfDay(now), NOON_HOUR)) },
    { label: 'due today', count: countDueBy(endOfDay(now)) },
    { label: 'overdue', count: dueDates.filter((date) => date < now).length },
  ];
  const group = groups.find(({ count }) => count > 0);
  return group ? `${formatNumber(group.count)} ${group.label}` : null;
}

/** "6 to answer, 1 due by noon" */
export function formatDayHeadline({ needsActionCount, dueTimes }: OpenMail, now: Date): string {
  if (needsActionCount === 0) return 'Nothing to answer';
  return [`${formatNumber(needsActionCount)} to answer`, formatDeadlines(dueTimes, now)]
    .filter(Boolean)
    .join(', ');
}

function formatMeetings(events: CalendarEvent[], now: Date): string {
  const meetings = events.filter((event) => !event.isAllDay);
  const remainingCount = meetings.filter((event) => !hasEventEnded(event, now)).length;
  if (meetings.length === 0) return 'No meetings today.';
  if (remainingCount === 0) return 'No more meetings.';
  return `${formatCount(remainingCount, 'meeting')}${remainingCount < meetings.length ? ' left' : ''}.`;
}

/** "3 meetings. Tomás has not replied for 4 days." */
export function formatDayDetails(
  { longestWait }: OpenMail,
  events: CalendarEvent[],
  now: Date,
): string {
  const meetings = formatMeetings(events, now);
  if (!longestWait) return meetings;
  const dayCount = differenceInCalendarDays(now, longestWait.sentAt);
  const duration = dayCount > 0 ? `for ${formatCount(dayCount, 'day')}` : 'yet';
  return `${meetings} ${getFirstName(longestWait.name)} has not replied ${duration}.`;
}
