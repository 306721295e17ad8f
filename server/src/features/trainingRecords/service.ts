import { randomUUID } from 'node:crypto';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { getParkDate } from '../../utils/time.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { requireExpiryInOrder } from '../documents/expiry.js';
import { sendExpiryReminders } from '../notifications/expiryReminders.js';
import { saveCertificate } from './certificates.js';
import {
  findIdenticalTrainingRecord,
  findTrainingRecord,
  lockMemberTraining,
  markTrainingRecordDeleted,
  type TrainingRecordFields,
  upsertTrainingRecord,
} from './queries.js';
import type {
  CreateTrainingBody,
  TrainingBatchBody,
  TrainingRecord,
  UpdateTrainingBody,
} from './schemas.js';
import { findVisibleTrainee, type VisibleTrainee } from './trainees.js';

const FIELD_LABELS = {
  course: 'course',
  completedOn: 'completion date',
  expiresOn: 'expiry date',
  documentId: 'certificate',
};

interface HeldRecord {
  record: TrainingRecord;
  holder: VisibleTrainee;
}

async function recordTrainingEvent(
  context: ActorContext,
  { record, holder }: HeldRecord,
  event: Pick<AuditEventInput, 'action' | 'detail'>,
) {
  await recordAuditEvent(context, {
    ...event,
    entityType: 'training_record',
    entityId: record.id,
    entityLabel: `${record.course}, ${record.memberName}`,
    // One of the holder's parks, so that only their managers can read the event.
    parkId: holder.parkIds.find(parkId => context.actor.parkIds.includes(parkId)) ?? null,
  });
}

export async function requireVisibleRecord(
  context: ActorContext,
  recordId: string,
): Promise<HeldRecord> {
  const record = await findTrainingRecord(context.db, recordId);
  const holder = record && (await findVisibleTrainee(context, record.memberId));
  if (!record || !holder) {
    throw createNotFoundError('training record');
  }
  return { record, holder };
}

async function lockEditableRecord(context: ActorContext, recordId: string): Promise<HeldRecord> {
  const { holder } = await requireVisibleRecord(context, recordId);
  requireManager(context.actor);
  await lockMemberTraining(context.db, holder.id);
  // The record may have changed while this transaction waited for the lock.
  return requireVisibleRecord(context, recordId);
}

async function applyChanges(
  context: ActorContext,
  before: TrainingRecordFields,
  { certificateFileId, documentId, ...changes }: UpdateTrainingBody,
): Promise<TrainingRecord> {
  const record = { ...before, ...changes };
  if (record.completedOn > getParkDate(context.now)) {
    throw createFieldError('completedOn', 'The completion date can’t be in the future.');
  }
  requireExpiryInOrder(record.completedOn, record.expiresOn, FIELD_LABELS.completedOn);
  record.documentId = await saveCertificate(context, record, { certificateFileId, documentId });
  const savedRecord = await upsertTrainingRecord(context.db, record, context.now);
  await sendExpiryReminders(context, [record.id]);
  return savedRecord;
}

export async function updateTrainingRecord(
  context: ActorContext,
  recordId: string,
  changes: UpdateTrainingBody,
): Promise<TrainingRecord> {
  const { record: before, holder } = await lockEditableRecord(context, recordId);
  const record = await applyChanges(context, before, changes);
  const detail = describeChanges(before, record, FIELD_LABELS);
  if (detail) {
    await recordTrainingEvent(context, { record, holder }, { action: 'updated', detail });
  }
  return record;
}

/** Repeating a member's course and dates returns their record, with any certificate added to it. */
export async function createTrainingRecord(
  context: ActorContext,
  { memberId, certificateFileId, documentId, ...details }: CreateTrainingBody,
  memberFieldName = 'memberId',
): Promise<{ record: TrainingRecord; isCreated: boolean }> {
  requireManager(context.actor);
  const holder = await findVisibleTrainee(context, memberId);
  if (!holder || holder.status === 'removed') {
    throw createFieldError(memberFieldName, 'Choose people who work at your parks.');
  }
  const fields = {
    id: randomUUID(),
    memberId,
    memberName: holder.displayName,
    expiresOn: null,
    documentId: null,
    ...details,
  };
  // Null would remove the certificate of a repeated record.
  const certificate = {
    certificateFileId: certificateFileId ?? undefined,
    documentId: documentId ?? undefined,
  };
  await lockMemberTraining(context.db, memberId);
  const repeated = await findIdenticalTrainingRecord(context.db, fields);
  if (repeated) {
    return {
      record: await updateTrainingRecord(context, repeated.id, certificate),
      isCreated: false,
    };
  }
  const record = await applyChanges(context, fields, certificate);
  await recordTrainingEvent(context, { record, holder }, { action: 'created' });
  return { record, isCreated: true };
}

export async function createTrainingBatch(
  context: ActorContext,
  { memberIds, ...details }: TrainingBatchBody,
): Promise<TrainingRecord[]> {
  const records = [];
  // A fixed order keeps two overlapping batches from deadlocking.
  for (const memberId of new Set(memberIds.toSorted())) {
    const { record } = await createTrainingRecord(context, { ...details, memberId }, 'memberIds');
    records.push(record);
  }
  return records;
}

export async function deleteTrainingRecord(context: ActorContext, recordId: string): Promise<void> {
  const held = await lockEditableRecord(context, recordId);
  await saveCertificate(context, held.record, { documentId: null });
  await markTrainingRecordDeleted(context.db, held.record, context.now);
  await recordTrainingEvent(context, held, { action: 'deleted' });
}
