import { UTCDateMini } from '@date-fns/utc/date/mini';
import { sub } from 'date-fns/sub';
import { t } from '../i18n';
import { addCalendarDays, formatDate, getParkDate } from './time';

export const REPORT_PERIODS = ['week', 'month', 'quarter', 'year', 'custom'] as const;

const PRESET_DURATIONS = {
  week: { days: 7 },
  month: { days: 30 },
  quarter: { months: 3 },
  year: { months: 12 },
};

/** Inclusive calendar dates. */
interface DateRange {
  startsOn: string;
  endsOn: string;
}

/** Returns the range of `preset` whose last day is `today`. */
export function getPresetRange(preset: keyof typeof PRESET_DURATIONS, today: string): DateRange {
  const previousDate = getParkDate(sub(new UTCDateMini(today), PRESET_DURATIONS[preset]));
  return { startsOn: addCalendarDays(previousDate, 1), endsOn: today };
}

export function formatReportRange({ startsOn, endsOn }: DateRange): string {
  return t('reports.range', { start: formatDate(startsOn), end: formatDate(endsOn) });
}
