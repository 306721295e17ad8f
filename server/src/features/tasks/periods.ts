import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../utils/time.js';

/** Returns the start of the park day that is `dayOffset` days after the day of `now`. */
export function getStartOfDay(now: Date, dayOffset: number): Date {
  return getStartOfParkDate(addCalendarDays(getParkDate(now), dayOffset));
}

/** Returns the SQL lower bound of `dayCount` park days ending today, or no bound without one. */
export function getPeriodStart(dayCount: number | undefined, now: Date): Date | '-infinity' {
  return dayCount ? getStartOfDay(now, 1 - dayCount) : '-infinity';
}
