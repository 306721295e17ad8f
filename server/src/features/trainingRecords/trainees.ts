import { queryOptionalRow, queryRows } from '../../db/query.js';
import { toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { requirePark } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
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

/** Returns the people in scope by name, with their current courses counted by status. */
export async function listTrainees(
  { db, actor, now }: ActorContext,
  { parkId, cursor, limit }: TraineeListQuery,
) {
  const rows = await queryRows<Trainee>(
    db,
    `SELECT id, display_name, role, (
         SELECT json_build_object(
           'expired', count(*) FILTER (WHERE expiry_status = 'expired'),
           'expiring', count(*) FILTER (WHERE expiry_status = 'expiring'),
           'valid', count(*) FILTER (WHERE expiry_status = 'valid'))
         FROM current_training_records, get_expiry_status(expires_on, $6) AS expiry_status
         WHERE member_id = members.id
       ) AS counts
     FROM members
     WHERE ${IS_TRAINEE_IN_SCOPE} AND status <> 'removed'
       AND ($7::text IS NULL OR (lower(display_name), id) > (lower($7), $8))
     ORDER BY lower(display_name), id LIMIT $9`,
    [...getScopeValues(actor, parkId), getParkDate(now), cursor?.sortKey, cursor?.id, limit + 1],
  );
  return toPage(rows, limit, trainee => trainee.displayName);
}
