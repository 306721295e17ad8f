// The checks of a period. The PDF and the CSV export both select from these, so they agree.
// $1 to $5 come from getReportScopeValues, and $6 is the current time.
import { IS_IN_SCOPE } from './scope.js';

/** Only the first three count towards the score. */
export type EntryOutcome =
  'done' | 'missed' | 'skipped' | 'deleted' | 'extra' | 'on_demand' | 'outside_range';

const IS_DUE_IN_RANGE = '(due_at >= $4 AND due_at < $5)';
const COMMON_COLUMNS = 'id, module_key, template_id, template_version, title, asset_id, due_at';
const RECORD_COLUMNS = `${COMMON_COLUMNS}, id AS record_id, NULL AS skip_reason,
  NULL AS skipped_by_name, NULL::timestamptz AS skipped_at`;

const SELECT_DUE_TASKS = `
  SELECT CASE status WHEN 'open' THEN 'missed' ELSE status END AS outcome, due_at AS listed_at,
    ${COMMON_COLUMNS}, completed_record_id AS record_id, skip_reason, skipped_by_name, skipped_at
  FROM tasks
  WHERE ${IS_IN_SCOPE} AND ${IS_DUE_IN_RANGE} AND status <> 'removed'`;

const SELECT_UNSCORED_RECORDS = `
  SELECT
    CASE WHEN deleted_at IS NOT NULL THEN 'deleted' WHEN is_extra THEN 'extra'
      WHEN task_id IS NULL THEN 'on_demand' ELSE 'outside_range' END AS outcome,
    completed_at AS listed_at, ${RECORD_COLUMNS}
  FROM check_records
  WHERE ${IS_IN_SCOPE} AND completed_at >= $4 AND completed_at < $5
    AND ${IS_DUE_IN_RANGE} IS NOT TRUE`;

const SELECT_DELETED_TASK_RECORDS = `
  SELECT 'deleted' AS outcome, due_at AS listed_at, ${RECORD_COLUMNS}
  FROM check_records
  WHERE ${IS_IN_SCOPE} AND ${IS_DUE_IN_RANGE} AND deleted_at IS NOT NULL`;

/** Disjoint queries with the same columns. Each has an index in `listed_at` order. */
export const ENTRY_SOURCES = [
  SELECT_DUE_TASKS,
  SELECT_UNSCORED_RECORDS,
  SELECT_DELETED_TASK_RECORDS,
];

/** Returns the FROM and WHERE clauses for each `entry` of `sources`, joined to its `record`. */
export function buildEntryClauses(sources = ENTRY_SOURCES): string {
  return `FROM (${sources.join(' UNION ALL ')}) AS entry
    LEFT JOIN check_records AS record ON record.id = entry.record_id
    LEFT JOIN assets ON assets.id = entry.asset_id
    WHERE (outcome <> 'missed' OR entry.due_at < $6)`;
}
