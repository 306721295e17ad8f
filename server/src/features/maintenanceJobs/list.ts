import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryRows } from '../../db/query.js';
import { buildSearchPageSql } from '../../db/searchPage.js';
import { prepareListOrSearchStatement } from '../../http/pagination.js';
import { JOB_COLUMNS } from './queries.js';
import type { Job, ListJobsQuery } from './schemas.js';

const LIST_ORDER = 'sort_rank DESC, created_at DESC, id DESC';
const IS_OPEN = 'sort_rank > 0';
/** Must equal the expression in the index `maintenance_jobs_search`. */
const LIST_WEEK = `CASE WHEN ${IS_OPEN} THEN 'infinity' ELSE to_week_start(created_at) END`;

/** Returns up to `limit + 1` rows: unfinished jobs by priority and due time, then done ones. */
export function listJobs(db: Database, parkIds: string[], query: ListJobsQuery, now: Date) {
  const { cursor, search } = query;
  const { values, bind } = createParameters(parkIds);
  const filter = joinConditions([
    query.status && `status = ${bind(query.status)}`,
    query.moduleKey && `module_key = ${bind(query.moduleKey)}`,
    query.priority && `priority = ${bind(query.priority)}`,
    query.assigneeId && `assignee_id = ${bind(query.assigneeId)}`,
  ]);
  const condition = joinConditions([
    'deleted_at IS NULL',
    query.isOpen !== undefined && (query.isOpen ? IS_OPEN : `NOT ${IS_OPEN}`),
    query.assetId && `asset_id = ${bind(query.assetId)}`,
    query.sourceRecordId && `source_record_id = ${bind(query.sourceRecordId)}`,
    query.sourceIncidentId && `source_incident_id = ${bind(query.sourceIncidentId)}`,
    cursor &&
      `(sort_rank, created_at, id) <
          (${bind(cursor.sortKey.sortRank)}, ${bind(cursor.sortKey.createdAt)}, ${bind(cursor.id)})`,
  ]);
  const pageOptions = {
    table: 'maintenance_jobs',
    parkIds: '$1',
    parkCount: parkIds.length,
    condition,
    filter,
    isIndexedAcrossParks: query.assetId !== undefined,
    recent: { week: LIST_WEEK, now },
    order: LIST_ORDER,
    rowCount: query.limit + 1,
  };
  const pageSql = search
    ? buildSearchPageSql(search, bind, pageOptions)
    : buildParkPageSql(pageOptions);
  const sql = `SELECT ${JOB_COLUMNS} FROM (${pageSql}) AS jobs ORDER BY ${LIST_ORDER}`;
  return queryRows<Job & { sortRank: number }>(
    db,
    prepareListOrSearchStatement(sql, query),
    values,
  );
}
