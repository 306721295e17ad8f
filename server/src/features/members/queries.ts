import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { Member } from './schemas.js';

const SELECT_MEMBERS = `
  SELECT members.id, org_id, user_id, email, display_name, role, park_ids, status,
    is_welcome_pending
  FROM members
  JOIN users ON users.id = members.user_id`;

type NewMember = Pick<Member, 'orgId' | 'userId' | 'displayName' | 'role' | 'parkIds' | 'status'>;

export async function insertMember(db: Database, member: NewMember, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO members (org_id, user_id, display_name, role, park_ids, status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [
      member.orgId,
      member.userId,
      member.displayName,
      member.role,
      member.parkIds,
      member.status,
      now,
    ],
  );
  return id;
}

export function findActiveMember(db: Database, userId: string) {
  return queryOptionalRow<Member>(
    db,
    `${SELECT_MEMBERS} WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
}

/** Returns those of `memberIds` who are active and can access `parkId`. */
export function listMembersWithParkAccess(db: Database, parkId: string, memberIds: string[]) {
  return queryRows<Member>(
    db,
    `${SELECT_MEMBERS}
     WHERE members.id = ANY ($2) AND status = 'active'
       AND org_id = (SELECT org_id FROM parks WHERE id = $1)
       AND (role = 'admin' OR $1 = ANY (park_ids))`,
    [parkId, memberIds],
  );
}

export async function addMemberPark(db: Database, memberId: string, parkId: string) {
  await db.query('UPDATE members SET park_ids = array_append(park_ids, $2) WHERE id = $1', [
    memberId,
    parkId,
  ]);
}

/** Activates the oldest invitation of `userId`, unless the user is already active somewhere. */
export async function acceptPendingInvitation(db: Database, userId: string) {
  await db.query(
    `UPDATE members SET status = 'active'
     WHERE status = 'invited'
       AND id = (SELECT id FROM members WHERE user_id = $1 AND status = 'invited'
                 ORDER BY created_at, id LIMIT 1)
       AND NOT EXISTS (SELECT FROM members WHERE user_id = $1 AND status = 'active')`,
    [userId],
  );
}
