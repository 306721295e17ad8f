import { createSelector } from '@reduxjs/toolkit';
import type { Task } from '../../api/generatedApi';
import type { ParkWork } from '../../store/slices/parkWorkSlice';
import type { RootState } from '../../store/store';
import { isTaskOpen } from '../../utils/tasks';
import { isNewerThan, selectOutboxItems } from '../selectors';
import { isTaskItem, listClosedTasks, type TaskOutboxItem } from '../taskItems';
import type { OutboxItem } from '../types';
import { selectParkWork } from './selectors';

/** A task as this phone knows it: with any sign-off or skip that its server copy may lack. */
export type LocalTask = Task & { outboxItem?: TaskOutboxItem };

export type LocalParkWork = Omit<ParkWork, 'tasks'> & { tasks: LocalTask[] };

function getTaskChanges(task: Task, item: TaskOutboxItem): Partial<Task> {
  if (item.status === 'refused' || task.status === 'done') {
    return {};
  }
  const submittedAt = new Date(item.submittedAt).toISOString();
  if (item.kind !== 'checkRecord') {
    return { status: 'skipped', skipReason: item.body.reason, skippedAt: submittedAt };
  }
  return {
    status: 'done',
    completedAt: item.body.completedAt ?? submittedAt,
    completedRecordId: item.result?.id ?? null,
    hasFailed: Boolean(item.result?.failedCount),
  };
}

/** Lays `items`, newest first, over `tasks` that were requested at `fetchedAt`. */
export function applyOutboxItems(
  tasks: Task[],
  items: OutboxItem[],
  fetchedAt: number | undefined,
): LocalTask[] {
  const latestItemByTaskId = new Map<string, TaskOutboxItem>();
  for (const item of [...items].reverse()) {
    if (isTaskItem(item) && isNewerThan(item, fetchedAt)) {
      listClosedTasks(item).forEach(task => latestItemByTaskId.set(task.id, item));
    }
  }
  return tasks
    .map(task => {
      const outboxItem = latestItemByTaskId.get(task.id);
      return outboxItem ? { ...task, ...getTaskChanges(task, outboxItem), outboxItem } : task;
    })
    .filter(task => task.status !== 'removed');
}

export const selectLocalParkWork = createSelector(
  selectParkWork,
  selectOutboxItems,
  (work, items): LocalParkWork | undefined =>
    work && { ...work, tasks: applyOutboxItems(work.tasks, items, work.fetchedAt) },
);

/** Every held task that is still to be done, in no order. */
export const selectOpenTasks = createSelector(
  (state: RootState) => state.parkWork,
  selectOutboxItems,
  (workByParkId, items) =>
    Object.values(workByParkId)
      .flatMap(work => applyOutboxItems(work.tasks, items, work.fetchedAt))
      .filter(isTaskOpen),
);
