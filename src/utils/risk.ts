import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { t } from '../i18n';
import { joinDetails } from './text';
import { countDaysBetween, getParkDate } from './time';

const MAX_LOW_SCORE = 6;
const MAX_MEDIUM_SCORE = 12;
const DUE_SOON_DAY_COUNT = 30;

export const RISK_TONES = { low: 'success', medium: 'warning', high: 'danger' } as const;

export function getRiskLevel(score: number): keyof typeof RISK_TONES {
  if (score > MAX_MEDIUM_SCORE) {
    return 'high';
  }
  return score > MAX_LOW_SCORE ? 'medium' : 'low';
}

/** "16 · High" */
export function formatRiskScore(score: number): string {
  return joinDetails(String(score), t(`risk.levels.${getRiskLevel(score)}`));
}

/** Returns undefined while the review is more than DUE_SOON_DAY_COUNT days away. */
export function getReviewStatus(
  reviewOn: string | null,
  now: Date,
): 'overdue' | 'dueSoon' | undefined {
  const dayCount = reviewOn ? countDaysBetween(now, reviewOn) : Infinity;
  if (dayCount < 0) {
    return 'overdue';
  }
  return dayCount <= DUE_SOON_DAY_COUNT ? 'dueSoon' : undefined;
}

/** Returns the calendar date `monthCount` months after the park date at `now`. */
export function getNextReviewDate(now: Date, monthCount = 12): string {
  return getParkDate(addMonths(new UTCDateMini(getParkDate(now)), monthCount));
}
