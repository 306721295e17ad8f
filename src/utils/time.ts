import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { t } from '../i18n';
import { getLondonOffsetMs } from './londonOffset';

export const PARK_TIME_ZONE = 'Europe/London';

/**
 * A Date, epoch milliseconds, an ISO 8601 instant, or a calendar date ("2027-07-16"). A calendar
 * date parses as midnight UTC, which is on the same date in London all year.
 */
type DateInput = Date | number | string;

/** Returns the instant at which park clocks show `time` ("09:30") on the calendar date `date`. */
export function getParkInstant(date: string, time = '00:00'): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs - getLondonOffsetMs(wallClockMs - millisecondsInHour));
}

/** Returns a date whose fields are those that park clocks show at `input`. */
function toParkWallClock(input: DateInput): Date {
  const epochMs = new Date(input).getTime();
  return new UTCDateMini(epochMs + getLondonOffsetMs(epochMs));
}

/** Formats `input` as park time with a date-fns `pattern`. */
export function formatParkTime(input: DateInput, pattern: string): string {
  return format(toParkWallClock(input), pattern);
}

/** Returns the calendar date at the parks: "2027-07-16". */
export function getParkDate(input: DateInput): string {
  return toParkWallClock(input).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the number of park dates from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return (Date.parse(getParkDate(end)) - Date.parse(getParkDate(start))) / millisecondsInDay;
}

/** "09:38" */
export function formatTime(input: DateInput): string {
  return formatParkTime(input, 'HH:mm');
}

/** "16 Jul 2027" */
export function formatDate(input: DateInput): string {
  return formatParkTime(input, 'd MMM yyyy');
}

/** "16 Jul 2027, 09:38" */
export function formatDateTime(input: DateInput): string {
  return formatParkTime(input, 'd MMM yyyy, HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", "Wed 14 Jul" within six months, otherwise "14 Jul 2026". */
export function formatRelativeDay(input: DateInput, now: Date): string {
  const dayCount = countDaysBetween(now, input);
  switch (dayCount) {
    case -1:
      return t('common.time.yesterday');
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.tomorrow');
    default:
      return Math.abs(dayCount) < 183 ? formatParkTime(input, 'EEE d MMM') : formatDate(input);
  }
}

/** "Today 09:38" */
export function formatRelativeDateTime(input: DateInput, now: Date): string {
  return `${formatRelativeDay(input, now)} ${formatTime(input)}`;
}

/** "41 min", "3 hours" or "1 day", rounded down and never below one minute. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.floor(durationMs / 60_000));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) {
    return t('common.time.minutes', { count: minuteCount });
  }
  if (hourCount < 24) {
    return t('common.time.hours', { count: hourCount });
  }
  return t('common.time.days', { count: Math.floor(hourCount / 24) });
}

/** Formats the interval between `input` and `now`, in calendar days if it is 24 hours or more. */
export function formatDistanceFromNow(input: DateInput, now: Date): string {
  const durationMs = Math.abs(new Date(input).getTime() - now.getTime());
  // `dayCount` can be 0 after 24 hours on the 25-hour day that ends summer time.
  const dayCount = Math.abs(countDaysBetween(now, input));
  return durationMs < millisecondsInDay
    ? formatDuration(durationMs)
    : t('common.time.days', { count: Math.max(1, dayCount) });
}
