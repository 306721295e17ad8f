import { type Database, prepareStatement, queryRows } from '../../db/query.js';
import { getParkDate } from '../../utils/time.js';
import { MODULE_KEYS } from './moduleKeys.js';
import type { ModuleSummary } from './schemas.js';

/** Returns a row for every module, including those that are switched off. */
export function listModuleCounts(db: Database, parkIds: string[], now: Date) {
  return queryRows<Omit<ModuleSummary, 'name'>>(
    db,
    prepareStatement(`SELECT module_key AS key, coalesce(overdue_count, 0) AS overdue_count,
       coalesce(due_today_count, 0) AS due_today_count, coalesce(schedule, 'none') AS schedule
     FROM unnest($2::text[]) WITH ORDINALITY AS modules (module_key, position)
     LEFT JOIN (
       SELECT module_key, sum(overdue_count) FILTER (WHERE due_on = '-infinity') AS overdue_count,
         sum(open_count - overdue_count) FILTER (WHERE due_on = $4) AS due_today_count
       FROM list_task_counts($3)
       WHERE park_id = ANY ($1) AND due_on IN ('-infinity', $4)
       GROUP BY module_key
     ) AS open_tasks USING (module_key)
     LEFT JOIN (
       SELECT module_key,
         CASE
           WHEN bool_or(can_run AND recurrence <> 'on_demand') THEN 'recurring'
           WHEN bool_or(can_run) THEN 'on_demand'
           WHEN bool_or(active) THEN 'no_assets'
           ELSE 'paused'
         END AS schedule
       FROM check_templates template,
         LATERAL (
           SELECT template.active AND (asset_ids = '{}' OR EXISTS (
             SELECT FROM assets WHERE id = ANY (asset_ids) AND active AND deleted_at IS NULL
           )) AS can_run
         ) AS availability
       WHERE park_id = ANY ($1) AND deleted_at IS NULL
       GROUP BY module_key
     ) AS templates USING (module_key)
     ORDER BY position`),
    [parkIds, MODULE_KEYS, now, getParkDate(now)],
  );
}
