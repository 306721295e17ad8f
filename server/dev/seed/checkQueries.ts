import { type Database, queryRows } from '../../src/db/query.js';
import type { Actor } from '../../src/features/auth/actor.js';
import type { CheckAnswer } from '../../src/features/checkRecords/schemas.js';
import { getStartOfDay } from '../../src/features/tasks/periods.js';
import { TASK_COLUMNS } from '../../src/features/tasks/queries.js';
import type { SeedTask } from './checkAnswers.js';

interface TaskOutcome {
  taskId: string;
  actor: Actor;
  closedAt: Date;
}

export type Completion = TaskOutcome & { answers: CheckAnswer[] };
export type Skip = TaskOutcome & { reason: string };

const OUTCOMES = `jsonb_to_recordset($1) AS outcomes
  ("taskId" uuid, actor jsonb, "closedAt" timestamptz, answers jsonb, reason text)`;

/** Returns the available tasks that are due by the end of today, in the order they are done. */
export function listSeedTasks(db: Database, parkId: string, now: Date) {
  return queryRows<SeedTask>(
    db,
    `SELECT ${TASK_COLUMNS}, items, recurrence = 'daily' AS is_daily
     FROM tasks
     JOIN check_templates ON check_templates.id = tasks.template_id
     JOIN check_template_versions AS versions
       ON (versions.template_id, versions.version) = (tasks.template_id, tasks.template_version)
     LEFT JOIN assets ON assets.id = tasks.asset_id
     WHERE tasks.park_id = $2 AND status = 'open' AND available_at <= $1 AND due_at < $3
     ORDER BY due_at, tasks.title, sort_name`,
    [now, parkId, getStartOfDay(now, 1)],
  );
}

export async function insertCompletions(db: Database, completions: Completion[]) {
  await db.query(
    `WITH records AS (
       INSERT INTO check_records (park_id, module_key, task_id, due_at, template_id,
         template_version, asset_id, title, answers, failed_count, completed_by, completed_by_name,
         completed_at, received_at, client_id)
       SELECT park_id, module_key, id, due_at, template_id, template_version, asset_id, title,
         answers, jsonb_array_length(jsonb_path_query_array(answers, '$[*] ? (@.failed == true)')),
         (actor ->> 'userId')::uuid, actor ->> 'displayName', "closedAt", "closedAt",
         gen_random_uuid()
       FROM ${OUTCOMES} JOIN tasks ON tasks.id = "taskId"
       RETURNING *
     )
     UPDATE tasks
     SET (status, completed_record_id, completed_at, completed_by_name, has_failed) =
       ('done', records.id, records.completed_at, records.completed_by_name, failed_count > 0)
     FROM records WHERE tasks.id = records.task_id`,
    [JSON.stringify(completions)],
  );
}

export async function insertSkips(db: Database, skips: Skip[]) {
  await db.query(
    `UPDATE tasks
     SET (status, skip_reason, skipped_by, skipped_by_name, skipped_at) =
       ('skipped', reason, (actor ->> 'userId')::uuid, actor ->> 'displayName', "closedAt")
     FROM ${OUTCOMES} WHERE tasks.id = "taskId"`,
    [JSON.stringify(skips)],
  );
}
