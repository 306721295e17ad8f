import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import type { Job } from './schemas.js';

const EDITED_FIELD_LABELS = {
  title: 'title',
  description: 'details',
  priority: 'priority',
  dueAt: 'due date',
  moduleKey: 'module',
  assetId: 'asset',
  photoIds: 'photos',
};

export function auditJob(
  context: ActorContext,
  job: Job,
  action: AuditEventInput['action'],
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'job',
    entityId: job.id,
    entityLabel: job.title,
    parkId: job.parkId,
    detail,
  });
}

function auditStatusChange(context: ActorContext, before: Job, after: Job) {
  if (after.status === 'done') {
    return auditJob(context, after, 'completed');
  }
  if (before.status === 'done') {
    return auditJob(context, after, 'reopened');
  }
  const statusName = after.status === 'open' ? 'open' : 'in progress';
  return auditJob(context, after, 'updated', `Changed the status to ${statusName}.`);
}

export async function auditJobChanges(context: ActorContext, before: Job, after: Job) {
  const editDetail = describeChanges(before, after, EDITED_FIELD_LABELS);
  if (editDetail) {
    await auditJob(context, after, 'updated', editDetail);
  }
  if (after.assigneeId !== before.assigneeId) {
    await auditJob(context, after, 'assigned', `Assigned to ${after.assigneeName ?? 'no one'}.`);
  }
  if (after.status !== before.status) {
    await auditStatusChange(context, before, after);
  }
}
