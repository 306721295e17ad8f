import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryRow, queryRows } from '../../db/query.js';
import { toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { FILTERS, STATUS_CONDITIONS } from './filters.js';
import { getPeriodStart, getStartOfDay } from './periods.js';
import { TASK_COLUMNS } from './queries.js';
import type { ListTasksQuery, Task } from './schemas.js';

/** Returns the FROM and WHERE clauses for the tasks of `parks.id`, with values $1 to $9. */
function buildTaskSource(parkIds: string[], query: ListTasksQuery, now: Date) {
  const { condition, dayCount, direction } = FILTERS[query.filter ?? 'all'];
  return {
    direction,
    sql: `
      FROM tasks
      WHERE park_id = parks.id AND due_at >= $3 AND due_at < $4 AND ${condition}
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

export async function listTasks(db: Database, parkIds: string[], query: ListTasksQuery, now: Date) {
  const { sql, values, direction } = buildTaskSource(parkIds, query, now);
  const order = `due_at ${direction}, id ${direction}`;
  const pageSql = buildParkPageSql({
    parks: 'unnest($2::uuid[]) AS parks (id)',
    parkCount: parkIds.length,
    parkRows: `
      SELECT * ${sql} AND ($10::timestamptz IS NULL
        OR (due_at, id) ${direction === 'ASC' ? '>' : '<'} ($10, $11::uuid))`,
    order,
    rowCount: query.limit + 1,
  });
  const rows = await queryRows<Task>(
    db,
    `SELECT ${TASK_COLUMNS} FROM (${pageSql}) AS tasks ORDER BY ${order}`,
    [...values, query.cursor?.sortKey, query.cursor?.id],
  );
  return toPage(rows, query.limit, task => task.dueAt);
}

function countFromRollup(db: Database, parkIds: string[], query: ListTasksQuery, now: Date) {
  const { rollupCount, dayCount } = FILTERS[query.filter ?? 'all'];
  return queryRow<{ taskCount: number }>(
    db,
    `SELECT coalesce(sum(${rollupCount}), 0) AS task_count
     FROM list_task_counts($1)
     WHERE park_id = ANY ($2) AND CASE
       WHEN $4::int IS NULL THEN due_on = '-infinity' AND ($3::text IS NULL OR module_key = $3)
       ELSE due_on > $5::date - $4 AND due_on <= $5 AND module_key = coalesce($3, 'all')
     END`,
    [now, parkIds, query.moduleKey, dayCount, getParkDate(now)],
  );
}

function countFromTasks(db: Database, parkIds: string[], query: ListTasksQuery, now: Date) {
  const { sql, values } = buildTaskSource(parkIds, query, now);
  // Selecting $1 gives it a type for the filters that do not use the current time.
  return queryRow<{ taskCount: number }>(
    db,
    `SELECT $1::timestamptz AS counted_at, coalesce(sum(task_count), 0)::bigint AS task_count
     FROM unnest($2::uuid[]) AS parks (id), LATERAL (SELECT count(*) AS task_count ${sql}) AS counts`,
    values,
  );
}

export async function countTasks(
  db: Database,
  parkIds: string[],
  query: ListTasksQuery,
  now: Date,
) {
  const { status, templateId, assetId, assigneeId, search } = query;
  const hasRowFilter = [status, templateId, assetId, assigneeId, search].some(Boolean);
  const countMatches = hasRowFilter ? countFromTasks : countFromRollup;
  return (await countMatches(db, parkIds, query, now)).taskCount;
}
