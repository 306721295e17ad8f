import { type Database, queryRows } from '../../db/query.js';
import type { ExistingTask, TaskChanges } from './taskChanges.js';

const CURRENT_TEMPLATES = `check_templates template
  JOIN check_template_versions version
    ON version.template_id = template.id AND version.version = template.version`;

/** Returns each template's tasks due at or after its `minDueAt`, whatever their status. */
export function listExistingTasks(db: Database, ranges: { templateId: string; minDueAt: Date }[]) {
  return queryRows<ExistingTask>(
    db,
    `SELECT id, template_id, template_version, asset_id, status, due_on, due_at, available_at
     FROM unnest($1::uuid[], $2::timestamptz[]) AS input (template_id, min_due_at)
     JOIN tasks USING (template_id)
     WHERE due_at >= min_due_at`,
    [ranges.map(range => range.templateId), ranges.map(range => range.minDueAt)],
  );
}

async function removeTasks(db: Database, ids: string[]) {
  await db.query(`UPDATE tasks SET status = 'removed' WHERE id = ANY ($1) AND status = 'open'`, [
    ids,
  ]);
}

async function updateTasks(db: Database, updates: TaskChanges['updates']) {
  await db.query(
    `UPDATE tasks
     SET status = 'open', template_version = template.version, title = version.title,
       available_at = input.available_at,
       assignee_id = CASE status WHEN 'open' THEN assignee_id ELSE default_assignee_id END
     FROM unnest($1::uuid[], $2::timestamptz[]) AS input (id, available_at), ${CURRENT_TEMPLATES}
     WHERE tasks.id = input.id AND template.id = tasks.template_id
       AND status IN ('open', 'removed')`,
    [updates.map(update => update.id), updates.map(update => update.availableAt)],
  );
}

async function insertTasks(db: Database, tasks: TaskChanges['insertions']) {
  await db.query(
    `INSERT INTO tasks (park_id, module_key, template_id, template_version, title, assignee_id,
       asset_id, available_at, due_at)
     SELECT park_id, module_key, template.id, template.version, title, default_assignee_id,
       asset_id, available_at, due_at
     FROM ${CURRENT_TEMPLATES}
     JOIN unnest($1::uuid[], $2::uuid[], $3::timestamptz[], $4::timestamptz[])
       AS input (template_id, asset_id, available_at, due_at) ON input.template_id = template.id`,
    [
      tasks.map(task => task.templateId),
      tasks.map(task => task.assetId),
      tasks.map(task => task.availableAt),
      tasks.map(task => task.dueAt),
    ],
  );
}

/** Each statement checks the status again, so a task completed since it was read stays done. */
export async function applyTaskChanges(db: Database, changes: TaskChanges): Promise<void> {
  const { insertions, updates, removedIds } = changes;
  const changedIds = [...removedIds, ...updates.map(update => update.id)];
  if (changedIds.length > 0) {
    // Locking every row before the first write, in id order, avoids a deadlock with submissions.
    await db.query('SELECT FROM tasks WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [
      changedIds,
    ]);
    await removeTasks(db, removedIds);
    await updateTasks(db, updates);
  }
  if (insertions.length > 0) {
    await insertTasks(db, insertions);
  }
}

/** Moves future open tasks to the template's default assignee, except those assigned manually. */
export async function applyDefaultAssignee(
  db: Database,
  templateId: string,
  previousAssigneeId: string | null,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE tasks SET assignee_id = (SELECT default_assignee_id FROM check_templates WHERE id = $1)
     WHERE id = ANY (ARRAY(
       SELECT id FROM tasks
       WHERE template_id = $1 AND due_at > $3 AND status = 'open'
       ORDER BY id FOR NO KEY UPDATE
     )) AND assignee_id IS NOT DISTINCT FROM $2`,
    [templateId, previousAssigneeId, now],
  );
}
