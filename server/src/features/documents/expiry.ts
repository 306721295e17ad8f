// Shared by documents and training records.
import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';

export const expiryStatusSchema = z
  .enum(['expired', 'expiring', 'valid'])
  .meta({ id: 'ExpiryStatus', description: '`expiring` is today or within the next 30 days.' });

export const expiryCountsSchema = z
  .object({ expired: z.int(), expiring: z.int(), valid: z.int() })
  .meta({ id: 'ExpiryCounts' });

type ExpiryStatus = z.output<typeof expiryStatusSchema>;
export type ExpiryCounts = z.output<typeof expiryCountsSchema>;

/** Sorts a record that never expires last. */
export const EXPIRY_KEY = `coalesce(expires_on, 'infinity')`;

/**
 * Returns the range of the SQL function get_expiry_status for `status`, which an index can use.
 * `today` is an SQL expression.
 */
export function buildExpiryCondition(status: ExpiryStatus, today: string) {
  const ranges = {
    expired: `< ${today}`,
    expiring: `BETWEEN ${today} AND get_expiry_horizon(${today})`,
    valid: `> get_expiry_horizon(${today})`,
  };
  return `${EXPIRY_KEY} ${ranges[status]}`;
}

/** Returns the columns of an ExpiryCounts: the count of `column` in each status. */
export function buildExpiryCounts(column: string, today: string): string {
  return expiryStatusSchema.options
    .map(status => {
      const condition = buildExpiryCondition(status, today);
      return `count(${column}) FILTER (WHERE ${condition}) AS ${status}`;
    })
    .join(', ');
}

/** `startLabel` is the user's word for `startsOn`, such as "issue date". */
export function requireExpiryInOrder(
  startsOn: string,
  expiresOn: string | null,
  startLabel: string,
) {
  if (expiresOn !== null && expiresOn < startsOn) {
    throw createFieldError('expiresOn', `The expiry date must be on or after the ${startLabel}.`);
  }
}
