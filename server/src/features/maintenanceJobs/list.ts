import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql, buildSearchPageSql } from '../../db/parkPage.js';
import { type Database, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement } from '../../http/pagination.js';
import { JOB_COLUMNS } from './queries.js';
import type { Job, ListJobsQuery } from './schemas.js';

const LIST_ORDER = 'sort_rank DESC, created_at DESC, id DESC';

/** Returns up to `limit + 1` rows: unfinished jobs by priority, then done ones, newest first. */
export function listJobs(db: Database, parkIds: string[], query: ListJobsQuery) {
  const { cursor } = query;
  const { values, bind } = createParameters(parkIds);
  const condition = joinConditions([
    'deleted_at IS NULL',
    query.isOpen !== undefined && (query.isOpen ? 'sort_rank > 0' : 'sort_rank = 0'),
    query.status && `status = ${bind(query.status)}`,
    query.priority && `priority = ${bind(query.priority)}`,
    query.moduleKey && `module_key = ${bind(query.moduleKey)}`,
    query.assigneeId && `assignee_id = ${bind(query.assigneeId)}`,
    query.assetId && `asset_id = ${bind(query.assetId)}`,
    query.sourceRecordId && `source_record_id = ${bind(query.sourceRecordId)}`,
    query.sourceIncidentId && `source_incident_id = ${bind(query.sourceIncidentId)}`,
    buildSearchCondition(query.search, bind),
    cursor &&
      `(sort_rank, created_at, id) <
          (${bind(cursor.sortKey.sortRank)}, ${bind(cursor.sortKey.createdAt)}, ${bind(cursor.id)})`,
  ]);
  const pageOptions = {
    table: 'maintenance_jobs',
    parkIds: '$1',
    parkCount: parkIds.length,
    condition,
    isIndexedAcrossParks: query.assetId !== undefined,
    order: LIST_ORDER,
    rowCount: query.limit + 1,
  };
  const pageSql = query.search ? buildSearchPageSql(pageOptions) : buildParkPageSql(pageOptions);
  const sql = `SELECT ${JOB_COLUMNS} FROM (${pageSql}) AS jobs ORDER BY ${LIST_ORDER}`;
  return queryRows<Job & { sortRank: number }>(db, prepareListStatement(sql, query), values);
}
