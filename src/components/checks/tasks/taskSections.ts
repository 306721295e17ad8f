import type { TemplateSummary } from '../../../api/generatedApi';
import { t } from '../../../i18n';
import type { LocalParkWork, LocalTask } from '../../../sync/parkWork/localTasks';
import { groupBy } from '../../../utils/collections';
import {
  getDayBounds,
  getRoundKey,
  isTaskOpen,
  reverseDueTimes,
  sortTasks,
} from '../../../utils/tasks';
import { formatTime } from '../../../utils/time';
import type { ListSection } from '../../common/GroupedList';

const MIN_FOLDED_ROUND_SIZE = 4;

/** One row: a task, or a folded round of which `task` is the first. */
export interface TaskEntry {
  id: string;
  task: LocalTask;
  tasks: LocalTask[];
}

export interface OnDemandEntry {
  id: string;
  parkId: string;
  template: TemplateSummary;
}

export type WorkEntry = TaskEntry | OnDemandEntry;

interface DayPlan {
  /** Most recent first, as is `finished`. */
  overdue: TaskEntry[];
  dueSections: ListSection<TaskEntry>[];
  finished: TaskEntry[];
}

function toEntries(tasks: LocalTask[], shouldFoldRounds: boolean): TaskEntry[] {
  return groupBy(sortTasks(tasks), getRoundKey).flatMap(([roundKey, round]) =>
    round[0] && shouldFoldRounds && round.length >= MIN_FOLDED_ROUND_SIZE
      ? { id: roundKey, task: round[0], tasks: round }
      : round.map(task => ({ id: task.id, task, tasks: [task] })),
  );
}

/** Arranges the tasks that are due by the end of the park day of `now`. */
export function buildDayPlan(tasks: LocalTask[], now: Date, shouldFoldRounds = true): DayPlan {
  const { startsAt, endsAt } = getDayBounds(now);
  const nowText = now.toISOString();
  const isUnsent = ({ outboxItem }: LocalTask) => outboxItem && outboxItem.status !== 'sent';
  const isCurrent = (task: LocalTask) =>
    task.dueAt >= startsAt ||
    isTaskOpen(task) ||
    (task.completedAt ?? task.skippedAt ?? '') >= startsAt;

  // A row that is waiting to be sent keeps its position until its due time.
  function getState({ task, tasks: round }: TaskEntry) {
    if (task.dueAt < nowText) {
      return round.some(isTaskOpen) ? 'overdue' : 'finished';
    }
    return round.some(isTaskOpen) || round.some(isUnsent) ? 'due' : 'finished';
  }

  const currentTasks = tasks.filter(task => task.dueAt < endsAt && isCurrent(task));
  const entriesByState = new Map(groupBy(toEntries(currentTasks, shouldFoldRounds), getState));
  const getDueAt = (entry: TaskEntry) => entry.task.dueAt;
  const dueGroups = groupBy(entriesByState.get('due') ?? [], getDueAt);
  return {
    overdue: reverseDueTimes(entriesByState.get('overdue') ?? [], getDueAt),
    dueSections: dueGroups.map(([dueAt, items]) => ({
      key: dueAt,
      heading: { title: t('tasks.sections.dueBy', { time: formatTime(dueAt) }) },
      items,
    })),
    finished: reverseDueTimes(entriesByState.get('finished') ?? [], getDueAt),
  };
}

/** Returns each template's first open round, and every one-off task, due from `minDueAt`. */
export function listUpcomingEntries(tasks: LocalTask[], minDueAt: string): TaskEntry[] {
  const upcomingTasks = tasks.filter(task => task.dueAt >= minDueAt);
  const nextTasks = groupBy(upcomingTasks, task => task.templateId ?? task.id).flatMap(
    ([, group]) => {
      const [nextDueAt] = group
        .filter(isTaskOpen)
        .map(task => task.dueAt)
        .sort();
      return group.filter(task => task.dueAt === nextDueAt);
    },
  );
  return toEntries(nextTasks, true);
}

export function listOnDemandEntries({ parkId, templates }: LocalParkWork): OnDemandEntry[] {
  return templates
    .filter(template => template.recurrence === 'on_demand')
    .map(template => ({ id: template.id, parkId, template }));
}
