import { randomUUID } from 'node:crypto';
import { min } from 'date-fns';
import { createFieldError } from '../../http/errors.js';
import { MAX_PHOTO_COUNT } from '../../http/schemas.js';
import { formatDateAtTime, MAX_CLOCK_SKEW_MS } from '../../utils/time.js';
import { requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import type { FileOwner } from '../files/attachments.js';
import { requireNotCompleted } from '../tasks/messages.js';
import { getStartOfDay } from '../tasks/periods.js';
import { evaluateAnswers } from './evaluation.js';
import type { CheckRecord, CreateCheckRecordBody } from './schemas.js';
import {
  findParkAsset,
  findTaskWithVersion,
  findTemplateWithVersion,
  type SubmittedTask,
} from './submissionQueries.js';

export type NewCheckRecord = Omit<CheckRecord, 'hasJob'> & {
  /** The `changed_xid` that the record's task had when it was validated. */
  taskChangedXid?: string;
};

type Submission = CreateCheckRecordBody & { completedAt: Date };

/** The fields that a record takes from its task or template. */
type RecordSubject = Pick<
  NewCheckRecord,
  | 'parkId'
  | 'moduleKey'
  | 'taskId'
  | 'taskChangedXid'
  | 'dueAt'
  | 'isExtra'
  | 'templateId'
  | 'templateVersion'
  | 'assetId'
  | 'assetName'
  | 'title'
>;

interface Checklist {
  subject: RecordSubject;
  items: CheckItem[];
}

export function toFileOwner({ id, parkId }: NewCheckRecord): FileOwner {
  return { type: 'check_record', id, parkId };
}

function createVersionError() {
  return createFieldError('templateVersion', 'This version of the check doesn’t exist.');
}

/** An edit that adds a due time moves `availableAt` later, which an offline phone cannot know. */
function getAvailableAt(task: SubmittedTask, answeredVersion: number | undefined): Date {
  const wasEdited = answeredVersion !== undefined && answeredVersion < (task.templateVersion ?? 0);
  return wasEdited ? min([task.availableAt, getStartOfDay(task.dueAt, 0)]) : task.availableAt;
}

/** The skew allowance is for a slow phone clock. It never admits a task before `availableAt`. */
function requireAvailable(availableAt: Date, completedAt: Date, now: Date): void {
  if (min([now, completedAt.getTime() + MAX_CLOCK_SKEW_MS]) < availableAt) {
    throw createFieldError(
      'completedAt',
      `This check can’t be signed off before ${formatDateAtTime(availableAt)}.`,
    );
  }
}

async function resolveTaskChecklist(
  context: ActorContext,
  taskId: string,
  { templateVersion, completedAt, isExtra = false }: Submission,
): Promise<Checklist> {
  const foundTask = await findTaskWithVersion(context.db, taskId, templateVersion);
  const task = requireVisible(context.actor, foundTask, 'task');
  const { parkId, moduleKey, templateId, assetId, assetName, answeredVersion } = task;
  if (templateId && !answeredVersion) {
    throw createVersionError();
  }
  if (!isExtra) {
    requireNotCompleted(task);
    requireAvailable(getAvailableAt(task, templateVersion), completedAt, context.now);
  }
  const subject = {
    parkId,
    moduleKey,
    templateId,
    assetId,
    assetName,
    isExtra,
    taskId: isExtra ? null : taskId,
    taskChangedXid: task.changedXid,
    dueAt: isExtra ? null : task.dueAt,
    templateVersion: answeredVersion?.version ?? null,
    title: answeredVersion?.title ?? task.title,
  };
  return { subject, items: answeredVersion?.items ?? [] };
}

/** The template's current recurrence is not checked: it may have changed since the check. */
async function resolveOnDemandChecklist(
  { db, actor }: ActorContext,
  { templateId, templateVersion, assetId }: Submission,
): Promise<Checklist> {
  if (!templateId) {
    throw createFieldError('taskId', 'Choose the task or check that these answers are for.');
  }
  const template = await findTemplateWithVersion(db, templateId, templateVersion);
  const { parkId, moduleKey, answeredVersion } = requireVisible(actor, template, 'check');
  if (!answeredVersion) {
    throw createVersionError();
  }
  const asset = assetId ? await findParkAsset(db, assetId, parkId) : undefined;
  if (assetId && !asset) {
    throw createFieldError('assetId', 'Choose an asset at this park.');
  }
  const subject = {
    parkId,
    moduleKey,
    taskId: null,
    dueAt: null,
    isExtra: false,
    templateId,
    templateVersion: answeredVersion.version,
    assetId: assetId ?? null,
    assetName: asset?.name ?? null,
    title: answeredVersion.title,
  };
  return { subject, items: answeredVersion.items };
}

/** Validates and evaluates `body`. Writes and locks nothing. */
export async function prepareCheckRecord(
  context: ActorContext,
  body: CreateCheckRecordBody,
): Promise<NewCheckRecord> {
  const { actor, now } = context;
  const completedAt = min([body.completedAt ?? now, now]);
  const submission = { ...body, completedAt };
  const { items, subject } = body.taskId
    ? await resolveTaskChecklist(context, body.taskId, submission)
    : await resolveOnDemandChecklist(context, submission);

  const answers = evaluateAnswers(items, body.answers);
  const answerPhotoIds = answers.flatMap(answer => answer.photoIds ?? []);
  const photoIds = [...new Set([...answerPhotoIds, ...body.photoIds])];
  if (photoIds.length > MAX_PHOTO_COUNT) {
    throw createFieldError('photoIds', `Add up to ${MAX_PHOTO_COUNT} photos.`);
  }
  return {
    id: randomUUID(),
    answers,
    failedCount: answers.filter(answer => answer.failed).length,
    note: body.note,
    photoIds,
    completedBy: actor.userId,
    completedByName: actor.displayName,
    completedAt,
    receivedAt: now,
    clientId: body.clientId,
    ...subject,
  };
}
