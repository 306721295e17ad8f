import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement } from '../../http/pagination.js';
import { isManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import { INCIDENT_COLUMNS, IS_INCIDENT_RETAINED } from './queries.js';
import type { IncidentRow, ListIncidentsQuery } from './schemas.js';

const LIST_ORDER = 'occurred_at DESC, id DESC';
const IS_OPEN = `status <> 'closed'`;

/** Returns up to `limit + 1` rows, newest first. */
export function listVisibleIncidents(context: ActorContext, query: ListIncidentsQuery) {
  const { db, actor } = context;
  const { cursor } = query;
  const { values, bind } = createParameters(...getParkVisibilityValues(context));

  /** Matches the people involved only where the actor may read them. */
  function buildSearchMatch(pattern: string): string {
    return joinConditions([
      `search_text || ' ' || people_search_text LIKE ${pattern}`,
      !isManager(actor) && `(reported_by = ${bind(actor.userId)} OR search_text LIKE ${pattern})`,
    ]);
  }

  const parkCondition = joinConditions([
    IS_PARK_VISIBLE,
    query.parkId && `id = ${bind(query.parkId)}`,
    query.isParkDeleted !== undefined && `(deleted_at IS NOT NULL) = ${bind(query.isParkDeleted)}`,
  ]);
  const selectParkIds = `SELECT id FROM parks WHERE ${parkCondition}`;
  const condition = joinConditions([
    IS_INCIDENT_RETAINED,
    // A prepared statement uses a partial index only if its text implies the index's predicate.
    query.isOpen !== undefined && (query.isOpen ? IS_OPEN : `NOT ${IS_OPEN}`),
    query.riddor !== undefined && (query.riddor ? 'riddor' : 'NOT riddor'),
    query.status && query.status !== 'closed' && IS_OPEN,
    query.status && `status = ${bind(query.status)}`,
    query.type && `type = ${bind(query.type)}`,
    query.severity && `severity = ${bind(query.severity)}`,
    buildSearchCondition(query.search, bind, buildSearchMatch),
    cursor && `(occurred_at, id) < (${bind(cursor.sortKey)}, ${bind(cursor.id)})`,
  ]);
  const pageSql = query.search
    ? `SELECT * FROM incidents WHERE park_id IN (${selectParkIds}) AND ${condition}
       ORDER BY ${LIST_ORDER} LIMIT ${query.limit + 1}`
    : buildParkPageSql({
        table: 'incidents',
        parkIds: `ARRAY(${selectParkIds})`,
        parkCount: query.parkId ? 1 : actor.parkIds.length,
        condition,
        order: LIST_ORDER,
        rowCount: query.limit + 1,
      });
  const sql = `SELECT ${INCIDENT_COLUMNS} FROM (${pageSql}) AS incidents ORDER BY ${LIST_ORDER}`;
  return queryRows<IncidentRow>(db, prepareListStatement(sql, query), values);
}
