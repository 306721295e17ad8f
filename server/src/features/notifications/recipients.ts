import { type Database, queryRows } from '../../db/query.js';

export interface Recipient {
  userId: string;
  email: string;
}

/** Returns the managers and admins assigned to `parkId`, or every admin if there are none. */
export async function listParkManagers(db: Database, parkId: string): Promise<Recipient[]> {
  const candidates = await queryRows<Recipient & { isAssigned: boolean }>(
    db,
    `SELECT members.user_id, users.email, parks.id = ANY (members.park_ids) AS is_assigned
     FROM parks
     JOIN members ON members.org_id = parks.org_id AND members.status = 'active'
     JOIN users ON users.id = members.user_id
     WHERE parks.id = $1
       AND (members.role = 'admin'
         OR (members.role = 'manager' AND parks.id = ANY (members.park_ids)))`,
    [parkId],
  );
  const assignedManagers = candidates.filter(candidate => candidate.isAssigned);
  return assignedManagers.length > 0 ? assignedManagers : candidates;
}
