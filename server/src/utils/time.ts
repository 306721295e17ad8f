import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const PARK_TIME_ZONE = 'Europe/London';

/** The furthest that a time reported by a phone may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

// Calendar arithmetic uses plain timestamps, because each TZDate operation calls Intl many times.
function toUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

const CLOCK_CHANGE_TIME_UTC_MS = millisecondsInHour;

// tzOffset calls Intl, which is too slow for each row of a list. The offset is constant from one
// 01:00 UTC to the next, so the cache holds at most one entry for each day.
const offsetsByEpochDay = new Map<number, number>();

function getParkOffsetMs(instant: Date): number {
  const epochDay = Math.floor((instant.getTime() - CLOCK_CHANGE_TIME_UTC_MS) / millisecondsInDay);
  let offsetMs = offsetsByEpochDay.get(epochDay);
  if (offsetMs === undefined) {
    const noon = new Date((epochDay + 0.5) * millisecondsInDay);
    offsetMs = tzOffset(PARK_TIME_ZONE, noon) * millisecondsInMinute;
    offsetsByEpochDay.set(epochDay, offsetMs);
  }
  return offsetMs;
}

/** Formats `instant` as park time with a date-fns `pattern`. */
export function formatParkTime(instant: Date, pattern: string): string {
  return format(new TZDate(instant, PARK_TIME_ZONE), pattern);
}

/** Formats `instant` as park time: "16 Jul 2027 at 09:38". */
export function formatDateAtTime(instant: Date): string {
  return formatParkTime(instant, "d MMM yyyy 'at' HH:mm");
}

/** Returns the calendar date, "YYYY-MM-DD", at the parks at `instant`. */
export function getParkDate(instant: Date): string {
  return toUtcDate(instant.getTime() + getParkOffsetMs(instant));
}

/** Returns the instant at which the calendar date `date` begins at the parks. */
export function getStartOfParkDate(date: string): Date {
  // The clocks change at 01:00 UTC, so midnight UTC has the same offset as the park's midnight.
  const utcMidnight = new Date(date);
  return new Date(utcMidnight.getTime() - getParkOffsetMs(utcMidnight));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Formats the calendar date `date` as "16 Jul 2027". */
export function formatCalendarDate(date: string): string {
  return format(new TZDate(date, 'UTC'), 'd MMM yyyy');
}
