import { type Database, prepareStatement, queryRows } from '../../db/query.js';
import type { ModuleKey } from '../modules/moduleKeys.js';
import type { ComplianceCounts } from './schemas.js';
import type { DateRange } from './window.js';

/** The counts of one module over all days, or of all modules on one day. */
export type GroupedCounts = ComplianceCounts &
  ({ moduleKey: ModuleKey; dueOn: null } | { moduleKey: 'all'; dueOn: string });

/** Selects the number of a park's overdue tasks, however old. Both arguments are SQL expressions. */
export function selectOverdueCount(parkId: string, now: string): string {
  return `SELECT coalesce(sum(overdue_count), 0) FROM list_park_task_counts(${parkId}, ${now})
    WHERE due_on = '-infinity'`;
}

/** Counts the tasks of `parkIds` that are due in `range`, once by module and once by day. */
export function listGroupedCounts(db: Database, parkIds: string[], range: DateRange, now: Date) {
  return queryRows<GroupedCounts>(
    db,
    prepareStatement(`SELECT module_key, CASE module_key WHEN 'all' THEN due_on END AS due_on,
       sum(done_count) AS done_count, sum(late_count) AS late_count,
       sum(failed_count) AS failed_count, sum(skipped_count) AS skipped_count,
       sum(overdue_count) AS overdue_count
     FROM list_combined_task_counts($1, $4)
     WHERE due_on BETWEEN $2 AND $3
     GROUP BY 1, 2`),
    [parkIds, range.startsOn, range.endsOn, now],
  );
}
