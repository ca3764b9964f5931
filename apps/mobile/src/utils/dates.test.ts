import {
  formatDayLabel,
  formatDeadline,
  formatDuration,
  formatListTime,
  formatShortDate,
  formatTimeAgo,
} from './dates';

const MONDAY_MORNING = new Date(2027, 0, 11, 9, 41);

describe('formatListTime', () => {
  it.each([
    ['the clock time today', new Date(2027, 0, 11, 9, 32), '9:32'],
    ['the weekday just before midnight', new Date(2027, 0, 10, 23, 59), 'Sun'],
    ['the weekday six days ago', new Date(2027, 0, 5), 'Tue'],
    ['the date a week ago', new Date(2027, 0, 4), '4 Jan'],
    ['the year for another year', new Date(2026, 11, 13), '13 Dec 2026'],
  ])('shows %s', (_description, date, expected) => {
    expect(formatListTime(date, MONDAY_MORNING)).toBe(expected);
  });
});

it('spells out the weekday in a day label', () => {
  expect(formatDayLabel(new Date(2027, 0, 8), MONDAY_MORNING)).toBe('Friday');
});

it('reads a date-only string as a local date', () => {
  expect(formatShortDate('2027-06-10', MONDAY_MORNING)).toBe('10 Jun');
});

it.each([
  [new Date(2027, 0, 11, 12, 0), 'Due 12:00'],
  [new Date(2027, 0, 11, 23, 59), 'Due today'],
  [new Date(2027, 0, 14), 'Due Thu'],
  [new Date(2027, 1, 4), 'Due 4 Feb'],
  [new Date(2027, 0, 8), 'Was due Fri'],
])('formats the deadline %s as "%s"', (date, expected) => {
  expect(formatDeadline(date, MONDAY_MORNING)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 11, 9, 45), 'just now'],
  [new Date(2027, 0, 11, 9, 36), '5 min ago'],
  [new Date(2027, 0, 11, 6, 0), '3 h ago'],
  [new Date(2027, 0, 10, 6, 0), '1 day ago'],
])('formats the time since %s as "%s"', (date, expected) => {
  expect(formatTimeAgo(date, MONDAY_MORNING)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [59.5, '59 min'],
  [180, '3 h'],
  [204, '3 h 24 min'],
])('formats %d minutes as "%s"', (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});
