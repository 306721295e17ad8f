import type { Task } from '../api/generatedApi';
import { groupBy } from './collections';
import { addCalendarDays, getParkDate, getParkInstant } from './time';

/** True until `task` is done, skipped or removed. */
export function isTaskOpen({ status }: Task): boolean {
  return status === 'open' || status === 'overdue';
}

/** Ignores the "overdue" status, which is only as recent as the last response. */
export function isTaskOverdue(task: Task, now: Date): boolean {
  return isTaskOpen(task) && Date.parse(task.dueAt) < now.getTime();
}

export function isTaskAvailable({ availableAt }: Task, now: Date): boolean {
  return Date.parse(availableAt) <= now.getTime();
}

/** A round is the tasks of one template that share a due time: one for each of its assets. */
export function getRoundKey({ id, templateId, dueAt }: Task): string {
  return `${templateId ?? id}:${dueAt}`;
}

/** Returns the park day of `now` as ISO instants, which compare as text with those of a task. */
export function getDayBounds(now: Date): { startsAt: string; endsAt: string } {
  const today = getParkDate(now);
  return {
    startsAt: getParkInstant(today).toISOString(),
    endsAt: getParkInstant(addCalendarDays(today, 1)).toISOString(),
  };
}

/** Returns a copy by due time, title and asset, with "Hot tub 2" before "Hot tub 10". */
export function sortTasks<Item extends Task>(tasks: Item[]): Item[] {
  return tasks
    .map(task => {
      const assetKey = task.assetName?.replace(/\d+/g, digits => digits.padStart(10, '0'));
      return {
        task,
        sortKey: [task.dueAt, task.title, assetKey, task.id].join('\n').toLowerCase(),
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ task }) => task);
}

/** Reverses the order of due times in a sorted list, and keeps the order within each. */
export function reverseDueTimes<Item>(items: Item[], getDueAt: (item: Item) => string): Item[] {
  return groupBy(items, getDueAt)
    .reverse()
    .flatMap(([, group]) => group);
}

export interface TaskCounts {
  openCount: number;
  doneCount: number;
  skippedCount: number;
}

export function countTasks(tasks: Task[]): TaskCounts {
  return {
    openCount: tasks.filter(isTaskOpen).length,
    doneCount: tasks.filter(task => task.status === 'done').length,
    skippedCount: tasks.filter(task => task.status === 'skipped').length,
  };
}

/**
 * Returns the task to offer after `current`: the next of its round, otherwise the first of today's
 * that `memberId` can start and that is not assigned to someone else.
 */
export function findNextTask<Item extends Task>(
  tasks: Item[],
  current: Item,
  memberId: string,
  now: Date,
): Item | undefined {
  const candidates = tasks.filter(
    task => task.id !== current.id && isTaskOpen(task) && isTaskAvailable(task, now),
  );
  const roundKey = getRoundKey(current);
  const round = sortTasks([current, ...candidates.filter(task => getRoundKey(task) === roundKey)]);
  if (round.length > 1) {
    return round[(round.indexOf(current) + 1) % round.length];
  }
  const { startsAt, endsAt } = getDayBounds(now);
  return sortTasks(candidates.filter(({ dueAt }) => dueAt >= startsAt && dueAt < endsAt)).find(
    task => (task.assigneeId ?? memberId) === memberId,
  );
}
