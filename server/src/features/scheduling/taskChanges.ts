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

export interface PlannedTask extends Occurrence {
  templateId: string;
  templateVersion: number;
  assetId: string | null;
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

/** Done, skipped and overdue tasks are history, which generation never changes. */
function isHistory(task: ExistingTask, now: Date): boolean {
  return task.status === 'open' ? task.dueAt <= now : task.status !== 'removed';
}

/** Drops each substitute occurrence whose check already has a task in `history`. */
function omitRedundantTasks(plannedTasks: PlannedTask[], history: ExistingTask[]): PlannedTask[] {
  const datesBySeries = new Map<string, string[]>();
  for (const task of history) {
    const seriesKey = getSeriesKey(task);
    datesBySeries.set(seriesKey, [...(datesBySeries.get(seriesKey) ?? []), task.dueOn]);
  }
  return plannedTasks.filter(task => {
    const { replacedDate, dueOn } = task;
    return (
      replacedDate === undefined ||
      !datesBySeries.get(getSeriesKey(task))?.some(date => replacedDate <= date && date <= dueOn)
    );
  });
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
  const history = existingTasks.filter(task => isHistory(task, now));
  const unmatchedTasks = new Map(existingTasks.map(task => [getOccurrenceKey(task), task]));
  const insertions: TaskChanges['insertions'] = [];
  const updates: TaskChanges['updates'] = [];

  for (const plannedTask of omitRedundantTasks(plannedTasks, history)) {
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
    .filter(task => task.status === 'open' && !isHistory(task, now))
    .map(task => task.id);
  return { insertions, updates, removedIds };
}
