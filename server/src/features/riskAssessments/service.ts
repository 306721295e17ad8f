import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '../../http/errors.js';
import { formatCalendarDate } from '../../utils/time.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { isManager, requireManager, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { sendExpiryReminders } from '../notifications/expiryReminders.js';
import {
  deleteDraftVersion,
  findRiskAssessment,
  insertRiskAssessment,
  lockRiskAssessment,
  markRiskAssessmentDeleted,
  upsertLatestVersion,
} from './queries.js';
import type {
  CreateRiskAssessmentBody,
  RiskAssessment,
  UpdateRiskAssessmentBody,
} from './schemas.js';

const FIELD_LABELS = { title: 'title', hazards: 'hazards', reviewOn: 'review date' };

function recordAssessmentEvent(
  context: ActorContext,
  action: AuditEventInput['action'],
  { id, title, parkId }: RiskAssessment,
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'risk_assessment',
    entityId: id,
    entityLabel: title,
    parkId,
    detail,
  });
}

/** Drafts are visible to managers only. */
export async function getVisibleRiskAssessment(
  { db, actor }: ActorContext,
  id: string,
  version?: number,
) {
  const assessment = await findRiskAssessment(db, id, {
    includesDrafts: isManager(actor),
    version,
  });
  return requireVisible(actor, assessment, 'risk assessment');
}

async function lockLatestVersion(context: ActorContext, id: string): Promise<RiskAssessment> {
  await lockRiskAssessment(context.db, id);
  const assessment = await getVisibleRiskAssessment(context, id);
  requireManager(context.actor);
  return assessment;
}

function createDraftFields({ actor, now }: ActorContext, version: number) {
  return {
    version,
    latestVersion: version,
    status: 'draft' as const,
    approvedBy: null,
    approvedByName: null,
    approvedAt: null,
    updatedByName: actor.displayName,
    updatedAt: now,
  };
}

async function saveDraft({ db }: ActorContext, draft: RiskAssessment): Promise<RiskAssessment> {
  await upsertLatestVersion(db, draft);
  return draft;
}

async function approveDraft(context: ActorContext, draft: RiskAssessment): Promise<RiskAssessment> {
  const { db, actor, now } = context;
  const { hazards, reviewOn, version } = draft;
  if (hazards.length === 0) {
    throw createFieldError('hazards', 'Add at least one hazard before approving.');
  }
  if (!reviewOn) {
    throw createFieldError('reviewOn', 'Choose a review date before approving.');
  }
  const assessment: RiskAssessment = {
    ...draft,
    status: 'approved',
    approvedBy: actor.userId,
    approvedByName: actor.displayName,
    approvedAt: now,
    approvedVersion: version,
    approvedReviewOn: reviewOn,
  };
  await upsertLatestVersion(db, assessment);
  const detail = `Version ${version}, to be reviewed by ${formatCalendarDate(reviewOn)}.`;
  await recordAssessmentEvent(context, 'approved', assessment, detail);
  await sendExpiryReminders(context, [assessment.id]);
  return assessment;
}

/** A repeated `clientId` returns the existing assessment, even a deleted one. */
export async function createRiskAssessment(
  context: ActorContext,
  { status, clientId, ...content }: CreateRiskAssessmentBody,
) {
  const id = randomUUID();
  const savedId = await insertRiskAssessment(context.db, { id, clientId, ...content }, context.now);
  if (savedId !== id) {
    const options = { includesDrafts: true, includesDeleted: true };
    const existing = await findRiskAssessment(context.db, savedId, options);
    return {
      assessment: requireVisible(context.actor, existing, 'risk assessment'),
      isCreated: false,
    };
  }
  const draft: RiskAssessment = {
    id,
    hazards: [],
    reviewOn: null,
    approvedVersion: null,
    approvedReviewOn: null,
    ...content,
    ...createDraftFields(context, 1),
  };
  await recordAssessmentEvent(context, 'created', draft);
  const saveVersion = status === 'approved' ? approveDraft : saveDraft;
  return { assessment: await saveVersion(context, draft), isCreated: true };
}

/** An approved version is never changed: an edit starts the next version, as a draft. */
export async function editRiskAssessment(
  context: ActorContext,
  id: string,
  { status, ...changes }: UpdateRiskAssessmentBody,
) {
  const latest = await lockLatestVersion(context, id);
  const version = latest.status === 'approved' ? latest.version + 1 : latest.version;
  const draft = { ...latest, ...changes, ...createDraftFields(context, version) };
  const detail = describeChanges(latest, draft, FIELD_LABELS);
  if (!detail && (status ?? latest.status) === latest.status) {
    return latest;
  }
  if (detail || status === 'draft') {
    await recordAssessmentEvent(context, 'updated', draft, detail ?? 'Started a draft.');
  }
  return status === 'approved' ? approveDraft(context, draft) : saveDraft(context, draft);
}

export async function discardDraft(context: ActorContext, id: string) {
  const latest = await lockLatestVersion(context, id);
  if (latest.status !== 'draft' || latest.approvedVersion === null) {
    throw new ApiError('conflict', 'There are no changes to an approved version to discard.');
  }
  await deleteDraftVersion(context.db, id);
  await recordAssessmentEvent(context, 'updated', latest, 'Discarded the draft.');
}

export async function deleteRiskAssessment(context: ActorContext, id: string) {
  const latest = await lockLatestVersion(context, id);
  await markRiskAssessmentDeleted(context.db, id, context.now);
  await recordAssessmentEvent(context, 'deleted', latest);
}
