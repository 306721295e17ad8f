import type { Database } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { listMembersWithParkAccess } from './queries.js';
import type { Member } from './schemas.js';

/** Returns the member, or throws a 422 on `fieldName` unless they can access `parkId`. */
export async function requireAssignee(
  db: Database,
  parkId: string,
  memberId: string,
  fieldName = 'assigneeId',
): Promise<Member> {
  const [member] = await listMembersWithParkAccess(db, parkId, [memberId]);
  if (!member) {
    throw createFieldError(fieldName, 'Choose someone who works at this park.');
  }
  return member;
}

/** Clears `memberId` from the template defaults, open tasks and unfinished jobs of `parkIds`. */
export async function unassignOpenWork(db: Database, memberId: string, parkIds: string[]) {
  if (parkIds.length === 0) {
    return;
  }
  // Waits for task generation, which would otherwise copy the old default assignee to new tasks.
  for (const parkId of parkIds.toSorted()) {
    await lockParkSchedule(db, parkId);
  }
  const values = [memberId, parkIds];
  await db.query(
    `UPDATE check_templates SET default_assignee_id = NULL
     WHERE default_assignee_id = $1 AND park_id = ANY ($2)`,
    values,
  );
  await db.query(
    `UPDATE tasks SET assignee_id = NULL
     WHERE id IN (
       SELECT id FROM tasks WHERE assignee_id = $1 AND park_id = ANY ($2) AND status = 'open'
       ORDER BY id FOR NO KEY UPDATE)`,
    values,
  );
  await db.query(
    `UPDATE maintenance_jobs SET assignee_id = NULL
     WHERE assignee_id = $1 AND park_id = ANY ($2) AND status <> 'done'`,
    values,
  );
}
