import { type Database, queryRows } from '../../db/query.js';
import { getStartOfDay } from './periods.js';

/** Includes tomorrow, so that search is complete at midnight. */
const HORIZON_DAY_COUNT = 2;

/** $1 is the start of today and $2 the horizon. */
const IS_SEARCHABLE = `(due_at >= $1 AND due_at < $2) OR (due_at < $1 AND status = 'open')`;

const ADD_MISSING_ENTRIES = `
  WITH missing AS MATERIALIZED (
    SELECT tasks AS task FROM tasks
    WHERE park_id = $3 AND (${IS_SEARCHABLE})
      AND id NOT IN (SELECT id FROM task_search_entries WHERE park_id = $3)
    FOR NO KEY UPDATE SKIP LOCKED
  )
  SELECT count(save_task_search_entry(task)) FROM missing`;

const DELETE_UNSEARCHABLE_ENTRIES = `
  DELETE FROM task_search_entries WHERE id = ANY (ARRAY(
    SELECT id FROM task_search_entries WHERE NOT (${IS_SEARCHABLE}) FOR UPDATE SKIP LOCKED))`;

/** Moves task_search_entries to the day of `now`. A trigger applies changes to tasks. */
export async function refreshTaskSearchEntries(db: Database, now: Date) {
  const startsAt = getStartOfDay(now, 0);
  const endsAt = getStartOfDay(now, HORIZON_DAY_COUNT);
  await db.query('UPDATE task_search_horizon SET ends_at = $1', [endsAt]);
  await db.query(DELETE_UNSEARCHABLE_ENTRIES, [startsAt, endsAt]);
  const parks = await queryRows<{ id: string }>(db, 'SELECT id FROM parks');
  // One statement for each park, so that its row locks are brief.
  for (const park of parks) {
    await db.query(ADD_MISSING_ENTRIES, [startsAt, endsAt, park.id]);
  }
}
