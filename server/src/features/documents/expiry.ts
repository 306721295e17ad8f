// Shared by documents and training records. The SQL function get_expiry_status holds the rule.
import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';

export const expiryStatusSchema = z
  .enum(['expired', 'expiring', 'valid'])
  .meta({ id: 'ExpiryStatus', description: '`expiring` is today or within the next 30 days.' });

export const expiryCountsSchema = z
  .object({ expired: z.int(), expiring: z.int(), valid: z.int() })
  .meta({ id: 'ExpiryCounts' });

type ExpiryStatus = z.output<typeof expiryStatusSchema>;

export interface StatusCount<Status = ExpiryStatus> {
  status: Status;
  count: number;
}

export function sumStatus<Status>(rows: StatusCount<Status>[], status: NoInfer<Status>): number {
  return rows.reduce((sum, row) => (row.status === status ? sum + row.count : sum), 0);
}

export function toExpiryCounts(rows: StatusCount<string>[]): z.output<typeof expiryCountsSchema> {
  return {
    expired: sumStatus(rows, 'expired'),
    expiring: sumStatus(rows, 'expiring'),
    valid: sumStatus(rows, 'valid'),
  };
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
