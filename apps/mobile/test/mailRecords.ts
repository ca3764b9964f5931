import type { CalendarEvent, EmailItem } from '@/types/feed';

import { buildEmail } from './records';

/** The only message of its own thread, with `id` as its thread id and subject. */
export function buildSoleEmail(id: string, fields: Partial<EmailItem> = {}): EmailItem {
  return buildEmail({ id, threadId: id, subject: id, ...fields });
}

export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: 'event-1',
    version: 1,
    subject: 'Stand-up',
    start: '2027-01-11T10:00:00Z',
    end: '2027-01-11T10:30:00Z',
    isAllDay: false,
    isPrivate: false,
    location: null,
    organizer: null,
    attendees: [],
    joinUrl: null,
    ...fields,
  };
}
