import { type Database, queryRow, queryRows } from '../../db/query.js';
import { toPage } from '../../http/pagination.js';
import { COMPLIANCE_WINDOW_DAYS } from '../compliance/window.js';
import { getPeriodStart, getStartOfDay } from './periods.js';
import { TASK_COLUMNS } from './queries.js';
import type { ListTasksQuery, Task, TaskFilter } from './schemas.js';

// In every statement of this module, $1 is the current time.
const STATUS_CONDITIONS = {
  open: `status = 'open' AND due_at >= $1`,
  overdue: `status = 'open' AND due_at < $1`,
  done: `status = 'done'`,
  skipped: `status = 'skipped'`,
};

interface FilterDefinition {
  condition: string;
  /** Limits the list to tasks due in this many park days, ending today. */
  dayCount?: number;
  direction: 'ASC' | 'DESC';
}

function defineComplianceFilter(condition: string): FilterDefinition {
  return { condition, dayCount: COMPLIANCE_WINDOW_DAYS, direction: 'DESC' };
}

const FILTERS: Record<TaskFilter | 'all', FilterDefinition> = {
  all: { condition: 'true', direction: 'ASC' },
  today: { condition: 'true', dayCount: 1, direction: 'ASC' },
  dueToday: { condition: STATUS_CONDITIONS.open, dayCount: 1, direction: 'ASC' },
  overdue: { condition: STATUS_CONDITIONS.overdue, direction: 'DESC' },
  onTime: defineComplianceFilter(`status = 'done' AND completed_at <= due_at`),
  late: defineComplianceFilter(`status = 'done' AND completed_at > due_at`),
  missed: defineComplianceFilter(STATUS_CONDITIONS.overdue),
  skipped: defineComplianceFilter(STATUS_CONDITIONS.skipped),
  failed: defineComplianceFilter(`status = 'done' AND has_failed`),
};

/** Returns the FROM and WHERE clauses for the tasks of `park.id`, with values $1 to $9. */
function buildTaskSource(parkIds: string[], query: ListTasksQuery, now: Date) {
  const { condition, dayCount, direction } = FILTERS[query.filter ?? 'all'];
  return {
    direction,
    sql: `
      FROM tasks
      WHERE park_id = park.id AND due_at >= $3 AND due_at < $4 AND ${condition}
        AND ${query.status ? STATUS_CONDITIONS[query.status] : `status <> 'removed'`}
        AND ($5::text IS NULL OR module_key = $5)
        AND ($6::uuid IS NULL OR template_id = $6)
        AND ($7::uuid IS NULL OR asset_id = $7)
        AND ($8::uuid IS NULL OR assignee_id = $8)
        AND ($9::text IS NULL OR matches_search(
          concat_ws(' ', title, (SELECT name FROM assets WHERE id = asset_id)), $9))`,
    values: [
      now,
      parkIds,
      getPeriodStart(dayCount, now),
      dayCount ? getStartOfDay(now, 1) : 'infinity',
      query.moduleKey,
      query.templateId,
      query.assetId,
      query.assigneeId,
      query.search,
    ],
  };
}

/** Reads one page from each park's index and merges them, so the cost ignores history. */
export async function listTasks(db: Database, parkIds: string[], query: ListTasksQuery, now: Date) {
  const { sql, values, direction } = buildTaskSource(parkIds, query, now);
  const orderAndLimit = `ORDER BY due_at ${direction}, id ${direction} LIMIT $12`;
  const rows = await queryRows<Task>(
    db,
    `SELECT ${TASK_COLUMNS}
     FROM (
       SELECT park_tasks.* FROM unnest($2::uuid[]) AS park (id), LATERAL (
         SELECT * ${sql}
           AND ($10::timestamptz IS NULL
             OR (due_at, id) ${direction === 'ASC' ? '>' : '<'} ($10, $11::uuid))
         ${orderAndLimit}
       ) AS park_tasks
       ${orderAndLimit}
     ) AS tasks
     ${orderAndLimit}`,
    [...values, query.cursor?.sortKey, query.cursor?.id, query.limit + 1],
  );
  return toPage(rows, query.limit, task => task.dueAt);
}

export async function countTasks(
  db: Database,
  parkIds: string[],
  query: ListTasksQuery,
  now: Date,
) {
  const { sql, values } = buildTaskSource(parkIds, query, now);
  // Selecting $1 gives it a type for the filters that do not use the current time.
  const { taskCount } = await queryRow<{ taskCount: number }>(
    db,
    `SELECT $1::timestamptz AS counted_at, coalesce(sum(task_count), 0)::bigint AS task_count
     FROM unnest($2::uuid[]) AS park (id), LATERAL (SELECT count(*) AS task_count ${sql}) AS counts`,
    values,
  );
  return taskCount;
}
