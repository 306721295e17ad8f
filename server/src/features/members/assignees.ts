import type { Database } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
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
