import type { CheckItem, CheckTemplate } from '../api/generatedApi';
import { t } from '../i18n';
import { formatRange } from './answers';
import { joinDetails } from './text';
import { formatParkTime, getParkDate, getParkInstant } from './time';

const MONTHS_PER_QUARTER = 3;
const MIN_DAYS_IN_MONTH = 28;

type Frequency = Pick<CheckTemplate, 'recurrence' | 'recurrenceInterval' | 'dueTimes'>;

export type Schedule = Frequency & Pick<CheckTemplate, 'startsOn'>;

/** "Every day" or "Every 6 months". */
function describeInterval({ recurrence, recurrenceInterval }: Frequency): string {
  switch (recurrence) {
    case 'on_demand':
      return t('templates.recurrences.on_demand');
    case 'quarterly':
      return t('templates.summary.monthly', { count: recurrenceInterval * MONTHS_PER_QUARTER });
    default:
      return t(`templates.summary.${recurrence}`, { count: recurrenceInterval });
  }
}

/** "Twice a day" or "Every 6 months". */
export function describeFrequency(frequency: Frequency): string {
  const count = frequency.dueTimes.length;
  if (frequency.recurrence !== 'daily' || frequency.recurrenceInterval > 1 || count === 1) {
    return describeInterval(frequency);
  }
  return count === 2
    ? t('templates.summary.twiceDaily')
    : t('templates.summary.timesDaily', { count });
}

/** "Every week on Friday" or "Every month on the 16th". */
function describeDays(schedule: Schedule): string {
  const interval = describeInterval(schedule);
  const formatStart = (pattern: string) => formatParkTime(schedule.startsOn, pattern);
  switch (schedule.recurrence) {
    case 'weekly':
      return t('templates.summary.onDay', { interval, day: formatStart('EEEE') });
    case 'yearly':
      return t('templates.summary.onDay', { interval, day: formatStart('d MMMM') });
    case 'monthly':
    case 'quarterly':
      return Number(formatStart('d')) > MIN_DAYS_IN_MONTH
        ? t('templates.summary.onLateDayOfMonth', { interval, day: formatStart('do') })
        : t('templates.summary.onDayOfMonth', { interval, day: formatStart('do') });
    default:
      return interval;
  }
}

function describeTimes(dueTimes: string[]): string {
  const times = [...new Set(dueTimes)].sort();
  const lastTime = times.pop() ?? '';
  return times.length === 0
    ? lastTime
    : t('templates.summary.timeList', { earlierTimes: times.join(', '), lastTime });
}

/** "Every week on Friday at 09:00 and 17:00". */
export function describeSchedule(schedule: Schedule): string {
  const days = describeDays(schedule);
  return schedule.recurrence === 'on_demand'
    ? days
    : t('templates.summary.atTimes', { days, times: describeTimes(schedule.dueTimes) });
}

/** Returns undefined if saving `schedule` leads to a date that only the server can compute. */
export function findNextTaskDate(
  schedule: Schedule,
  editedTemplate?: CheckTemplate,
): string | undefined {
  if (editedTemplate?.startsOn !== schedule.startsOn) {
    return schedule.startsOn;
  }
  const { recurrence, recurrenceInterval, nextDueAt } = editedTemplate;
  const hasSameDates =
    recurrence === schedule.recurrence && recurrenceInterval === schedule.recurrenceInterval;
  return hasSameDates && nextDueAt ? getParkDate(nextDueAt) : undefined;
}

/** Returns the first due time on `date` that is after `now`, if there is one. */
export function findFirstDueAt(date: string, dueTimes: string[], now: Date): Date | undefined {
  return [...dueTimes]
    .sort()
    .map(time => getParkInstant(date, time))
    .find(dueAt => dueAt > now);
}

/** True if `date` is today and all of `dueTimes` have passed, so its task is due at 23:59. */
export function isDueAtEndOfDay(date: string, dueTimes: string[], now: Date): boolean {
  return date === getParkDate(now) && findFirstDueAt(date, dueTimes, now) === undefined;
}

/** "Number · 3 to 5 mg/l". */
export function describeItem(item: CheckItem): string {
  const answer = t(item.expectedValue === false ? 'templates.items.no' : 'templates.items.yes');
  return joinDetails(
    t(`templates.items.kinds.${item.kind}`),
    item.kind === 'bool' && t('templates.items.passesOn', { answer }),
    item.kind === 'number' && (formatRange(item) ?? item.unit),
  );
}
