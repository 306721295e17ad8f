import { ApiError, createNotFoundError } from '../../http/errors.js';
import { formatDateAtTime } from '../../utils/time.js';
import { requireAssets } from '../assets/requireAssets.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager, requireVisible } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { requireAssignee } from '../members/assignees.js';
import type { Member } from '../members/schemas.js';
import { notifyOtherUsers } from '../notifications/service.js';
import { formatCheckLabel, requireNotCompleted } from './messages.js';
import { insertOneOffTask, lockTasks, markTaskRemoved, saveTask } from './queries.js';
import type { CreateTaskBody, Task, UpdateTaskBody } from './schemas.js';

const ONE_OFF_FIELD_LABELS = {
  title: 'title',
  moduleKey: 'module',
  dueAt: 'due time',
  assetId: 'asset',
};

export function requireTask(actor: Actor, task: Task | undefined): Task {
  if (task?.status === 'removed') {
    throw createNotFoundError('task');
  }
  return requireVisible(actor, task, 'task');
}

function requireOneOff(task: Task): void {
  if (task.templateId) {
    throw new ApiError('conflict', 'This task is part of a schedule. Edit its check, or skip it.');
  }
}

async function lockEditableTask({ db, actor, now }: ActorContext, taskId: string): Promise<Task> {
  const [lockedTask] = await lockTasks(db, [taskId], now);
  const task = requireTask(actor, lockedTask);
  requireManager(actor);
  requireNotCompleted(task);
  return task;
}

/** Validates the ids that `body` adds to a task, and returns the new assignee if there is one. */
async function resolveReferences(
  { db }: ActorContext,
  { parkId, assetId, assigneeId }: Pick<Task, 'parkId'> & Partial<Task>,
  body: UpdateTaskBody,
) {
  if (body.assetId && body.assetId !== assetId) {
    await requireAssets(db, parkId, [body.assetId], 'assetId');
  }
  return body.assigneeId && body.assigneeId !== assigneeId
    ? requireAssignee(db, parkId, body.assigneeId)
    : undefined;
}

function recordTaskEvent(
  context: ActorContext,
  task: Task,
  action: AuditEventInput['action'],
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'task',
    entityId: task.id,
    entityLabel: formatCheckLabel(task),
    parkId: task.parkId,
    detail,
  });
}

async function recordAssignment(context: ActorContext, task: Task, assignee: Member | undefined) {
  const { actor, now } = context;
  const detail = assignee ? `Assigned to ${assignee.displayName}.` : 'Removed the assignee.';
  await recordTaskEvent(context, task, 'assigned', detail);
  if (!assignee) {
    return;
  }
  await notifyOtherUsers(context, [assignee], {
    kind: 'assignment',
    targetType: 'task',
    targetId: task.id,
    parkId: task.parkId,
    moduleKey: task.moduleKey,
    title: `${actor.displayName} assigned you a task`,
    body: `${formatCheckLabel(task)}, due ${formatDateAtTime(task.dueAt)}`,
    deduplicationKey: `assignment:${task.id}:${now.getTime()}`,
  });
}

export async function createOneOffTask(context: ActorContext, body: CreateTaskBody): Promise<Task> {
  const assignee = await resolveReferences(context, { parkId: body.parkId }, body);
  const task = await insertOneOffTask(context.db, body, context.now);
  await recordTaskEvent(context, task, 'created');
  if (assignee) {
    await recordAssignment(context, task, assignee);
  }
  return task;
}

/** Any task can be assigned. Its other fields can change only if it is a one-off. */
export async function updateTask(context: ActorContext, taskId: string, body: UpdateTaskBody) {
  const before = await lockEditableTask(context, taskId);
  const merged = { ...before, ...body };
  const changeDetail = describeChanges(before, merged, ONE_OFF_FIELD_LABELS);
  if (changeDetail) {
    requireOneOff(before);
  }
  const assignee = await resolveReferences(context, before, body);
  const task = await saveTask(context.db, merged, context.now);
  if (changeDetail) {
    await recordTaskEvent(context, task, 'updated', changeDetail);
  }
  if (task.assigneeId !== before.assigneeId) {
    await recordAssignment(context, task, assignee);
  }
  return task;
}

export async function deleteOneOffTask(context: ActorContext, taskId: string): Promise<void> {
  const task = await lockEditableTask(context, taskId);
  requireOneOff(task);
  await markTaskRemoved(context.db, taskId);
  await recordTaskEvent(context, task, 'deleted');
}
