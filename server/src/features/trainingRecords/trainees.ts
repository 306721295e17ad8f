import { createParameters, joinConditions } from '../../db/parameters.js';
import { queryOptionalRow, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { requirePark } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { buildExpiryCounts } from '../documents/expiry.js';
import type { Member } from '../members/schemas.js';
import type { Trainee, TraineeListQuery } from './schemas.js';

export type VisibleTrainee = Pick<Member, 'id' | 'displayName' | 'parkIds' | 'status'>;

/**
 * Whose training an actor can see: staff their own, a manager that of their parks' people, and an
 * admin everyone's. A condition on `members` whose $1 to $5 come from getScopeValues.
 */
export const IS_TRAINEE_IN_SCOPE = `
  members.org_id = $1
  AND (members.id = $2 OR $3 = 'admin' OR ($3 = 'manager' AND members.park_ids && $4::uuid[]))
  AND ($5::uuid IS NULL OR $5 = ANY (members.park_ids))`;

export function getScopeValues(actor: Actor, parkId?: string): unknown[] {
  if (parkId) {
    requirePark(actor, parkId);
  }
  return [actor.orgId, actor.memberId, actor.role, actor.parkIds, parkId];
}

/** Returns the member, even a removed one, if the actor can see their training. */
export function findVisibleTrainee({ db, actor }: ActorContext, memberId: string) {
  return queryOptionalRow<VisibleTrainee>(
    db,
    `SELECT id, display_name, park_ids, status FROM members WHERE ${IS_TRAINEE_IN_SCOPE} AND id = $6`,
    [...getScopeValues(actor), memberId],
  );
}

const SORT_KEY = '-expired, -expiring, lower(display_name), id';

/** Returns the people in scope with their current courses counted by status, the most urgent first. */
export async function listTrainees({ db, actor, now }: ActorContext, query: TraineeListQuery) {
  const { parkId, memberId, search, cursor, limit } = query;
  const { values, bind } = createParameters(...getScopeValues(actor, parkId));
  const condition = joinConditions([
    `${IS_TRAINEE_IN_SCOPE} AND status <> 'removed'`,
    memberId && `members.id = ${bind(memberId)}`,
    buildSearchCondition(search, bind, pattern => `search_name LIKE ${pattern}`),
  ]);
  const isAfterCursor =
    cursor &&
    `(${SORT_KEY}) > (${bind(-cursor.sortKey.expired)}, ${bind(-cursor.sortKey.expiring)},
      lower(${bind(cursor.sortKey.displayName)}), ${bind(cursor.id)})`;
  const rows = await queryRows<Trainee & { totalCount: number; untrainedCount: number }>(
    db,
    `WITH trainees AS (
       SELECT members.id, display_name, role,
         ${buildExpiryCounts('count(member_id)', bind(getParkDate(now)))}
       FROM members LEFT JOIN current_training_records ON member_id = members.id
       WHERE ${condition}
       GROUP BY members.id
     )
     SELECT id, display_name, role,
       json_build_object('expired', expired, 'expiring', expiring, 'valid', valid) AS counts,
       (SELECT count(*) FROM trainees) AS total_count,
       (SELECT count(*) FROM trainees WHERE expired + expiring + valid = 0) AS untrained_count
     FROM (
       SELECT * FROM trainees WHERE ${isAfterCursor ?? 'true'}
       ORDER BY ${SORT_KEY} LIMIT ${bind(limit + 1)}
     ) AS page
     ORDER BY ${SORT_KEY}`,
    values,
  );
  const { totalCount = 0, untrainedCount = 0 } = rows[0] ?? {};
  const page = toPage(rows, limit, ({ counts, displayName }) => ({ displayName, ...counts }));
  return { totalCount, untrainedCount, ...page };
}
