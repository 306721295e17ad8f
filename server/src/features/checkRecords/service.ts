import { ApiError } from '../../http/errors.js';
import { formatDateAtTime } from '../../utils/time.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireCreatorOrManager, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { listParkManagers } from '../notifications/recipients.js';
import { notifyOtherUsers } from '../notifications/service.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import { formatCheckLabel } from '../tasks/messages.js';
import { reopenTask } from '../tasks/queries.js';
import { findCheckRecord, findCheckRecordByClientId, markCheckRecordDeleted } from './queries.js';
import type { CheckRecord, CreateCheckRecordBody } from './schemas.js';
import { prepareCheckRecord } from './submission.js';
import { insertCheckRecord, type NewCheckRecord } from './submissionQueries.js';

function describeFailures({ failedCount }: CheckRecord): string {
  return `${failedCount} ${failedCount === 1 ? 'answer' : 'answers'} failed.`;
}

function recordCheckEvent(
  context: ActorContext,
  record: CheckRecord,
  event: Pick<AuditEventInput, 'action' | 'detail'>,
) {
  return recordAuditEvent(context, {
    ...event,
    entityType: 'check_record',
    entityId: record.id,
    entityLabel: formatCheckLabel(record),
    parkId: record.parkId,
  });
}

async function notifyManagersOfFailure(context: ActorContext, record: CheckRecord) {
  const managers = await listParkManagers(context.db, record.parkId);
  await notifyOtherUsers(context, managers, {
    kind: 'failed_check',
    targetType: 'check_record',
    targetId: record.id,
    parkId: record.parkId,
    moduleKey: record.moduleKey,
    title: `Check failed: ${formatCheckLabel(record)}`,
    body: `${describeFailures(record)} Signed off by ${record.completedByName}.`,
    deduplicationKey: `failed_check:${record.id}`,
  });
}

/** Returns undefined if `clientId` is a repeat. */
async function createCheckRecord(context: ActorContext, newRecord: NewCheckRecord) {
  const record = await insertCheckRecord(context, newRecord);
  if (!record) {
    return undefined;
  }
  const hasFailed = record.failedCount > 0;
  await attachFiles(context, { ...record, type: 'check_record' }, record.photoIds);
  await recordCheckEvent(context, record, {
    action: 'completed',
    detail: hasFailed ? describeFailures(record) : undefined,
  });
  if (hasFailed) {
    await notifyManagersOfFailure(context, record);
  }
  return record;
}

/**
 * Looks for an earlier record with this `clientId` only after a conflict or a refusal, which
 * saves the first submission a round trip.
 */
export async function submitCheckRecord(context: ActorContext, body: CreateCheckRecordBody) {
  const { db, actor } = context;
  const findEarlierRecord = () => findCheckRecordByClientId(db, actor.userId, body.clientId);

  const newRecord = await prepareCheckRecord(context, body).catch(async (error: unknown) => {
    if (error instanceof ApiError && (await findEarlierRecord())) {
      return undefined;
    }
    throw error;
  });
  const record = newRecord && (await createCheckRecord(context, newRecord));
  return record
    ? { record, isCreated: true }
    : { record: requireVisible(actor, await findEarlierRecord(), 'record'), isCreated: false };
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
  await recordCheckEvent(context, record, {
    action: 'deleted',
    detail: `Signed off by ${record.completedByName} on ${formatDateAtTime(record.completedAt)}.`,
  });
}
