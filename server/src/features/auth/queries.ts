import { type Database, prepareStatement, queryOptionalRow, queryRow } from '../../db/query.js';
import type { Session } from './actor.js';

export interface SignInState {
  codeHash: Buffer | null;
  expiresAt: Date | null;
  failureCount: number;
  lockedUntil: Date | null;
}

/** Creates the row for `email` if needed and locks it, so that parallel guesses run in turn. */
export function lockSignInState(db: Database, email: string) {
  return queryRow<SignInState>(
    db,
    `INSERT INTO sign_in_codes (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING code_hash, expires_at, failure_count, locked_until`,
    [email],
  );
}

export async function updateSignInState(db: Database, email: string, state: SignInState) {
  await db.query(
    `UPDATE sign_in_codes
     SET code_hash = $2, expires_at = $3, failure_count = $4, locked_until = $5
     WHERE email = $1`,
    [email, state.codeHash, state.expiresAt, state.failureCount, state.lockedUntil],
  );
}

/** Returns the id of the user with `email`, creating the user if there is none. */
export async function upsertUser(db: Database, email: string, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, now],
  );
  return id;
}

export async function insertSession(db: Database, tokenHash: Buffer, userId: string, now: Date) {
  await db.query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    now,
  ]);
}

export function findSession(db: Database, tokenHash: Buffer) {
  return queryOptionalRow<Session & { lastUsedAt: Date }>(
    db,
    prepareStatement(`SELECT sessions.token_hash, sessions.user_id, sessions.last_used_at, users.email,
       (SELECT json_build_object(
          'userId', members.user_id,
          'memberId', members.id,
          'orgId', members.org_id,
          'displayName', members.display_name,
          'role', members.role,
          'parkIds', ARRAY(
            SELECT parks.id FROM parks
            WHERE parks.org_id = members.org_id AND parks.deleted_at IS NULL
              AND (members.role = 'admin' OR parks.id = ANY (members.park_ids))))
        FROM members
        WHERE members.user_id = sessions.user_id AND members.status = 'active') AS actor
     FROM sessions
     JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1`),
    [tokenHash],
  );
}

export async function updateSessionLastUsed(db: Database, tokenHash: Buffer, now: Date) {
  await db.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, now]);
}

export async function deleteSession(db: Database, tokenHash: Buffer) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(db: Database, userId: string) {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/** Serialises changes to the memberships of `userId` until the transaction ends. */
export async function lockUser(db: Database, userId: string) {
  await db.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}
