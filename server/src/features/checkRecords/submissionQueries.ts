import { type Database, prepareStatement, queryOptionalRow } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import type { Task } from '../tasks/schemas.js';
import { RECORD_COLUMNS } from './queries.js';
import type { CheckRecord } from './schemas.js';

/** The fields that a record takes from its task or template. */
export type RecordSubject = Pick<
  CheckRecord,
  | 'parkId'
  | 'moduleKey'
  | 'taskId'
  | 'dueAt'
  | 'isExtra'
  | 'templateId'
  | 'templateVersion'
  | 'assetId'
  | 'title'
>;

export type NewCheckRecord = RecordSubject &
  Pick<CheckRecord, 'answers' | 'note' | 'photoIds' | 'completedAt' | 'clientId'>;

export type SubmittedTask = Pick<
  Task,
  | 'parkId'
  | 'moduleKey'
  | 'templateId'
  | 'templateVersion'
  | 'assetId'
  | 'title'
  | 'availableAt'
  | 'dueAt'
  | 'completedAt'
  | 'completedByName'
>;

interface AnsweredVersion {
  /** Null if the requested version does not exist, and for a one-off task. */
  answeredVersion: { version: number; title: string; items: CheckItem[] } | null;
}

/** Locks the task, whatever its status. `version` defaults to the task's own. */
export function lockTaskWithVersion(db: Database, taskId: string, version?: number) {
  return queryOptionalRow<SubmittedTask & AnsweredVersion>(
    db,
    prepareStatement(`SELECT park_id, module_key, template_id, template_version, asset_id, title,
       available_at, due_at, completed_at, completed_by_name,
       (SELECT to_json(versions) FROM check_template_versions AS versions
        WHERE template_id = tasks.template_id AND version = coalesce($2, tasks.template_version))
         AS answered_version
     FROM tasks WHERE id = $1 FOR NO KEY UPDATE`),
    [taskId, version],
  );
}

/** Also returns a deleted template. `version` defaults to its latest. */
export function findTemplateWithVersion(db: Database, templateId: string, version?: number) {
  return queryOptionalRow<Pick<Task, 'parkId' | 'moduleKey'> & AnsweredVersion>(
    db,
    `SELECT park_id, module_key,
       (SELECT to_json(versions) FROM check_template_versions AS versions
        WHERE template_id = templates.id AND version = coalesce($2, templates.version))
         AS answered_version
     FROM check_templates AS templates WHERE id = $1`,
    [templateId, version],
  );
}

/** Also true for a deleted asset, which a phone may have checked while it was offline. */
export async function isAssetOfPark(db: Database, assetId: string, parkId: string) {
  const { rowCount } = await db.query('SELECT FROM assets WHERE id = $1 AND park_id = $2', [
    assetId,
    parkId,
  ]);
  return rowCount === 1;
}

/**
 * Inserts `record`, completes its task and links any job from it that arrived first. Returns
 * undefined if `clientId` is a repeat.
 */
export function insertCheckRecord({ db, actor, now }: ActorContext, record: NewCheckRecord) {
  return queryOptionalRow<CheckRecord>(
    db,
    prepareStatement(`WITH records AS (
       INSERT INTO check_records (park_id, module_key, task_id, due_at, is_extra, template_id,
         template_version, asset_id, title, answers, failed_count, note, photo_ids, completed_at,
         client_id, completed_by, completed_by_name, received_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
       ON CONFLICT (completed_by, client_id) DO NOTHING
       RETURNING *
     ), completed_task AS (
       UPDATE tasks
       SET status = 'done', completed_record_id = records.id, completed_at = records.completed_at,
         completed_by_name = records.completed_by_name, has_failed = records.failed_count > 0,
         skip_reason = NULL, skipped_by = NULL, skipped_by_name = NULL, skipped_at = NULL
       FROM records WHERE tasks.id = records.task_id
     ), linked_jobs AS (
       UPDATE maintenance_jobs AS jobs SET source_record_id = records.id
       FROM records
       WHERE source_record_client_id = $15 AND source_record_id IS NULL
         AND (jobs.created_by, jobs.park_id) = (records.completed_by, records.park_id)
     )
     SELECT ${RECORD_COLUMNS} FROM records`),
    [
      record.parkId,
      record.moduleKey,
      record.taskId,
      record.dueAt,
      record.isExtra,
      record.templateId,
      record.templateVersion,
      record.assetId,
      record.title,
      JSON.stringify(record.answers),
      record.answers.filter(answer => answer.failed).length,
      record.note,
      record.photoIds,
      record.completedAt,
      record.clientId,
      actor.userId,
      actor.displayName,
      now,
    ],
  );
}
