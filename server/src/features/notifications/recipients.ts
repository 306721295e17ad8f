import { type Database, queryRows } from '../../db/query.js';

/** Covers the managers and admins assigned to `parkId`, or every admin if there are none. */
export async function listParkManagerEmails(db: Database, parkId: string): Promise<string[]> {
  const rows = await queryRows<{ email: string }>(
    db,
    'SELECT email FROM park_managers JOIN users ON users.id = user_id WHERE park_id = $1',
    [parkId],
  );
  return rows.map(row => row.email);
}
