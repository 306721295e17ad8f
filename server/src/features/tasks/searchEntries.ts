import { type Database, queryRows } from '../../db/query.js';
import { getStartOfDay } from './periods.js';

/** Includes tomorrow, so that search is complete at midnight. */
const WINDOW_DAY_COUNT = 2;

async function refreshParkEntries(db: Database, parkId: string): Promise<void> {
  await db.query(
    `WITH outdated AS (
       SELECT id FROM (SELECT * FROM searchable_tasks WHERE park_id = $1) AS expected
       FULL JOIN (SELECT * FROM task_search_entries WHERE park_id = $1) AS actual USING (id)
       WHERE expected IS DISTINCT FROM actual
     ), locked AS (
       SELECT id FROM tasks WHERE id = ANY (ARRAY(SELECT id FROM outdated))
       FOR NO KEY UPDATE SKIP LOCKED
     )
     SELECT count(refresh_task_search_entry(id)) FROM locked`,
    [parkId],
  );
}

/**
 * Moves the search window to the day of `now`, then applies to task_search_entries the changes that
 * its trigger cannot see: that move, and renamed assets. Without `parkId` it covers every park.
 */
export async function refreshTaskSearchEntries(db: Database, now: Date, parkId?: string) {
  await db.query('UPDATE task_search_window SET starts_at = $1, ends_at = $2', [
    getStartOfDay(now, 0),
    getStartOfDay(now, WINDOW_DAY_COUNT),
  ]);
  const parks = parkId
    ? [{ id: parkId }]
    : await queryRows<{ id: string }>(db, 'SELECT id FROM parks');
  for (const park of parks) {
    await refreshParkEntries(db, park.id);
  }
}
