import { createHash, randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Request } from 'express';
import type { Database } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import type { Session } from './actor.js';
import { findSession, insertSession, updateSessionLastUsed } from './queries.js';

const TOKEN_BYTE_COUNT = 32;
export const IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
/** `last_used_at` is written at most this often, so that most requests authenticate read-only. */
const LAST_USED_RESOLUTION_MS = millisecondsInHour;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await insertSession(db, hashToken(token), userId, now);
  return token;
}

export async function authenticateRequest(
  db: Database,
  request: Request,
  now: Date,
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token ? await findSession(db, hashToken(token)) : undefined;
  const idleMs = session ? now.getTime() - session.lastUsedAt.getTime() : Infinity;
  if (!session || idleMs > IDLE_TIMEOUT_MS) {
    throw new ApiError('unauthenticated', 'You’ve been signed out. Please sign in again.');
  }
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await updateSessionLastUsed(db, session.tokenHash, now);
  }
  return session;
}
