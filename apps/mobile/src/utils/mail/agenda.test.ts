import { buildEvent } from '@test/mailRecords';

import { formatCountdown, isEventOnDay, selectNextEvents } from './agenda';

const atLocalTime = (day: number, hour: number, minute = 0) => new Date(2027, 5, day, hour, minute);

function buildMeeting(id: string, start: Date, end: Date) {
  return buildEvent({ id, start: start.toISOString(), end: end.toISOString() });
}

describe('isEventOnDay', () => {
  it('puts a meeting that crosses midnight on the second day too', () => {
    const meeting = buildMeeting('late', atLocalTime(9, 23), atLocalTime(10, 1));

    expect(isEventOnDay(meeting, atLocalTime(10, 12))).toBe(true);
  });

  it('does not put a meeting that ends at midnight on the next day', () => {
    const meeting = buildMeeting('late', atLocalTime(9, 23), atLocalTime(10, 0));

    expect(isEventOnDay(meeting, atLocalTime(10, 12))).toBe(false);
  });
});

describe('selectNextEvents', () => {
  it('skips meetings that have ended', () => {
    const ended = buildMeeting('ended', atLocalTime(10, 8), atLocalTime(10, 9));
    const next = buildMeeting('next', atLocalTime(10, 10), atLocalTime(10, 11));

    expect(selectNextEvents([ended, next], atLocalTime(10, 9, 30), 3)).toEqual([next]);
  });
});

describe('formatCountdown', () => {
  const meeting = buildMeeting('next', atLocalTime(10, 10), atLocalTime(10, 11));

  it.each([
    [atLocalTime(10, 8), null],
    [atLocalTime(10, 9, 41), 'in 19 min'],
    [atLocalTime(10, 10, 5), 'now'],
  ])('at %s is %s', (now, expectedText) => {
    expect(formatCountdown(meeting, now)).toBe(expectedText);
  });
});
