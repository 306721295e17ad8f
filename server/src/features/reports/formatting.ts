// Wording that the PDFs and the CSV exports share.
import { formatCalendarDate, PARK_TIME_ZONE } from '../../utils/time.js';
import type { CheckAnswer } from '../checkRecords/schemas.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import type { DateRange } from '../compliance/window.js';

export const EXPIRY_STATUS_NAMES = {
  expired: 'Expired',
  expiring: 'Expiring soon',
  valid: 'In date',
  replaced: 'Replaced',
};

export type ExportedExpiryStatus = keyof typeof EXPIRY_STATUS_NAMES;

/** "in_progress" gives "In progress". */
export function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export const formatCount = new Intl.NumberFormat('en-GB').format;

/** "1 photo" or "2 photos". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDateRange({ startsOn, endsOn }: DateRange): string {
  return [...new Set([startsOn, endsOn])].map(formatCalendarDate).join(' to ');
}

/** Returns the answer without its unit. */
export function formatAnswer(item: CheckItem, { value, photoIds = [] }: CheckAnswer): string {
  if (value === null) {
    return 'N/A';
  }
  if (item.kind === 'bool') {
    return value ? 'Yes' : 'No';
  }
  return item.kind === 'photo' ? formatQuantity(photoIds.length, 'photo') : String(value);
}

/** Pairs each of `answers` with the item that it answers. */
export function matchAnswers(items: CheckItem[], answers: CheckAnswer[]) {
  return answers.flatMap(answer => {
    const item = items.find(({ id }) => id === answer.itemId);
    return item ? [{ item, answer }] : [];
  });
}

/** SQL that formats `column` as park time. For many rows it is far cheaper than formatParkTime. */
export function buildParkTimeSql(column: string, pattern: string): string {
  return `to_char(${column} AT TIME ZONE '${PARK_TIME_ZONE}', '${pattern}')`;
}
