import {
  type Database,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../db/query.js';
import type { Member } from './schemas.js';

// pg parses JSON several times faster than an array.
export const MEMBER_COLUMNS = `members.id, org_id, user_id, display_name, role,
  to_json(park_ids) AS park_ids, status, is_welcome_pending, invited_at,
  (SELECT email FROM users WHERE id = user_id) AS email`;

const SELECT_MEMBERS = `SELECT ${MEMBER_COLUMNS} FROM members`;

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

export function findMember(db: Database, orgId: string, memberId: string) {
  return queryOptionalRow<Member>(db, `${SELECT_MEMBERS} WHERE org_id = $1 AND members.id = $2`, [
    orgId,
    memberId,
  ]);
}

/** The row lock stops an invitation from being accepted until the transaction ends. */
export function lockMember(db: Database, orgId: string, memberId: string) {
  return queryOptionalRow<Member>(
    db,
    `${SELECT_MEMBERS} WHERE org_id = $1 AND members.id = $2 FOR NO KEY UPDATE`,
    [orgId, memberId],
  );
}

export function findMemberByUser(db: Database, orgId: string, userId: string) {
  return queryOptionalRow<Member>(db, `${SELECT_MEMBERS} WHERE org_id = $1 AND user_id = $2`, [
    orgId,
    userId,
  ]);
}

export async function updateMember(db: Database, member: Member) {
  const { id, displayName, role, parkIds, status, isWelcomePending, invitedAt } = member;
  await db.query(
    `UPDATE members
     SET display_name = $2, role = $3, park_ids = $4, status = $5, is_welcome_pending = $6,
       invited_at = $7
     WHERE id = $1`,
    [id, displayName, role, parkIds, status, isWelcomePending, invitedAt],
  );
}

/** Counts the active members of the organisation other than `member`. */
export function countOtherMembers(db: Database, member: Member) {
  return queryRow<{ memberCount: number; adminCount: number }>(
    db,
    `SELECT count(*) AS member_count, count(*) FILTER (WHERE role = 'admin') AS admin_count
     FROM members
     WHERE org_id = $1 AND id <> $2 AND status = 'active'`,
    [member.orgId, member.id],
  );
}

export async function markAllMembersRemoved(db: Database, orgId: string) {
  await db.query("UPDATE members SET status = 'removed' WHERE org_id = $1", [orgId]);
}

/** Returns those of `memberIds` who are active and can access `parkId`. */
export function listMembersWithParkAccess(db: Database, parkId: string, memberIds: string[]) {
  return queryRows<Member>(
    db,
    prepareStatement(`${SELECT_MEMBERS}
     WHERE members.id = ANY ($2) AND status = 'active'
       AND org_id = (SELECT org_id FROM parks WHERE id = $1)
       AND (role = 'admin' OR $1 = ANY (park_ids))`),
    [parkId, memberIds],
  );
}

export async function addMemberPark(db: Database, memberId: string, parkId: string) {
  await db.query('UPDATE members SET park_ids = array_append(park_ids, $2) WHERE id = $1', [
    memberId,
    parkId,
  ]);
}

export async function removeParkFromMembers(db: Database, orgId: string, parkId: string) {
  await db.query(
    `UPDATE members SET park_ids = array_remove(park_ids, $2)
     WHERE org_id = $1 AND $2 = ANY (park_ids)`,
    [orgId, parkId],
  );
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
