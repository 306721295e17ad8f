import { expect, it } from 'vitest';
import { addCalendarDays, getParkDate, getStartOfParkDate } from '../src/utils/time.js';

it('assigns 23:30 UTC in summer to the next London date', () => {
  expect(getParkDate(new Date('2027-07-16T23:30:00Z'))).toBe('2027-07-17');
});

it.each([
  ['2027-03-27T23:30:00Z', '2027-03-27'],
  ['2027-03-28T23:30:00Z', '2027-03-29'],
  ['2027-10-30T23:30:00Z', '2027-10-31'],
  ['2027-10-31T23:30:00Z', '2027-10-31'],
])('assigns %s, beside a clock change, to %s', (instant, expected) => {
  expect(getParkDate(new Date(instant))).toBe(expected);
});

it.each([
  ['2027-01-08', '2027-01-08T00:00:00.000Z'],
  ['2027-03-28', '2027-03-28T00:00:00.000Z'],
  ['2027-07-16', '2027-07-15T23:00:00.000Z'],
  ['2027-10-31', '2027-10-30T23:00:00.000Z'],
])('starts %s at %s', (date, expected) => {
  expect(getStartOfParkDate(date).toISOString()).toBe(expected);
});

it('adds calendar days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});
