import type { OutboxItem, TaskReference } from './types';

export type TaskOutboxItem = OutboxItem<'checkRecord' | 'skip' | 'bulkSkip'>;

export function isTaskItem(item: OutboxItem): item is TaskOutboxItem {
  return item.kind === 'checkRecord' || item.kind === 'skip' || item.kind === 'bulkSkip';
}

/** Returns the tasks that `item` completes or skips. */
export function listClosedTasks(item: TaskOutboxItem): TaskReference[] {
  if (item.kind === 'bulkSkip') {
    return item.tasks;
  }
  return item.task ? [item.task] : [];
}
