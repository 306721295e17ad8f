import { addDays } from 'date-fns';
import type { Config } from '../../config.js';
import { type Database, queryOptionalRow } from '../../db/query.js';
import { generateToken, hashToken } from '../auth/sessions.js';
import { TICKET_COLUMNS } from './queries.js';
import type { SupportTicket } from './schemas.js';

export const LINK_LIFETIME_DAYS = 14;

export function getLinkUrl({ PUBLIC_URL }: Config, token: string): string {
  return `${PUBLIC_URL}/support/${token}`;
}

/** Returns the token of a new link to `ticketId`. Only its hash is stored. */
export async function createLink(db: Database, ticketId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db.query(
    'INSERT INTO support_links (token_hash, ticket_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), ticketId, addDays(now, LINK_LIFETIME_DAYS)],
  );
  return token;
}

/** Returns undefined if `token` is unknown or has expired. */
export function findLinkedTicket(db: Database, token: string, now: Date) {
  return queryOptionalRow<SupportTicket>(
    db,
    `SELECT ${TICKET_COLUMNS} FROM support_tickets
     WHERE id = (SELECT ticket_id FROM support_links WHERE token_hash = $1 AND expires_at > $2)`,
    [hashToken(token), now],
  );
}

/** Deletes the link if it has expired, and returns its ticket. */
export function deleteExpiredLink(db: Database, token: string, now: Date) {
  return queryOptionalRow<SupportTicket>(
    db,
    `WITH link AS (
       DELETE FROM support_links WHERE token_hash = $1 AND expires_at <= $2 RETURNING ticket_id
     )
     SELECT ${TICKET_COLUMNS} FROM support_tickets WHERE id = (SELECT ticket_id FROM link)`,
    [hashToken(token), now],
  );
}
