import type { OpenMail } from '@/types/chat';
import type { CalendarEvent } from '@/types/feed';

import { formatDayDetails, formatDayHeadline } from './yourDay';

const NOW = new Date('2027-01-11T09:41:00');
const NO_MAIL: OpenMail = { needsActionCount: 0, dueTimes: [], longestWait: null };

function buildMeeting(hour: string): CalendarEvent {
  return {
    id: hour,
    version: 1,
    subject: 'Stand-up',
    start: `2027-01-11T${hour}:00:00`,
    end: `2027-01-11T${hour}:30:00`,
    isAllDay: false,
    isPrivate: false,
    location: null,
    organizer: null,
    attendees: [],
    joinUrl: null,
  };
}

it.each([
  [['2027-01-11T12:00:00', '2027-01-11T17:00:00'], '6 to answer, 1 due by noon'],
  [['2027-01-11T17:00:00', '2027-01-11T23:59:00'], '6 to answer, 2 due today'],
  [['2027-01-08T12:00:00'], '6 to answer, 1 overdue'],
  [['2027-01-14T12:00:00'], '6 to answer'],
])('summarizes the deadlines %j as "%s"', (dueTimes, expectedHeadline) => {
  const openMail = { ...NO_MAIL, needsActionCount: 6, dueTimes };

  expect(formatDayHeadline(openMail, NOW)).toBe(expectedHeadline);
});

it.each([
  [[], 'No meetings today.'],
  [['10', '13'], '2 meetings.'],
  [['08', '13'], '1 meeting left.'],
  [['08'], 'No more meetings.'],
])('summarizes meetings at %j as "%s"', (hours, expectedDetails) => {
  expect(formatDayDetails(NO_MAIL, hours.map(buildMeeting), NOW)).toBe(expectedDetails);
});

it('names who has owed a reply the longest', () => {
  const longestWait = { name: 'Tomás Reis', sentAt: '2027-01-07T16:00:00' };

  const details = formatDayDetails({ ...NO_MAIL, longestWait }, [], NOW);

  expect(details).toContain('Tomás has not replied for 4 days.');
});
