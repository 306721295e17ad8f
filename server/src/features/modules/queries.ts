import { type Database, prepareStatement, queryRows } from '../../db/query.js';
import { getParkDate } from '../../utils/time.js';
import { buildParkClosedCondition } from '../closedPeriods/queries.js';
import { MODULE_KEYS } from './moduleKeys.js';
import type { ModuleSummary } from './schemas.js';

const CAN_RUN = `template.active AND (asset_ids = '{}' OR EXISTS (
  SELECT FROM assets WHERE id = ANY (asset_ids) AND active AND deleted_at IS NULL))`;

const RECURS = `recurrence <> 'on_demand' AND ${CAN_RUN}`;

const RUNS_TODAY = `(runs_during_closed_period
  OR NOT ${buildParkClosedCondition('template.park_id', '$4')})`;

function buildTemplateExists(condition: string): string {
  return `EXISTS (
    SELECT FROM check_templates AS template
    WHERE park_id = ANY ($1) AND module_key = modules.module_key AND deleted_at IS NULL
      AND ${condition})`;
}

const SELECT_MODULE_COUNTS = prepareStatement(`
  SELECT module_key AS key, coalesce(overdue_count, 0) AS overdue_count,
    coalesce(due_today_count, 0) AS due_today_count,
    CASE
      WHEN ${buildTemplateExists(`${RECURS} AND ${RUNS_TODAY}`)} THEN 'recurring'
      WHEN NOT ${buildTemplateExists('true')} THEN 'none'
      WHEN ${buildTemplateExists(RECURS)} THEN 'closed'
      WHEN ${buildTemplateExists(CAN_RUN)} THEN 'on_demand'
      WHEN ${buildTemplateExists('active')} THEN 'no_assets'
      ELSE 'paused'
    END AS schedule
  FROM unnest($2::text[]) WITH ORDINALITY AS modules (module_key, position)
  LEFT JOIN (
    SELECT module_key, sum(overdue_count) FILTER (WHERE due_on = '-infinity') AS overdue_count,
      sum(open_count - overdue_count) FILTER (WHERE due_on = $4) AS due_today_count
    FROM list_combined_task_counts($1, $3)
    WHERE due_on IN ('-infinity', $4)
    GROUP BY module_key
  ) AS open_tasks USING (module_key)
  ORDER BY position`);

/** Returns a row for every module, including those that are switched off. */
export function listModuleCounts(db: Database, parkIds: string[], now: Date) {
  const values = [parkIds, MODULE_KEYS, now, getParkDate(now)];
  return queryRows<Omit<ModuleSummary, 'name'>>(db, SELECT_MODULE_COUNTS, values);
}
