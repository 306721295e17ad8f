import { randomUUID } from 'node:crypto';
import { ApiError } from '../../http/errors.js';
import { requireCreatorOrManager, requirePark, requireVisible } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { requireAssignee } from '../members/assignees.js';
import type { Member } from '../members/schemas.js';
import { notifyOtherUsers } from '../notifications/service.js';
import { auditJob, auditJobChanges } from './history.js';
import { findJob, findJobByClientId, insertJob, markJobDeleted, saveJob } from './queries.js';
import { validateReferences } from './references.js';
import type { CreateJobBody, Job, JobDetail, UpdateJobBody } from './schemas.js';

export async function requireJob(
  { db, actor }: ActorContext,
  jobId: string,
  { shouldLock = false } = {},
): Promise<JobDetail> {
  return requireVisible(actor, await findJob(db, jobId, shouldLock), 'job');
}

async function notifyAssignee(context: ActorContext, job: Job, assignee?: Member) {
  const { actor, now } = context;
  if (!assignee) {
    return;
  }
  await notifyOtherUsers(context, [assignee], {
    kind: 'assignment',
    targetType: 'job',
    targetId: job.id,
    parkId: job.parkId,
    moduleKey: job.moduleKey,
    title: `${actor.displayName} assigned you ${job.priority === 'urgent' ? 'an urgent' : 'a'} job`,
    body: job.title,
    deduplicationKey: `assignment:${job.id}:${now.toISOString()}`,
  });
}

/** Validates the ids in `body`, and returns its assignee if it has one. */
async function resolveReferences({ db }: ActorContext, body: CreateJobBody) {
  await validateReferences(db, body.parkId, body);
  return body.assigneeId ? requireAssignee(db, body.parkId, body.assigneeId) : undefined;
}

/** A repeated `clientId` returns the existing job, even if `body` is no longer valid. */
export async function createJob(
  context: ActorContext,
  body: CreateJobBody,
): Promise<{ job: Job; isCreated: boolean }> {
  const { parkId, clientId = randomUUID() } = body;
  requirePark(context.actor, parkId);
  const assignee = await resolveReferences(context, body).catch(async (error: unknown) => {
    if (error instanceof ApiError && (await findJobByClientId(context, clientId))) {
      return undefined;
    }
    throw error;
  });

  const job = await insertJob(context, body, clientId);
  if (!job) {
    const existingJob = await findJobByClientId(context, clientId);
    return { job: requireVisible(context.actor, existingJob, 'job'), isCreated: false };
  }
  await attachFiles(context, { type: 'job', id: job.id, parkId }, job.photoIds);
  await auditJob(context, job, 'created');
  await notifyAssignee(context, job, assignee);
  return { job, isCreated: true };
}

/** Anyone at the park may change a job's status, take it if unassigned, or hand back their own. */
function isOpenToAnyMember(actor: Actor, job: Job, body: UpdateJobBody): boolean {
  const isActorOrNull = (memberId: string | null) => !memberId || memberId === actor.memberId;
  return (
    Object.keys(body).every(fieldName => fieldName === 'status' || fieldName === 'assigneeId') &&
    (body.assigneeId === undefined || [job.assigneeId, body.assigneeId].every(isActorOrNull))
  );
}

function getCompletion({ actor, now }: ActorContext, status: Job['status']) {
  return status === 'done'
    ? { completedByName: actor.displayName, completedAt: now }
    : { completedByName: null, completedAt: null };
}

export async function updateJob(
  context: ActorContext,
  jobId: string,
  body: UpdateJobBody,
): Promise<Job> {
  const { db, actor } = context;
  const before = await requireJob(context, jobId, { shouldLock: true });
  if (!isOpenToAnyMember(actor, before, body)) {
    requireCreatorOrManager(actor, before.createdBy);
  }
  const { parkId } = before;
  const { assigneeId, status = before.status } = body;
  await validateReferences(db, parkId, body);
  const newAssignee =
    assigneeId && assigneeId !== before.assigneeId
      ? await requireAssignee(db, parkId, assigneeId)
      : undefined;
  await attachFiles(context, { type: 'job', id: jobId, parkId }, body.photoIds ?? []);

  const completion = status === before.status ? {} : getCompletion(context, status);
  const after = await saveJob(db, { ...before, ...body, ...completion });
  await auditJobChanges(context, before, after);
  await notifyAssignee(context, after, newAssignee);
  return after;
}

export async function deleteJob(context: ActorContext, jobId: string): Promise<void> {
  const job = await requireJob(context, jobId, { shouldLock: true });
  requireCreatorOrManager(context.actor, job.createdBy);
  await markJobDeleted(context, jobId);
  await auditJob(context, job, 'deleted');
}
