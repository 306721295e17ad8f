import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { queryRows } from '../../db/query.js';
import { buildSearchPageSql } from '../../db/searchPage.js';
import { prepareListOrSearchStatement } from '../../http/pagination.js';
import { isManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import { INCIDENT_COLUMNS, IS_INCIDENT_RETAINED } from './queries.js';
import type { IncidentRow, ListIncidentsQuery } from './schemas.js';

const LIST_ORDER = 'occurred_at DESC, id DESC';
const IS_OPEN = `status IN ('open', 'investigating')`;

/** Returns up to `limit + 1` rows, newest first. */
export function listVisibleIncidents(context: ActorContext, query: ListIncidentsQuery) {
  const { db, actor, now } = context;
  const { cursor, search } = query;
  const { values, bind } = createParameters(...getParkVisibilityValues(context));

  /** Matches the people involved only where the actor may read them. */
  function buildSearchMatch(fragment: string): string {
    const isPeopleMatch = joinConditions([
      `strpos(people_search_text, ${fragment}) > 0`,
      !isManager(actor) && `reported_by = ${bind(actor.userId)}`,
    ]);
    return `strpos(search_text, ${fragment}) > 0 OR (${isPeopleMatch})`;
  }

  const parkCondition = joinConditions([
    IS_PARK_VISIBLE,
    query.parkId && `id = ${bind(query.parkId)}`,
    query.isParkDeleted !== undefined && `(deleted_at IS NOT NULL) = ${bind(query.isParkDeleted)}`,
  ]);
  const filter = joinConditions([
    query.isOpen !== undefined && (query.isOpen ? IS_OPEN : `status = 'closed'`),
    // A prepared statement uses a partial index only if its text implies the index's predicate.
    query.status && query.status !== 'closed' && IS_OPEN,
    query.riddor && 'riddor',
    // The text index needs the operator, which the planner would remove beside a constant.
    query.riddor !== undefined && `riddor = (SELECT ${bind(query.riddor)}::boolean)`,
    query.status && `status = ${bind(query.status)}`,
    query.type && `type = ${bind(query.type)}`,
    query.severity && `severity = ${bind(query.severity)}`,
  ]);
  const condition = joinConditions([
    IS_INCIDENT_RETAINED,
    cursor && `(occurred_at, id) < (${bind(cursor.sortKey)}, ${bind(cursor.id)})`,
  ]);
  const pageOptions = {
    table: 'incidents',
    indexedText: `search_text || ' ' || people_search_text`,
    buildMatch: buildSearchMatch,
    parkIds: '(SELECT ids FROM listed_parks)',
    parkCount: query.parkId ? 1 : actor.parkIds.length,
    condition,
    filter,
    recent: { week: 'to_week_start(occurred_at)', now },
    order: LIST_ORDER,
    rowCount: query.limit + 1,
  };
  const pageSql = search
    ? buildSearchPageSql(search, bind, pageOptions)
    : buildParkPageSql(pageOptions);
  const sql = `
    WITH listed_parks (ids) AS (SELECT ARRAY(SELECT id FROM parks WHERE ${parkCondition}))
    SELECT ${INCIDENT_COLUMNS} FROM (${pageSql}) AS incidents ORDER BY ${LIST_ORDER}`;
  return queryRows<IncidentRow>(db, prepareListOrSearchStatement(sql, query), values);
}
