import { ApiError } from '../../http/errors.js';
import { formatDateAtTime } from '../../utils/time.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireCreatorOrManager, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { requireAttachableFiles } from '../files/attachments.js';
import type { NewNotification } from '../notifications/queries.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import { formatCheckLabel } from '../tasks/messages.js';
import { reopenTask } from '../tasks/queries.js';
import { insertCheckRecord } from './insertion.js';
import { findCheckRecord, findCheckRecordByClientId, markCheckRecordDeleted } from './queries.js';
import type { CheckRecord, CreateCheckRecordBody } from './schemas.js';
import { type NewCheckRecord, prepareCheckRecord, toFileOwner } from './submission.js';

export const MAX_SUBMISSION_ATTEMPT_COUNT = 5;

function describeFailures({ failedCount }: NewCheckRecord): string {
  return `${failedCount} ${failedCount === 1 ? 'answer' : 'answers'} failed.`;
}

function createCheckEvent(
  record: NewCheckRecord,
  action: AuditEventInput['action'],
  detail?: string,
): AuditEventInput {
  return {
    action,
    entityType: 'check_record',
    entityId: record.id,
    entityLabel: formatCheckLabel(record),
    parkId: record.parkId,
    detail,
  };
}

function createFailureNotification(record: NewCheckRecord): NewNotification {
  return {
    kind: 'failed_check',
    targetType: 'check_record',
    targetId: record.id,
    parkId: record.parkId,
    moduleKey: record.moduleKey,
    title: `Check failed: ${formatCheckLabel(record)}`,
    body: `${describeFailures(record)} Signed off by ${record.completedByName}.`,
    deduplicationKey: `failed_check:${record.id}`,
  };
}

function saveCheckRecord(context: ActorContext, record: NewCheckRecord) {
  const hasFailed = record.failedCount > 0;
  const detail = hasFailed ? describeFailures(record) : undefined;
  const auditEvent = createCheckEvent(record, 'completed', detail);
  const notification = hasFailed ? createFailureNotification(record) : undefined;
  return insertCheckRecord(context, record, auditEvent, notification);
}

/**
 * Looks for a repeated `clientId`, a changed task or an unattachable photo only after an attempt is
 * refused or writes nothing, which saves a valid first submission those round trips.
 */
export async function submitCheckRecord(context: ActorContext, body: CreateCheckRecordBody) {
  const { db, actor } = context;
  for (let attemptIndex = 0; attemptIndex < MAX_SUBMISSION_ATTEMPT_COUNT; attemptIndex += 1) {
    let refusal: ApiError | undefined;
    try {
      const newRecord = await prepareCheckRecord(context, body);
      if (attemptIndex > 0) {
        await requireAttachableFiles(context, toFileOwner(newRecord), newRecord.photoIds);
      }
      const record = await saveCheckRecord(context, newRecord);
      if (record) {
        return { record, isCreated: true };
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      refusal = error;
    }

    const earlierRecord = await findCheckRecordByClientId(db, actor.userId, body.clientId);
    if (earlierRecord) {
      return { record: requireVisible(actor, earlierRecord, 'record'), isCreated: false };
    }
    if (refusal) {
      throw refusal;
    }
  }
  throw new Error(
    `Submission with clientId ${body.clientId} conflicted ${MAX_SUBMISSION_ATTEMPT_COUNT} times`,
  );
}

/** Reconciling removes the task again if it is a future one that its schedule no longer has. */
async function reopenRecordTask({ db, now }: ActorContext, record: CheckRecord) {
  const { parkId, taskId, templateId } = record;
  if (!taskId) {
    return;
  }
  await lockParkSchedule(db, parkId);
  await reopenTask(db, taskId);
  if (templateId) {
    await reconcileTasks(db, parkId, now, [templateId]);
  }
}

export async function deleteCheckRecord(context: ActorContext, recordId: string): Promise<void> {
  const { db, actor } = context;
  const record = requireVisible(actor, await findCheckRecord(db, recordId), 'record');
  requireCreatorOrManager(actor, record.completedBy);
  if (!(await markCheckRecordDeleted(context, recordId))) {
    return;
  }
  await reopenRecordTask(context, record);
  const detail = `Signed off by ${record.completedByName} on ${formatDateAtTime(record.completedAt)}.`;
  await recordAuditEvent(context, createCheckEvent(record, 'deleted', detail));
}
