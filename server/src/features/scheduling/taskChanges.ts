import { groupBy } from '../../utils/collections.js';
import type { Occurrence } from './occurrences.js';

export interface ExistingTask {
  id: string;
  templateId: string;
  templateVersion: number;
  assetId: string | null;
  status: 'open' | 'done' | 'skipped' | 'removed';
  dueOn: string;
  dueAt: Date;
  availableAt: Date;
}

interface PlannedTask extends Occurrence {
  templateId: string;
  templateVersion: number;
  assetId: string | null;
  /** The number of due times that the template has on each scheduled date. */
  dueTimeCount: number;
}

export interface TaskChanges {
  insertions: PlannedTask[];
  /** Tasks to reopen, or to move to the template's current version. */
  updates: { id: string; availableAt: Date }[];
  removedIds: string[];
}

function getSeriesKey(task: ExistingTask | PlannedTask): string {
  return `${task.templateId}/${task.assetId}`;
}

function getOccurrenceKey(task: ExistingTask | PlannedTask): string {
  return `${getSeriesKey(task)}/${task.dueAt.getTime()}`;
}

function getDayKey(task: ExistingTask | PlannedTask): string {
  return `${getSeriesKey(task)}/${task.dueOn}`;
}

/** Done, skipped and overdue tasks are history, which generation never changes. */
function isHistory(task: ExistingTask, now: Date): boolean {
  return task.status === 'open' ? task.dueAt <= now : task.status !== 'removed';
}

function isUpcoming(task: ExistingTask, now: Date): boolean {
  return task.status === 'open' && task.dueAt > now;
}

/**
 * Drops each substitute occurrence whose check is already in the history, unless the check has
 * several due times and one of that date's tasks is still open.
 */
function omitRedundantTasks(plannedTasks: PlannedTask[], existingTasks: ExistingTask[], now: Date) {
  const history = existingTasks.filter(task => isHistory(task, now));
  const historyBySeries = groupBy(history, getSeriesKey);
  const openDayKeys = new Set(existingTasks.filter(task => isUpcoming(task, now)).map(getDayKey));
  return plannedTasks.filter(task => {
    const { replacedDate, dueOn, dueTimeCount } = task;
    if (replacedDate === undefined) {
      return true;
    }
    const pastTaskCount = (historyBySeries.get(getSeriesKey(task)) ?? []).filter(
      pastTask => replacedDate <= pastTask.dueOn && pastTask.dueOn <= dueOn,
    ).length;
    return (
      pastTaskCount === 0 || (pastTaskCount < dueTimeCount && openDayKeys.has(getDayKey(task)))
    );
  });
}

/**
 * Drops the earliest new occurrences of a date that would otherwise exceed `dueTimeCount`, so that
 * changing a due time does not repeat a check that is already done, skipped or overdue.
 */
function omitSurplusTasks(plannedTasks: PlannedTask[], existingTasks: ExistingTask[], now: Date) {
  const plannedKeys = new Set(plannedTasks.map(getOccurrenceKey));
  const retainedTasks = existingTasks.filter(
    task =>
      isHistory(task, now) || (task.status === 'open' && plannedKeys.has(getOccurrenceKey(task))),
  );
  const retainedKeys = new Set(retainedTasks.map(getOccurrenceKey));
  const retainedByDay = groupBy(retainedTasks, getDayKey);
  const newTasks = plannedTasks.filter(task => !retainedKeys.has(getOccurrenceKey(task)));
  const surplusTasks = new Set(
    [...groupBy(newTasks, getDayKey)].flatMap(([dayKey, dayTasks]) => {
      const taskCount = dayTasks.length + (retainedByDay.get(dayKey)?.length ?? 0);
      return dayTasks.filter((task, index) => index < taskCount - task.dueTimeCount);
    }),
  );
  return plannedTasks.filter(task => !surplusTasks.has(task));
}

function isUpToDate(task: ExistingTask, plannedTask: PlannedTask): boolean {
  return (
    task.status === 'open' &&
    task.templateVersion === plannedTask.templateVersion &&
    task.availableAt.getTime() === plannedTask.availableAt.getTime()
  );
}

/** Returns the writes that make the future open tasks equal to `plannedTasks`. */
export function computeTaskChanges(
  plannedTasks: PlannedTask[],
  existingTasks: ExistingTask[],
  now: Date,
): TaskChanges {
  const requiredTasks = omitSurplusTasks(
    omitRedundantTasks(plannedTasks, existingTasks, now),
    existingTasks,
    now,
  );
  const unmatchedTasks = new Map(existingTasks.map(task => [getOccurrenceKey(task), task]));
  const insertions: TaskChanges['insertions'] = [];
  const updates: TaskChanges['updates'] = [];

  for (const plannedTask of requiredTasks) {
    const key = getOccurrenceKey(plannedTask);
    const task = unmatchedTasks.get(key);
    unmatchedTasks.delete(key);
    if (!task) {
      insertions.push(plannedTask);
    } else if (!isHistory(task, now) && !isUpToDate(task, plannedTask)) {
      updates.push({ id: task.id, availableAt: plannedTask.availableAt });
    }
  }

  const removedIds = [...unmatchedTasks.values()]
    .filter(task => isUpcoming(task, now))
    .map(task => task.id);
  return { insertions, updates, removedIds };
}
