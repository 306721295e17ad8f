import { buildParkPageSql } from '../../db/parkPage.js';
import { queryRows } from '../../db/query.js';
import { buildSearchIndexFilter } from '../../db/search.js';
import { isManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { getParkVisibilityValues, IS_PARK_VISIBLE } from '../parks/visibility.js';
import { INCIDENT_COLUMNS, IS_INCIDENT_RETAINED } from './queries.js';
import type { IncidentRow, ListIncidentsQuery } from './schemas.js';

/**
 * Returns up to `limit + 1` rows, newest first. `search` matches the people involved only where
 * the actor may read them.
 */
export async function listVisibleIncidents(context: ActorContext, query: ListIncidentsQuery) {
  const values = [
    ...getParkVisibilityValues(context),
    query.parkId,
    query.isParkDeleted,
    query.status,
    query.isOpen,
    query.type,
    query.severity,
    query.riddor,
    query.search,
    query.cursor?.sortKey,
    query.cursor?.id,
    isManager(context.actor),
    context.actor.userId,
  ];
  const indexFilter = await buildSearchIndexFilter(context.db, {
    search: query.search,
    indexedText: "search_text || ' ' || people_search_text",
    relatedTable: 'parks',
    relatedCondition: 'org_id = $1',
    relatedValue: context.actor.orgId,
    parameterCount: values.length,
  });
  const pageSql = buildParkPageSql({
    parks: 'listed_parks AS parks',
    parkCount: query.parkId ? 1 : context.actor.parkIds.length,
    parkRows: `
      SELECT * FROM incidents
      WHERE park_id = parks.id AND ${IS_INCIDENT_RETAINED}
        AND ($6::text IS NULL OR status = $6)
        AND ($7::boolean IS NULL OR (status <> 'closed') = $7)
        AND ($8::text IS NULL OR type = $8)
        AND ($9::text IS NULL OR severity = $9)
        AND ($10::boolean IS NULL OR riddor = $10)
        ${indexFilter.sql}
        AND ($11::text IS NULL OR coalesce(
          concat_ws(' ', search_text, parks.search_name,
            CASE WHEN $14 OR reported_by = $15 THEN people_search_text END
          ) LIKE ALL (to_search_patterns($11)), false))
        AND ($12::timestamptz IS NULL OR (occurred_at, id) < ($12, $13::uuid))`,
    order: 'occurred_at DESC, id DESC',
    rowCount: query.limit + 1,
  });
  return queryRows<IncidentRow>(
    context.db,
    `WITH listed_parks AS MATERIALIZED (
       SELECT id, deleted_at,
         CASE WHEN $11::text IS NOT NULL THEN lower(to_search_text(name)) END AS search_name
       FROM parks
       WHERE ${IS_PARK_VISIBLE}
         AND ($4::uuid IS NULL OR id = $4)
         AND ($5::boolean IS NULL OR (deleted_at IS NOT NULL) = $5)
     )
     SELECT ${INCIDENT_COLUMNS}, parks.name AS park_name
     FROM (${pageSql}) AS incidents JOIN parks ON parks.id = incidents.park_id
     ORDER BY occurred_at DESC, incidents.id DESC`,
    [...values, ...indexFilter.values],
  );
}
