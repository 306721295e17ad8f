import { t } from '../i18n';
import { addCalendarMonths, getExpiryStatus } from './expiry';
import { joinDetails } from './text';
import { getParkDate } from './time';

const MAX_LOW_SCORE = 6;
const MAX_MEDIUM_SCORE = 12;

const REVIEW_STATUSES = { expired: 'overdue', expiring: 'dueSoon', valid: undefined } as const;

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

/** A review date has the same thresholds as an expiry date. */
export function getReviewStatus(reviewOn: string | null, now: Date) {
  return REVIEW_STATUSES[getExpiryStatus(reviewOn, getParkDate(now))];
}

export function getNextReviewDate(now: Date, monthCount = 12): string {
  return addCalendarMonths(getParkDate(now), monthCount);
}
