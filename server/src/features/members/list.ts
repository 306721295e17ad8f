import { queryRows } from '../../db/query.js';
import { DEFAULT_PAGE_SIZE, toPage } from '../../http/pagination.js';
import { requireAdmin, resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { MEMBER_COLUMNS } from './queries.js';
import type { ListMembersQuery, Member } from './schemas.js';
import { omitInaccessibleParks } from './service.js';

const SORT_KEY = `status <> 'invited', lower(display_name), members.id`;

/** The search $5 matches the names of only those parks that the actor can access ($6). */
const SELECT_PAGE = `
  SELECT ${MEMBER_COLUMNS}, active_count
  FROM (
    SELECT *, count(*) FILTER (WHERE status = 'active') OVER () AS active_count
    FROM members
    WHERE org_id = $1 AND status = ANY ($2)
      AND ($3::uuid[] IS NULL OR role = 'admin' OR park_ids && $3)
      AND ($4::text IS NULL OR role = $4)
      AND ($5::text IS NULL OR matches_search(
        concat_ws(' ', display_name, role, (SELECT email FROM users WHERE users.id = user_id),
          (SELECT string_agg(name, ' ') FROM parks
           WHERE parks.id = ANY (CASE WHEN role = 'admin' THEN $6::uuid[] ELSE park_ids END)
             AND array_position($6, parks.id) IS NOT NULL)),
        $5))
      AND ($9::uuid IS NULL OR (${SORT_KEY}) > ($7::text <> 'invited', lower($8::text), $9))
    ORDER BY ${SORT_KEY} LIMIT $10
  ) AS members
  JOIN users ON users.id = user_id
  ORDER BY ${SORT_KEY}`;

export async function listVisibleMembers({ db, actor }: ActorContext, query: ListMembersQuery) {
  const { parkId, status, cursor } = query;
  const isWholeTeam = actor.role === 'admin' && parkId === undefined;
  const parkIds = isWholeTeam ? null : resolveParkIds(actor, parkId);
  if (status && status !== 'active') {
    requireAdmin(actor);
  }
  const defaultStatuses: Member['status'][] = isWholeTeam ? ['active', 'invited'] : ['active'];
  // The assignee and mention pickers save a park's whole team for offline use.
  const limit = query.limit ?? (parkId ? undefined : DEFAULT_PAGE_SIZE);
  const rows = await queryRows<Member & { activeCount: number }>(db, SELECT_PAGE, [
    actor.orgId,
    status ? [status] : defaultStatuses,
    parkIds,
    query.role,
    query.search,
    actor.parkIds,
    cursor?.sortKey.status,
    cursor?.sortKey.displayName,
    cursor?.id,
    limit && limit + 1,
  ]);
  const members = rows.map(member => omitInaccessibleParks(actor, member));
  const page = toPage(members, limit ?? members.length, member => ({
    status: member.status,
    displayName: member.displayName,
  }));
  return { ...page, activeCount: rows[0]?.activeCount ?? 0 };
}
