import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../utils/time.js';
import {
  findScheduledIndex,
  getDueAt,
  getPreviousScheduledDate,
  getScheduledDate,
  isMonthlyOrRarer,
  listScheduledDates,
  type RecurrenceRule,
} from './recurrence.js';

const END_OF_DAY_TIME = '23:59';

export interface Schedule extends RecurrenceRule {
  /** Ascending "HH:mm" park times. */
  dueTimes: string[];
  createdAt: Date;
  /** The last date on which a closed period or due time changed while a check was pending. */
  carriedOverOn: string | null;
  /** The closed periods that apply to this schedule. Both bounds are inclusive. */
  closedPeriods: { startsOn: string; endsOn: string }[];
}

export interface Occurrence {
  dueOn: string;
  dueAt: Date;
  availableAt: Date;
  /** The scheduled date that a deferred or end-of-day occurrence substitutes for. */
  replacedDate?: string;
}

type Slot = Omit<Occurrence, 'availableAt'>;

function findClosedPeriod(schedule: Schedule, date: string) {
  return schedule.closedPeriods.find(period => period.startsOn <= date && date <= period.endsOn);
}

/** Returns `date` if the park is open then. Periods may overlap or be adjacent. */
function getFirstOpenDate(schedule: Schedule, date: string): string {
  const period = findClosedPeriod(schedule, date);
  return period ? getFirstOpenDate(schedule, addCalendarDays(period.endsOn, 1)) : date;
}

/** Returns the first open dates to which closed periods defer any of `scheduledDates`. */
function listDeferredDates(schedule: Schedule, scheduledDates: string[]): string[] {
  if (!isMonthlyOrRarer(schedule)) {
    return [];
  }
  const pendingDates = scheduledDates.filter(date => findClosedPeriod(schedule, date));
  if (schedule.carriedOverOn && schedule.carriedOverOn >= schedule.startsOn) {
    pendingDates.push(schedule.carriedOverOn);
  }
  const openDates = new Set(pendingDates.map(date => getFirstOpenDate(schedule, date)));
  return [...openDates].filter(date => !scheduledDates.includes(date));
}

/** Includes past and closed slots, because each determines when its successor is available. */
function listSlots(schedule: Schedule, today: string, lastDate: string): Slot[] {
  const dates = listScheduledDates(schedule, getPreviousScheduledDate(schedule, today), lastDate);
  const createSlots = (dueOn: string, times: string[], replacedDate?: string) =>
    times.map(time => ({ dueOn, dueAt: getDueAt(dueOn, time), replacedDate }));
  const slots = [
    ...dates.flatMap(date => createSlots(date, schedule.dueTimes)),
    ...listDeferredDates(schedule, dates).flatMap(date =>
      createSlots(date, schedule.dueTimes.slice(-1), getPreviousScheduledDate(schedule, date)),
    ),
  ];
  // When the clocks go forward, 01:30 and 02:30 are the same instant.
  const slotsByTime = new Map(slots.map(slot => [slot.dueAt.getTime(), slot]));
  return [...slotsByTime.values()]
    .filter(slot => slot.dueOn <= lastDate)
    .sort((left, right) => left.dueAt.getTime() - right.dueAt.getTime());
}

function getAvailableAt(schedule: Schedule, slot: Slot, previousSlot: Slot | undefined): Date {
  if (schedule.recurrence === 'daily' && previousSlot?.dueOn !== slot.dueOn) {
    return getStartOfParkDate(slot.dueOn);
  }
  return previousSlot
    ? new Date((previousSlot.dueAt.getTime() + slot.dueAt.getTime()) / 2)
    : schedule.createdAt;
}

/** On `startsOn` or `carriedOverOn`, a check whose due times have all passed is due at 23:59. */
function listEndOfDayOccurrences(schedule: Schedule, slots: Slot[], now: Date): Occurrence[] {
  const today = getParkDate(now);
  const lastSlot = slots.findLast(slot => slot.dueOn === today);
  const isEligibleDate = today === schedule.startsOn || today === schedule.carriedOverOn;
  if (!isEligibleDate || !lastSlot || lastSlot.dueAt > now) {
    return [];
  }
  return [
    {
      dueOn: today,
      dueAt: getDueAt(today, END_OF_DAY_TIME),
      availableAt: getStartOfParkDate(today),
      replacedDate: lastSlot.replacedDate ?? today,
    },
  ];
}

/** Returns the occurrences due after `now` and no later than `lastDate`, in ascending order. */
export function listOccurrences(schedule: Schedule, now: Date, lastDate: string): Occurrence[] {
  const slots = listSlots(schedule, getParkDate(now), lastDate);
  const slotsSinceCreation = slots.filter(slot => slot.dueAt > schedule.createdAt);
  const occurrences = slotsSinceCreation.map((slot, index) => ({
    ...slot,
    availableAt: getAvailableAt(schedule, slot, slotsSinceCreation[index - 1]),
  }));
  return [...listEndOfDayOccurrences(schedule, slots, now), ...occurrences].filter(
    occurrence => occurrence.dueAt > now && !findClosedPeriod(schedule, occurrence.dueOn),
  );
}

/** Returns the due time of the first occurrence on a date after `date`. */
export function getFirstDueAtAfter(schedule: Schedule, date: string): Date {
  const nextIndex = findScheduledIndex(schedule, addCalendarDays(date, 1));
  const lastDate = getFirstOpenDate(schedule, getScheduledDate(schedule, nextIndex));
  const [occurrence] = listOccurrences(schedule, getDueAt(date, END_OF_DAY_TIME), lastDate);
  return occurrence?.dueAt ?? getFirstDueAtAfter(schedule, lastDate);
}

/** True if a check scheduled on or before `today` has been deferred to `today` or later. */
export function hasDeferredCheck(schedule: Schedule, today: string): boolean {
  const dates = listScheduledDates(schedule, getPreviousScheduledDate(schedule, today), today);
  return listDeferredDates(schedule, dates).some(date => date >= today);
}
