import { createNotFoundError } from '../../http/errors.js';
import { recordAuditEvent } from '../audit/events.js';
import { requireManager, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { formatCheckLabel, requireNotCompleted } from './messages.js';
import { lockTasks, markTasksSkipped, wasSkippedWithClientId } from './queries.js';
import type { SkipTaskBody, SkipTasksBody, Task } from './schemas.js';

/** Records one audit event per park. Each task row keeps who skipped it, when and why. */
async function skipOpenTasks(context: ActorContext, taskIds: string[], body: SkipTaskBody) {
  const skippedTasks = await markTasksSkipped(context, taskIds, body);
  const taskByParkId = new Map(skippedTasks.map(task => [task.parkId, task]));
  for (const [parkId, task] of taskByParkId) {
    const otherCount = skippedTasks.filter(skipped => skipped.parkId === parkId).length - 1;
    await recordAuditEvent(context, {
      action: 'skipped',
      entityType: 'task',
      entityId: task.id,
      entityLabel: formatCheckLabel(task) + (otherCount > 0 ? ` and ${otherCount} more` : ''),
      parkId,
      detail: body.reason,
    });
  }
  return skippedTasks;
}

/** A task that is already skipped or removed is returned unchanged, so the phone stops sending. */
export async function skipTask(
  context: ActorContext,
  taskId: string,
  body: SkipTaskBody,
): Promise<Task> {
  const { db, actor, now } = context;
  const [lockedTask] = await lockTasks(db, [taskId], now);
  const task = requireVisible(actor, lockedTask, 'task');
  const [skippedTask] = await skipOpenTasks(context, [taskId], body);
  if (!skippedTask && !(await wasSkippedWithClientId(db, taskId, body.clientId))) {
    requireNotCompleted(task);
  }
  return skippedTask ?? task;
}

/** Returns the number of tasks skipped. Those that are no longer open are left as they are. */
export async function skipTasks(context: ActorContext, { taskIds, ...skip }: SkipTasksBody) {
  const { db, actor, now } = context;
  const tasks = await lockTasks(db, taskIds, now);
  const visibleTasks = tasks.filter(task => actor.parkIds.includes(task.parkId));
  if (visibleTasks.length !== new Set(taskIds).size) {
    throw createNotFoundError('task');
  }
  requireManager(actor);
  return (await skipOpenTasks(context, taskIds, skip)).length;
}
