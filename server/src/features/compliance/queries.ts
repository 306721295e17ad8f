import { type Database, queryRows } from '../../db/query.js';
import { getParkDate, getStartOfParkDate } from '../../utils/time.js';
import { MODULE_KEYS, type ModuleKey } from '../modules/moduleKeys.js';
import type { ComplianceCounts } from './schemas.js';
import type { DateRange } from './window.js';

export interface ModuleDayCounts extends ComplianceCounts {
  moduleKey: ModuleKey;
  dueOn: string;
}

/**
 * Counts the tasks of `parkIds` that are due in `range`, by module and day. Every open task of an
 * earlier day is overdue, so only today's are read from `tasks`.
 */
export function listModuleDayCounts(db: Database, parkIds: string[], range: DateRange, now: Date) {
  const today = getParkDate(now);
  return queryRows<ModuleDayCounts>(
    db,
    `SELECT module_key, due_on, sum(done_count) AS done_count, sum(late_count) AS late_count,
       sum(failed_count) AS failed_count, sum(skipped_count) AS skipped_count,
       sum(overdue_count) AS overdue_count
     FROM (
       SELECT module_key, due_on, done_count, late_count, failed_count, skipped_count,
         CASE WHEN due_on < $5 THEN open_count ELSE 0 END AS overdue_count
       FROM task_counts
       WHERE park_id = ANY ($1) AND module_key = ANY ($2)
       UNION ALL
       SELECT module_key, $5, 0, 0, 0, 0, 1
       FROM tasks
       WHERE park_id = ANY ($1) AND status = 'open' AND due_at >= $6 AND due_at < $7
     ) AS counts
     WHERE due_on BETWEEN $3 AND $4
     GROUP BY module_key, due_on`,
    [parkIds, MODULE_KEYS, range.startsOn, range.endsOn, today, getStartOfParkDate(today), now],
  );
}
