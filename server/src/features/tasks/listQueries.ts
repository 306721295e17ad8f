import { createParameters, joinConditions, type Bind } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { buildSearchPageSql } from '../../db/searchPage.js';
import { prepareListOrSearchStatement, toPage } from '../../http/pagination.js';
import { addCalendarDays, getParkDate } from '../../utils/time.js';
import { FILTERS, STATUS_CONDITIONS } from './filters.js';
import { getPeriodStart, getStartOfDay } from './periods.js';
import { TASK_COLUMNS } from './queries.js';
import type { ListTasksQuery, Task } from './schemas.js';

// In this file's SQL, $1 is the current time and $2 the park ids.

const SEARCH_OPTIONS = {
  table: 'task_search_entries',
  sourceTable: 'tasks',
  textTable: 'task_search_texts',
};

function buildTaskCondition(query: ListTasksQuery, now: Date, bind: Bind): string {
  const { condition, dayCount } = FILTERS[query.filter ?? 'all'];
  return joinConditions([
    condition,
    query.status ? STATUS_CONDITIONS[query.status] : `status <> 'removed'`,
    dayCount !== undefined &&
      `due_at >= ${bind(getPeriodStart(dayCount, now))} AND due_at < ${bind(getStartOfDay(now, 1))}`,
    query.moduleKey && `module_key = ${bind(query.moduleKey)}`,
    query.templateId && `template_id = ${bind(query.templateId)}`,
    query.assetId && `asset_id = ${bind(query.assetId)}`,
    query.assigneeId && `assignee_id = ${bind(query.assigneeId)}`,
  ]);
}

/** Selects the number of tasks on all pages, from the rollup unless a filter needs their rows. */
function selectTotalCount(query: ListTasksQuery, now: Date, bind: Bind): string {
  const { status, moduleKey, templateId, assetId, assigneeId, search } = query;
  if ([status, templateId, assetId, assigneeId, search].some(Boolean)) {
    return `SELECT count(*) FROM ${search ? 'task_search_entries' : 'tasks'}
      WHERE park_id = ANY ($2) AND ${buildTaskCondition(query, now, bind)}
        AND ${buildSearchCondition(search, bind)}`;
  }
  const { rollupCount, dayCount } = FILTERS[query.filter ?? 'all'];
  const today = getParkDate(now);
  const keyConditions = dayCount
    ? [
        `due_on BETWEEN ${bind(addCalendarDays(today, 1 - dayCount))} AND ${bind(today)}`,
        `module_key = ${moduleKey ? bind(moduleKey) : `'all'`}`,
      ]
    : [`due_on = '-infinity'`, moduleKey && `module_key = ${bind(moduleKey)}`];
  return `SELECT sum(${rollupCount}) FROM list_combined_task_counts($2, $1)
    WHERE ${joinConditions(keyConditions)}`;
}

export async function listTasks(db: Database, parkIds: string[], query: ListTasksQuery, now: Date) {
  const { cursor, limit, search } = query;
  const { direction } = FILTERS[query.filter ?? 'all'];
  const { values, bind } = createParameters(now, parkIds);
  const order = `due_at ${direction}, id ${direction}`;
  const cursorOperator = direction === 'ASC' ? '>' : '<';
  const condition = joinConditions([
    buildTaskCondition(query, now, bind),
    cursor && `(due_at, id) ${cursorOperator} (${bind(cursor.sortKey)}, ${bind(cursor.id)})`,
  ]);
  const pageOptions = {
    table: 'tasks',
    parkIds: '$2',
    parkCount: parkIds.length,
    condition,
    order,
    rowCount: limit + 1,
  };
  const pageSql = search
    ? buildSearchPageSql(search, bind, { ...pageOptions, ...SEARCH_OPTIONS })
    : buildParkPageSql(pageOptions);
  const shouldCount = query.includeCount && !cursor;
  const sql = `
    SELECT ${TASK_COLUMNS},
      (${shouldCount ? selectTotalCount(query, now, bind) : 'NULL'}) AS total_count
    FROM (${pageSql}) AS tasks ORDER BY ${order}`;
  const statement = prepareListOrSearchStatement(sql, query);
  const rows = await queryRows<Task & { totalCount: number | null }>(db, statement, values);
  const totalCount = shouldCount ? (rows[0]?.totalCount ?? 0) : undefined;
  return { totalCount, ...toPage(rows, limit, task => task.dueAt) };
}
