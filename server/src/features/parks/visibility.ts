import type { ActorContext } from '../auth/actor.js';

/**
 * A condition on `parks` for records that outlive their park: an admin also sees deleted parks.
 * $1 to $3 come from getParkVisibilityValues.
 */
export const IS_PARK_VISIBLE = 'parks.org_id = $1 AND (parks.id = ANY ($2) OR $3)';

export function getParkVisibilityValues({ actor }: ActorContext) {
  return [actor.orgId, actor.parkIds, actor.role === 'admin'];
}
