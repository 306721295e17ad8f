import { ApiError } from '../../http/errors.js';
import { formatDateAtTime } from '../../utils/time.js';
import type { Task } from './schemas.js';

/** "Water test · Hot tub 14" */
export function formatCheckLabel({ title, assetName }: Pick<Task, 'title' | 'assetName'>): string {
  return assetName ? `${title} · ${assetName}` : title;
}

/** Throws a 409 that names who completed `task` and when. */
export function requireNotCompleted(task: Pick<Task, 'completedAt' | 'completedByName'>): void {
  const { completedAt, completedByName } = task;
  if (completedAt) {
    throw new ApiError(
      'task_already_completed',
      `${completedByName} already completed this check on ${formatDateAtTime(completedAt)}.`,
    );
  }
}
