import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { addCalendarDays, PARK_TIME_ZONE } from '../../utils/time.js';

const STEP_BY_RECURRENCE = {
  daily: { unit: 'day', size: 1 },
  weekly: { unit: 'day', size: 7 },
  monthly: { unit: 'month', size: 1 },
  quarterly: { unit: 'month', size: 3 },
  yearly: { unit: 'month', size: 12 },
} as const;

const MAX_DAYS_IN_MONTH = 31;
const MIN_MONTHLY_STEP_DAYS = 30;

export interface RecurrenceRule {
  recurrence: keyof typeof STEP_BY_RECURRENCE;
  recurrenceInterval: number;
  startsOn: string;
}

/** Returns an upper bound on the number of days between two consecutive dates of `rule`. */
export function getMaxStepDays(rule: Omit<RecurrenceRule, 'startsOn'>): number {
  const { unit, size } = STEP_BY_RECURRENCE[rule.recurrence];
  return size * rule.recurrenceInterval * (unit === 'month' ? MAX_DAYS_IN_MONTH : 1);
}

export function isMonthlyOrRarer(rule: RecurrenceRule): boolean {
  return getMaxStepDays(rule) >= MIN_MONTHLY_STEP_DAYS;
}

/** Counts from `startsOn` (index 0), so a short month does not shift the dates after it. */
export function getScheduledDate(rule: RecurrenceRule, index: number): string {
  const { unit, size } = STEP_BY_RECURRENCE[rule.recurrence];
  const offset = index * size * rule.recurrenceInterval;
  return unit === 'day'
    ? addCalendarDays(rule.startsOn, offset)
    : addMonths(new TZDate(rule.startsOn, 'UTC'), offset).toISOString().slice(0, 10);
}

/** Returns the index of the first scheduled date on or after `date`. */
export function findScheduledIndex(rule: RecurrenceRule, date: string): number {
  const elapsedDays = (Date.parse(date) - Date.parse(rule.startsOn)) / millisecondsInDay;
  let index = Math.max(0, Math.floor(elapsedDays / getMaxStepDays(rule)));
  while (getScheduledDate(rule, index) < date) {
    index += 1;
  }
  return index;
}

/** Returns the last scheduled date before `date`, or `startsOn` if there is none. */
export function getPreviousScheduledDate(rule: RecurrenceRule, date: string): string {
  return getScheduledDate(rule, Math.max(0, findScheduledIndex(rule, date) - 1));
}

/** Both bounds are inclusive. */
export function listScheduledDates(rule: RecurrenceRule, firstDate: string, lastDate: string) {
  const dates: string[] = [];
  for (let index = findScheduledIndex(rule, firstDate); ; index += 1) {
    const date = getScheduledDate(rule, index);
    if (date > lastDate) {
      return dates;
    }
    dates.push(date);
  }
}

/**
 * Returns the instant of `time` ("HH:mm") on `date` at the parks. A time that the clock change
 * skips moves forward an hour, and one that it repeats resolves to its first instance.
 */
export function getDueAt(date: string, time: string): Date {
  const standardTime = new Date(`${date}T${time}:00Z`);
  const summerTime = new Date(standardTime.getTime() - millisecondsInHour);
  return tzOffset(PARK_TIME_ZONE, summerTime) > 0 ? summerTime : standardTime;
}
