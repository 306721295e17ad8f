import { type Database, queryRows } from '../../db/query.js';

interface SummaryRecipient {
  email: string;
  /** The parks that the recipient manages, by name. */
  parks: { id: string; name: string }[];
}

/** Resolves to true for exactly one caller per `date`. */
export async function claimSummaryRun(db: Database, date: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'INSERT INTO summary_runs (run_on) VALUES ($1) ON CONFLICT DO NOTHING',
    [date],
  );
  return rowCount === 1;
}

export function listSummaryRecipients(db: Database) {
  return queryRows<SummaryRecipient>(
    db,
    `SELECT email,
       json_agg(json_build_object('id', parks.id, 'name', name) ORDER BY lower(name)) AS parks
     FROM park_managers
     JOIN users ON users.id = user_id AND wants_summary_email
     JOIN parks ON parks.id = park_id
     GROUP BY users.id`,
  );
}

/** Counts each park's overdue tasks by title, longest overdue first. */
export function countOverdueTasksByTitle(db: Database, now: Date) {
  return queryRows<{ parkId: string; title: string; taskCount: number; firstDueOn: string }>(
    db,
    `SELECT park_id, title, count(*) AS task_count, min(due_on) AS first_due_on
     FROM tasks
     WHERE status = 'open' AND due_at < $1
       AND park_id IN (SELECT id FROM parks WHERE deleted_at IS NULL)
     GROUP BY park_id, title
     ORDER BY first_due_on, title`,
    [now],
  );
}
