import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import type { CreateTaskBody, SkipTaskBody, Task } from './schemas.js';

/** Selects a Task from a relation named `tasks`. Parameter $1 must be the current time. */
export const TASK_COLUMNS = `
  tasks.id, tasks.park_id, tasks.module_key, tasks.template_id, tasks.template_version,
  tasks.asset_id, (SELECT name FROM assets WHERE id = tasks.asset_id) AS asset_name,
  tasks.title, tasks.available_at, tasks.due_at, tasks.assignee_id,
  (SELECT display_name FROM members WHERE id = tasks.assignee_id) AS assignee_name,
  CASE WHEN tasks.status = 'open' AND tasks.due_at < $1 THEN 'overdue' ELSE tasks.status END
    AS status,
  tasks.completed_record_id, tasks.completed_at, tasks.completed_by_name, tasks.has_failed,
  tasks.skip_reason, tasks.skipped_by_name, tasks.skipped_at`;

const SELECT_TASK = `SELECT ${TASK_COLUMNS} FROM tasks WHERE id = $2`;

/** Also returns a removed task. */
export function findTask(db: Database, taskId: string, now: Date) {
  return queryOptionalRow<Task>(db, SELECT_TASK, [now, taskId]);
}

/** Locks in id order, so that two bulk writes cannot deadlock. Also returns removed tasks. */
export function lockTasks(db: Database, taskIds: string[], now: Date) {
  return queryRows<Task>(
    db,
    `SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ANY ($2) ORDER BY id FOR NO KEY UPDATE`,
    [now, taskIds],
  );
}

export function insertOneOffTask(db: Database, task: CreateTaskBody, now: Date) {
  return queryRow<Task>(
    db,
    `INSERT INTO tasks (available_at, park_id, module_key, title, due_at, asset_id, assignee_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${TASK_COLUMNS}`,
    [now, task.parkId, task.moduleKey, task.title, task.dueAt, task.assetId, task.assigneeId],
  );
}

/** A new due time gets its own reminder and overdue alert. */
export function saveTask(db: Database, task: Task, now: Date) {
  return queryRow<Task>(
    db,
    `UPDATE tasks
     SET module_key = $3, title = $4, due_at = $5, asset_id = $6, assignee_id = $7,
       is_reminder_sent = is_reminder_sent AND due_at = $5,
       is_overdue_alert_sent = is_overdue_alert_sent AND due_at = $5
     WHERE id = $2
     RETURNING ${TASK_COLUMNS}`,
    [now, task.id, task.moduleKey, task.title, task.dueAt, task.assetId, task.assigneeId],
  );
}

export async function markTaskRemoved(db: Database, taskId: string) {
  await db.query(`UPDATE tasks SET status = 'removed' WHERE id = $1`, [taskId]);
}

/** Skips those of `taskIds` that are open, and returns them. A repeated `clientId` skips none. */
export function markTasksSkipped(
  { db, actor, now }: ActorContext,
  taskIds: string[],
  { reason, clientId }: SkipTaskBody,
) {
  return queryRows<Task>(
    db,
    `UPDATE tasks
     SET status = 'skipped', skipped_at = $1, skip_reason = $3, skipped_by = $4,
       skipped_by_name = $5, skip_client_id = $6
     WHERE id = ANY ($2) AND status = 'open' AND (skip_client_id = $6) IS NOT TRUE
     RETURNING ${TASK_COLUMNS}`,
    [now, taskIds, reason, actor.userId, actor.displayName, clientId],
  );
}

export async function wasSkippedWithClientId(db: Database, taskId: string, clientId?: string) {
  const { rowCount } = await db.query('SELECT FROM tasks WHERE id = $1 AND skip_client_id = $2', [
    taskId,
    clientId,
  ]);
  return rowCount === 1;
}

export async function reopenTask(db: Database, taskId: string) {
  await db.query(
    `UPDATE tasks
     SET status = 'open', completed_record_id = NULL, completed_at = NULL,
       completed_by_name = NULL, has_failed = false
     WHERE id = $1`,
    [taskId],
  );
}
