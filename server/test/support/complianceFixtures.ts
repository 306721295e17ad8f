import { queryRows } from '../../src/db/query.js';
import { pool } from './testServer.js';

/** Inserts tasks in any state in one statement. By default each is open and was due yesterday. */
export function insertTaskRows(parkId, tasks, db = pool) {
  const defaults = { parkId, moduleKey: 'fire', status: 'open', dueAt: '2027-07-15T09:00:00Z' };
  return queryRows(
    db,
    `INSERT INTO tasks (park_id, module_key, title, available_at, due_at, status, completed_at,
       has_failed)
     SELECT "parkId", "moduleKey", 'Check', "dueAt", "dueAt", status,
       CASE WHEN status = 'done' THEN coalesce("completedAt", "dueAt") END, "hasFailed" IS TRUE
     FROM json_to_recordset($1) AS task ("parkId" uuid, "moduleKey" text, "dueAt" timestamptz,
       status text, "completedAt" timestamptz, "hasFailed" boolean)
     RETURNING *`,
    [JSON.stringify(tasks.map(task => ({ ...defaults, ...task })))],
  );
}
