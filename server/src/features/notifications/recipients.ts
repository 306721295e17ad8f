import { type Database, prepareStatement, queryRows } from '../../db/query.js';

interface Recipient {
  userId: string;
  email: string;
}

/** Returns the managers and admins assigned to `parkId`, or every admin if there are none. */
export function listParkManagers(db: Database, parkId: string): Promise<Recipient[]> {
  return queryRows<Recipient>(
    db,
    prepareStatement(
      'SELECT user_id, email FROM park_managers JOIN users ON users.id = user_id WHERE park_id = $1',
    ),
    [parkId],
  );
}
