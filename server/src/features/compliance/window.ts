import { addCalendarDays, getParkDate } from '../../utils/time.js';

export const COMPLIANCE_WINDOW_DAYS = 30;
export const WINDOW_DAY_INDEXES = [...Array(COMPLIANCE_WINDOW_DAYS).keys()];

/** Inclusive calendar dates. */
export interface DateRange {
  startsOn: string;
  endsOn: string;
}

/** Returns today and the 29 park dates before it. */
export function getComplianceWindow(now: Date): DateRange {
  const endsOn = getParkDate(now);
  return { startsOn: addCalendarDays(endsOn, 1 - COMPLIANCE_WINDOW_DAYS), endsOn };
}
