import { createParameters, joinConditions } from '../../db/parameters.js';
import { queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { DEFAULT_PAGE_SIZE, toPage } from '../../http/pagination.js';
import { requireAdmin, resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { MEMBER_COLUMNS } from './queries.js';
import type { ListMembersQuery, Member } from './schemas.js';
import { omitInaccessibleParks } from './service.js';

const SORT_KEY = `status <> 'invited', lower(display_name), members.id`;

/** Matches the names of only those parks that the actor can access. */
function buildSearchMatch(pattern: string): string {
  const parkIds = `ARRAY(SELECT id FROM accessible_parks WHERE search_name LIKE ${pattern})`;
  return `search_name LIKE ${pattern} OR ' ' || role LIKE ${pattern}
    OR search_email LIKE ${pattern}
    OR CASE WHEN role = 'admin' THEN $2 ELSE park_ids END && ${parkIds}`;
}

export async function listVisibleMembers({ db, actor }: ActorContext, query: ListMembersQuery) {
  const { parkId, status, cursor } = query;
  const isWholeTeam = actor.role === 'admin' && parkId === undefined;
  const parkIds = isWholeTeam ? undefined : resolveParkIds(actor, parkId);
  if (status && status !== 'active') {
    requireAdmin(actor);
  }
  const defaultStatuses: Member['status'][] = isWholeTeam ? ['active', 'invited'] : ['active'];
  // The assignee and mention pickers save a park's whole team for offline use.
  const limit = query.limit ?? (parkId ? undefined : DEFAULT_PAGE_SIZE);
  const { values, bind } = createParameters(actor.orgId, actor.parkIds);
  const condition = joinConditions([
    `status = ANY (${bind(status ? [status] : defaultStatuses)})`,
    parkIds && `(role = 'admin' OR park_ids && ${bind(parkIds)})`,
    query.role && `role = ${bind(query.role)}`,
    buildSearchCondition(query.search, bind, buildSearchMatch),
    cursor &&
      `(${SORT_KEY}) > (${bind(cursor.sortKey.status !== 'invited')},
        lower(${bind(cursor.sortKey.displayName)}), ${bind(cursor.id)})`,
  ]);
  const rows = await queryRows<Member & { activeCount: number }>(
    db,
    `WITH accessible_parks AS (SELECT id, search_name FROM parks WHERE id = ANY ($2))
     SELECT ${MEMBER_COLUMNS}, active_count
     FROM (
       SELECT *, count(*) FILTER (WHERE status = 'active') OVER () AS active_count
       FROM members LEFT JOIN (SELECT id AS user_id, search_email FROM users) AS users USING (user_id)
       WHERE org_id = $1 AND ${condition}
       ORDER BY ${SORT_KEY} LIMIT ${bind(limit && limit + 1)}
     ) AS members
     ORDER BY ${SORT_KEY}`,
    values,
  );
  const members = rows.map(member => omitInaccessibleParks(actor, member));
  const page = toPage(members, limit ?? members.length, member => ({
    status: member.status,
    displayName: member.displayName,
  }));
  return { ...page, activeCount: rows[0]?.activeCount ?? 0 };
}
