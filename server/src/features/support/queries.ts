import { randomUUID } from 'node:crypto';
import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { Role, Session } from '../auth/actor.js';
import type {
  CreateMessageBody,
  CreateTicketBody,
  ListTicketsQuery,
  SupportMessage,
  SupportTicket,
} from './schemas.js';

/** The ticket's user. `email` is null once the account is deleted, the rest without a membership. */
export interface Requester {
  email: string | null;
  displayName: string | null;
  role: Role | null;
  organisationName: string | null;
}

export const TICKET_COLUMNS = `support_tickets.*,
  (SELECT json_agg(
     json_build_object('id', id, 'author', author, 'body', body,
       'at', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
     ORDER BY sequence_number)
   FROM support_messages WHERE ticket_id = support_tickets.id) AS messages,
  EXISTS (
    SELECT FROM notifications
    WHERE user_id = support_tickets.user_id AND target_id = support_tickets.id AND NOT read
  ) AS has_unread_reply`;

/** Returns up to `limit + 1` rows, latest message first. */
export function listTickets(db: Database, userId: string, { cursor, limit }: ListTicketsQuery) {
  return queryRows<SupportTicket>(
    db,
    `SELECT ${TICKET_COLUMNS} FROM support_tickets
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (last_message_at, id) < ($2, $3))
     ORDER BY last_message_at DESC, id DESC
     LIMIT $4`,
    [userId, cursor?.sortKey, cursor?.id, limit + 1],
  );
}

export function findTicket(db: Database, userId: string, ticketId: string) {
  return queryOptionalRow<SupportTicket>(
    db,
    `SELECT ${TICKET_COLUMNS} FROM support_tickets WHERE user_id = $1 AND id = $2`,
    [userId, ticketId],
  );
}

/** Returns the id of the new ticket, or of the one that already has `clientId`. */
export async function upsertTicket(
  db: Database,
  { userId, actor }: Pick<Session, 'userId' | 'actor'>,
  { subject, device, clientId }: CreateTicketBody,
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO support_tickets (user_id, org_id, subject, device, client_id, created_at,
       last_message_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6)
     ON CONFLICT (user_id, client_id) DO UPDATE SET client_id = excluded.client_id
     RETURNING id`,
    [userId, actor?.orgId, subject, device, clientId, now],
  );
  return id;
}

/** Also reopens the ticket. Resolves to false, and changes nothing, if `clientId` is repeated. */
export async function insertMessage(
  db: Database,
  ticketId: string,
  { author, body, clientId = randomUUID() }: CreateMessageBody & Pick<SupportMessage, 'author'>,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `WITH message AS (
       INSERT INTO support_messages (ticket_id, author, body, client_id, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (ticket_id, client_id) DO NOTHING
       RETURNING ticket_id
     )
     UPDATE support_tickets SET status = 'open', last_message_at = $5
     FROM message WHERE id = ticket_id`,
    [ticketId, author, body, clientId, now],
  );
  return rowCount === 1;
}

export async function updateTicketStatus(
  db: Database,
  ticketId: string,
  status: SupportTicket['status'],
) {
  await db.query('UPDATE support_tickets SET status = $2 WHERE id = $1', [ticketId, status]);
}

export function getRequester(db: Database, userId: string) {
  return queryRow<Requester>(
    db,
    `SELECT email, display_name, role, organisations.name AS organisation_name
     FROM users
     LEFT JOIN members ON user_id = users.id AND status = 'active'
     LEFT JOIN organisations ON organisations.id = org_id
     WHERE users.id = $1`,
    [userId],
  );
}
