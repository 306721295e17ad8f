import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

export const PARK_TIME_ZONE = 'Europe/London';

/** The furthest that a time reported by a phone may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

/** Formats `instant` as park time with a date-fns `pattern`. */
export function formatParkTime(instant: Date, pattern: string): string {
  return format(new TZDate(instant, PARK_TIME_ZONE), pattern);
}

/** Returns the calendar date, "YYYY-MM-DD", at the parks at `instant`. */
export function getParkDate(instant: Date): string {
  return formatParkTime(instant, ISO_DATE_FORMAT);
}

/** Returns the instant at which the calendar date `date` begins at the parks. */
export function getStartOfParkDate(date: string): Date {
  // London is never behind UTC, so midnight UTC falls on the same calendar date.
  return new Date(new TZDate(`${date}T00:00:00Z`, PARK_TIME_ZONE).setHours(0));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(new TZDate(date, 'UTC'), dayCount), ISO_DATE_FORMAT);
}

/** Formats the calendar date `date` as "16 Jul 2027". */
export function formatCalendarDate(date: string): string {
  return format(new TZDate(date, 'UTC'), 'd MMM yyyy');
}
