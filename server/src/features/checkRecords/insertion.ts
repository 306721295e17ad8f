import { createParameters, joinConditions, type Bind } from '../../db/parameters.js';
import { prepareStatement, queryOptionalRow } from '../../db/query.js';
import { type AuditEventInput, buildAuditInsert } from '../audit/events.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { buildAttachableCondition } from '../files/attachments.js';
import { buildManagerNotificationInsert, type NewNotification } from '../notifications/queries.js';
import type { CheckRecord } from './schemas.js';
import { type NewCheckRecord, toFileOwner } from './submission.js';

// These follow a CTE named `record`, which is empty if the record was not inserted.
const IS_INSERTED = 'EXISTS (SELECT FROM record)';
const COMPLETE_TASK = `UPDATE tasks
  SET status = 'done', completed_record_id = record.id, completed_at = record.completed_at,
    completed_by_name = record.completed_by_name, has_failed = record.failed_count > 0,
    skip_reason = NULL, skipped_by = NULL, skipped_by_name = NULL, skipped_at = NULL
  FROM record WHERE tasks.id = record.task_id`;
const ATTACH_PHOTOS = `UPDATE files SET owner_type = 'check_record', owner_id = record.id
  FROM record WHERE files.id = ANY (record.photo_ids)`;

/** Links the jobs from this check that arrived before it. */
function buildJobUpdate({ clientId }: NewCheckRecord, bind: Bind): string {
  return `UPDATE maintenance_jobs AS jobs SET source_record_id = record.id
    FROM record
    WHERE source_record_client_id = ${bind(clientId)} AND source_record_id IS NULL
      AND (jobs.created_by, jobs.park_id) = (record.completed_by, record.park_id)
    RETURNING jobs.deleted_at`;
}

/**
 * Returns a condition that locks the task and photos, and holds if the task is unchanged and the
 * photos are attachable. A change of a task's status, times or check updates its `changed_xid`.
 */
function buildPrecondition(actor: Actor, record: NewCheckRecord, bind: Bind): string {
  const { taskId, taskChangedXid, photoIds } = record;
  return joinConditions([
    taskId !== null &&
      `EXISTS (SELECT FROM tasks WHERE id = ${bind(taskId)} AND changed_xid = ${bind(taskChangedXid)}
        FOR NO KEY UPDATE)`,
    photoIds.length > 0 && buildAttachableCondition(actor, toFileOwner(record), photoIds, bind),
  ]);
}

function buildRecordInsert(actor: Actor, record: NewCheckRecord, bind: Bind): string {
  const valuesByColumn = {
    id: record.id,
    park_id: record.parkId,
    module_key: record.moduleKey,
    task_id: record.taskId,
    due_at: record.dueAt,
    is_extra: record.isExtra,
    template_id: record.templateId,
    template_version: record.templateVersion,
    asset_id: record.assetId,
    title: record.title,
    answers: JSON.stringify(record.answers),
    failed_count: record.failedCount,
    note: record.note,
    photo_ids: record.photoIds,
    completed_by: record.completedBy,
    completed_by_name: record.completedByName,
    completed_at: record.completedAt,
    received_at: record.receivedAt,
    client_id: record.clientId,
  };
  return `INSERT INTO check_records (${Object.keys(valuesByColumn).join()})
    SELECT ${Object.values(valuesByColumn).map(bind).join()}
    WHERE ${buildPrecondition(actor, record, bind)}
    ON CONFLICT (completed_by, client_id) DO NOTHING
    RETURNING *`;
}

/**
 * Inserts `record`, its audit event and notifications, and updates its task, jobs and photos. One
 * statement is atomic without the round trips of a transaction. Writes nothing and returns
 * undefined if `clientId` is a repeat or the precondition fails.
 */
export async function insertCheckRecord(
  context: ActorContext,
  record: NewCheckRecord,
  auditEvent: AuditEventInput,
  managerNotification?: NewNotification,
): Promise<CheckRecord | undefined> {
  const { db, actor } = context;
  const { values, bind } = createParameters();
  const writes = [
    `record AS (${buildRecordInsert(actor, record, bind)})`,
    `completed_task AS (${COMPLETE_TASK})`,
    `linked_jobs AS (${buildJobUpdate(record, bind)})`,
    `audit_event AS (${buildAuditInsert(context, auditEvent, bind, IS_INSERTED)})`,
  ];
  if (record.photoIds.length > 0) {
    writes.push(`attached_photos AS (${ATTACH_PHOTOS})`);
  }
  if (managerNotification) {
    const insert = buildManagerNotificationInsert(context, managerNotification, bind, IS_INSERTED);
    writes.push(`manager_notifications AS (${insert})`);
  }
  const sql = `WITH ${writes.join()}
    SELECT EXISTS (SELECT FROM linked_jobs WHERE deleted_at IS NULL) AS has_job FROM record`;
  const row = await queryOptionalRow<{ hasJob: boolean }>(db, prepareStatement(sql), values);
  return row && { hasJob: row.hasJob, ...record };
}
