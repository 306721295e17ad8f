import {
  countDaysBetween,
  formatDate,
  formatDistanceFromNow,
  formatDuration,
  formatRelativeDateTime,
} from './time';

it('formats an instant as London time', () => {
  const now = new Date('2027-07-16T12:00:00Z');

  expect(formatRelativeDateTime('2027-07-16T23:30:00Z', now)).toBe('Tomorrow 00:30');
});

it('keeps a calendar date on its own day', () => {
  expect(formatDate('2027-07-16')).toBe('16 Jul 2027');
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27T12:00:00Z', '2027-03-29')).toBe(2);
});

it.each([
  [5_000, '1 min'],
  [41 * 60_000, '41 min'],
  [3_600_000, '1 hour'],
  [49 * 3_600_000, '2 days'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  ['2027-07-17T08:00:00Z', '20 hours'],
  ['2027-07-19T08:00:00Z', '3 days'],
  ['2027-07-14T16:00:00Z', '2 days'],
])('formats the distance from noon on 16 July to %s as %s', (input, expected) => {
  expect(formatDistanceFromNow(input, new Date('2027-07-16T12:00:00Z'))).toBe(expected);
});
