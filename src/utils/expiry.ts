import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import type { ExpiryCounts, ExpiryStatus } from '../api/generatedApi';
import { t } from '../i18n';
import type { Tone } from '../theme/tones';
import { preventLineBreaks } from './text';
import { addCalendarDays, formatDate, formatParkTime, getParkDate } from './time';

const EXPIRING_SOON_DAYS = 30;

export const EXPIRY_STATUSES: ExpiryStatus[] = ['expired', 'expiring', 'valid'];

export const EXPIRY_TONES: Record<ExpiryStatus, Tone> = {
  expired: 'danger',
  expiring: 'warning',
  valid: 'success',
};

export interface ExpiringItem {
  expiresOn: string | null;
  isSuperseded?: boolean;
}

/** A record is in date through the end of `expiresOn`. Both arguments are calendar dates. */
export function getExpiryStatus(expiresOn: string | null, today: string): ExpiryStatus {
  if (expiresOn === null || expiresOn > addCalendarDays(today, EXPIRING_SOON_DAYS)) {
    return 'valid';
  }
  return expiresOn < today ? 'expired' : 'expiring';
}

/** "Expired 12 Jul", "Expires 2 Mar 2028" or "No expiry", with no-break spaces in the date. */
export function describeExpiry(expiresOn: string | null, today: string): string {
  if (expiresOn === null) {
    return t('documents.expiry.none');
  }
  // A distant date keeps its year: in January, "27 Dec" would be read as last month.
  const omitsYear =
    expiresOn.slice(0, 4) === today.slice(0, 4) && getExpiryStatus(expiresOn, today) !== 'valid';
  const date = omitsYear ? formatParkTime(expiresOn, 'd MMM') : formatDate(expiresOn);
  return t(expiresOn < today ? 'documents.expiry.expiredOn' : 'documents.expiry.expiresOn', {
    date: preventLineBreaks(date),
  });
}

/** Orders by expiry date, with the items that never expire last. */
export function compareByExpiry(first: ExpiringItem, second: ExpiringItem): number {
  const getSortKey = ({ expiresOn }: ExpiringItem) =>
    expiresOn ? Date.parse(expiresOn) : Number.MAX_SAFE_INTEGER;
  return getSortKey(first) - getSortKey(second);
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return getParkDate(addMonths(new UTCDateMini(date), monthCount));
}

/** Counts `items` by status and keeps those with `status`. A superseded item has no status. */
export function filterByExpiry<Item extends ExpiringItem>(
  items: Item[],
  status: ExpiryStatus | undefined,
  today: string,
): { items: Item[]; counts: ExpiryCounts } {
  const groups: Record<ExpiryStatus, Item[]> = { expired: [], expiring: [], valid: [] };
  for (const item of items.filter(({ isSuperseded }) => !isSuperseded)) {
    groups[getExpiryStatus(item.expiresOn, today)].push(item);
  }
  const { expired, expiring, valid } = groups;
  return {
    items: status ? groups[status] : items,
    counts: { expired: expired.length, expiring: expiring.length, valid: valid.length },
  };
}
