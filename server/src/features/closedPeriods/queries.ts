import { type Database, queryOptionalRow, queryRows } from '../../db/query.js';
import type { ClosedPeriod, ListClosedPeriodsQuery } from './schemas.js';

const PERIOD_COLUMNS = 'id, park_id, starts_on, ends_on, note';

export function listClosedPeriods(db: Database, parkIds: string[], query: ListClosedPeriodsQuery) {
  return queryRows<ClosedPeriod>(
    db,
    `SELECT ${PERIOD_COLUMNS} FROM closed_periods
     WHERE park_id = ANY ($1) AND deleted_at IS NULL
       AND ($2::date IS NULL OR (starts_on, id) < ($2, $3))
     ORDER BY starts_on DESC, id DESC
     LIMIT $4`,
    [parkIds, query.cursor?.sortKey, query.cursor?.id, query.limit + 1],
  );
}

export function findClosedPeriod(db: Database, id: string) {
  return queryOptionalRow<ClosedPeriod>(
    db,
    `SELECT ${PERIOD_COLUMNS} FROM closed_periods WHERE id = $1 AND deleted_at IS NULL`,
    [id],
  );
}

export async function upsertClosedPeriod(db: Database, period: ClosedPeriod, now: Date) {
  await db.query(
    `INSERT INTO closed_periods (${PERIOD_COLUMNS}, created_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET starts_on = $3, ends_on = $4, note = $5`,
    [period.id, period.parkId, period.startsOn, period.endsOn, period.note, now],
  );
}

export async function markClosedPeriodDeleted(db: Database, id: string, now: Date) {
  await db.query('UPDATE closed_periods SET deleted_at = $2 WHERE id = $1', [id, now]);
}

/** True if a closed period of the park includes `date`. Both arguments are SQL expressions. */
export function buildParkClosedCondition(parkId: string, date: string): string {
  return `EXISTS (
    SELECT FROM closed_periods
    WHERE park_id = ${parkId} AND ${date} BETWEEN starts_on AND ends_on AND deleted_at IS NULL)`;
}
