import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { addCalendarDays, getStartOfParkDate } from '../../utils/time.js';
import type { DateRange } from '../compliance/window.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

export const reportScopeSchema = z.object({
  parkId: idSchema,
  startsOn: dateSchema,
  endsOn: dateSchema.describe('Inclusive.'),
  moduleKey: moduleKeySchema.optional(),
  assetId: idSchema
    .optional()
    .describe('Overrides `moduleKey`: work on an asset can be in any module.'),
});

export type ReportScope = z.output<typeof reportScopeSchema>;

/** A condition on a row with a module and an asset. Its values come from getReportScopeValues. */
export const IS_IN_SCOPE = `
  park_id = $1 AND ($2::text IS NULL OR module_key = $2) AND ($3::uuid IS NULL OR asset_id = $3)`;

export function requireRangeInOrder({ startsOn, endsOn }: Partial<DateRange>): void {
  if (startsOn && endsOn && endsOn < startsOn) {
    throw createFieldError('endsOn', 'The end date must be on or after the start date.');
  }
}

/** Returns the first instant of the range and the first after it. An open end is undefined. */
export function getRangeInstants({ startsOn, endsOn }: Partial<DateRange>) {
  return {
    startsAt: startsOn ? getStartOfParkDate(startsOn) : undefined,
    endsAt: endsOn ? getStartOfParkDate(addCalendarDays(endsOn, 1)) : undefined,
  };
}

/** Returns $1 to $3 for IS_IN_SCOPE, then the range's instants as $4 (inclusive) and $5. */
export function getReportScopeValues(scope: Partial<ReportScope>): unknown[] {
  const { startsAt = '-infinity', endsAt = 'infinity' } = getRangeInstants(scope);
  return [scope.parkId, scope.assetId ? null : scope.moduleKey, scope.assetId, startsAt, endsAt];
}
