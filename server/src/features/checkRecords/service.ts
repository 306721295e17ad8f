import { ApiError } from '../../http/errors.js';
import { formatDateAtTime } from '../../utils/time.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireCreatorOrManager, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import type { NewNotification } from '../notifications/queries.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import { formatCheckLabel } from '../tasks/messages.js';
import { reopenTask } from '../tasks/queries.js';
import { insertCheckRecord } from './insertion.js';
import { findCheckRecord, findCheckRecordByClientId, markCheckRecordDeleted } from './queries.js';
import type { CheckRecord, CreateCheckRecordBody } from './schemas.js';
import { type NewCheckRecord, prepareCheckRecord } from './submission.js';

const MAX_SUBMISSION_ATTEMPT_COUNT = 5;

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

/** Returns undefined if `insertCheckRecord` wrote nothing. */
async function createCheckRecord(context: ActorContext, body: CreateCheckRecordBody) {
  const record = await prepareCheckRecord(context, body);
  const hasFailed = record.failedCount > 0;
  const detail = hasFailed ? describeFailures(record) : undefined;
  const auditEvent = createCheckEvent(record, 'completed', detail);
  const notification = hasFailed ? createFailureNotification(record) : undefined;
  return insertCheckRecord(context, record, auditEvent, notification);
}

/**
 * Validates again if a concurrent request changed the task. Looks for an earlier record with this
 * `clientId` only after a conflict or a refusal, which saves a round trip.
 */
export async function submitCheckRecord(context: ActorContext, body: CreateCheckRecordBody) {
  const { db, actor } = context;
  const findEarlierRecord = () => findCheckRecordByClientId(db, actor.userId, body.clientId);

  for (let attemptIndex = 0; attemptIndex < MAX_SUBMISSION_ATTEMPT_COUNT; attemptIndex += 1) {
    const record = await createCheckRecord(context, body).catch(async (error: unknown) => {
      if (error instanceof ApiError && (await findEarlierRecord())) {
        return undefined;
      }
      throw error;
    });
    if (record) {
      return { record, isCreated: true };
    }
    const earlierRecord = await findEarlierRecord();
    if (earlierRecord) {
      return { record: requireVisible(actor, earlierRecord, 'record'), isCreated: false };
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
