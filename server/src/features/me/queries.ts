import { type Database, prepareStatement, queryRow } from '../../db/query.js';
import { MEMBER_COLUMNS } from '../members/queries.js';
import type { Member } from '../members/schemas.js';

interface Preferences {
  wantsSummaryEmail: boolean;
}

interface Profile extends Member, Preferences {
  organisationName: string;
  organisationCreatedAt: Date;
}

/** Reads a member with their preferences and organisation in one round trip. */
export function getProfile(db: Database, memberId: string) {
  return queryRow<Profile>(
    db,
    prepareStatement(`SELECT ${MEMBER_COLUMNS}, wants_summary_email, organisations.name AS organisation_name,
       organisations.created_at AS organisation_created_at
     FROM members
     JOIN users ON users.id = members.user_id
     JOIN organisations ON organisations.id = members.org_id
     WHERE members.id = $1`),
    [memberId],
  );
}

export function getPreferences(db: Database, userId: string) {
  return queryRow<Preferences>(db, 'SELECT wants_summary_email FROM users WHERE id = $1', [userId]);
}

export async function updatePreferences(db: Database, userId: string, preferences: Preferences) {
  await db.query('UPDATE users SET wants_summary_email = $2 WHERE id = $1', [
    userId,
    preferences.wantsSummaryEmail,
  ]);
}

/** Erases `email`, pending invitations and notifications. The user row stays for its records. */
export async function eraseUser(db: Database, userId: string, email: string) {
  await db.query('UPDATE users SET email = NULL WHERE id = $1', [userId]);
  await db.query(
    "UPDATE members SET status = 'removed' WHERE user_id = $1 AND status = 'invited'",
    [userId],
  );
  await db.query('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await db.query("DELETE FROM rate_limits WHERE split_part(key, ':', -1) = $1", [email]);
}
