import type {
  Asset,
  ClosedPeriodSummary,
  ModuleSummary,
  Task,
  TemplateSummary,
} from '../api/generatedApi';
import { MODULE_KEYS } from './modules';
import { getDayBounds, isTaskOpen, isTaskOverdue } from './tasks';
import { getParkDate } from './time';

export type ModuleCounts = Omit<ModuleSummary, 'name'>;
type OpenTaskCounts = Pick<ModuleSummary, 'overdueCount' | 'dueTodayCount'>;

export function hasOpenTasks(counts: OpenTaskCounts): boolean {
  return counts.overdueCount > 0 || counts.dueTodayCount > 0;
}

export function sumOpenTasks(rows: OpenTaskCounts[]): OpenTaskCounts {
  return {
    overdueCount: rows.reduce((total, row) => total + row.overdueCount, 0),
    dueTodayCount: rows.reduce((total, row) => total + row.dueTodayCount, 0),
  };
}

/** Removes from the server's `counts` the tasks that this phone has since completed or skipped. */
export function subtractClosedTasks(
  counts: OpenTaskCounts,
  closed: { closedOverdueCount: number; closedDueTodayCount: number },
): OpenTaskCounts {
  return {
    overdueCount: Math.max(0, counts.overdueCount - closed.closedOverdueCount),
    dueTodayCount: Math.max(0, counts.dueTodayCount - closed.closedDueTodayCount),
  };
}

export function countOpenTasks(tasks: Task[], now: Date): OpenTaskCounts {
  const { endsAt } = getDayBounds(now);
  const dueTasks = tasks.filter(task => isTaskOpen(task) && task.dueAt < endsAt);
  const overdueCount = dueTasks.filter(task => isTaskOverdue(task, now)).length;
  return { overdueCount, dueTodayCount: dueTasks.length - overdueCount };
}

interface ParkSchedule {
  /** The active ones. */
  templates: TemplateSummary[];
  assets: Asset[];
  closedPeriods: ClosedPeriodSummary[];
}

function getSchedule(
  activeTemplates: TemplateSummary[],
  activeAssetIds: Set<string>,
  isParkClosed: boolean,
): ModuleCounts['schedule'] {
  const runnableTemplates = activeTemplates.filter(
    ({ assetIds }) => assetIds.length === 0 || assetIds.some(id => activeAssetIds.has(id)),
  );
  if (runnableTemplates.length === 0) {
    return activeTemplates.length === 0 ? 'none' : 'no_assets';
  }
  const recurringTemplates = runnableTemplates.filter(
    ({ recurrence }) => recurrence !== 'on_demand',
  );
  if (recurringTemplates.length === 0) {
    return 'on_demand';
  }
  return isParkClosed && !recurringTemplates.some(template => template.runsDuringClosedPeriod)
    ? 'closed'
    : 'recurring';
}

/** Computes every module's counts from one park's tasks and schedule. */
export function countModules(
  tasks: Task[],
  { templates, assets, closedPeriods }: ParkSchedule,
  now: Date,
): ModuleCounts[] {
  const activeAssetIds = new Set(assets.filter(({ active }) => active).map(({ id }) => id));
  const today = getParkDate(now);
  const isParkClosed = closedPeriods.some(
    ({ startsOn, endsOn }) => startsOn <= today && today <= endsOn,
  );
  return MODULE_KEYS.map(key => {
    const isInModule = ({ moduleKey }: Task | TemplateSummary) => moduleKey === key;
    return {
      key,
      schedule: getSchedule(templates.filter(isInModule), activeAssetIds, isParkClosed),
      ...countOpenTasks(tasks.filter(isInModule), now),
    };
  });
}
