import type { ModuleKey } from '../api/generatedApi';
import { MODULE_GROUPS } from './modules';
import { hasOpenTasks, type ModuleCounts } from './taskCounts';

export const MODULE_FILTERS = ['all', 'overdue', 'dueToday'] as const;

export type ModuleFilter = (typeof MODULE_FILTERS)[number];

/** A module that is switched off stays while it has open tasks, so the tiles sum to the park card. */
export function filterModules(
  summaries: ModuleCounts[],
  filter: ModuleFilter,
  enabledModules: ModuleKey[],
): ModuleCounts[] {
  return summaries.filter(summary =>
    filter === 'all'
      ? enabledModules.includes(summary.key) || hasOpenTasks(summary)
      : summary[`${filter}Count`] > 0,
  );
}

/** Returns the non-empty module groups of `summaries`, in display order. */
export function groupModules(summaries: ModuleCounts[]) {
  return MODULE_GROUPS.map(({ key, moduleKeys }) => ({
    key,
    summaries: moduleKeys.flatMap(moduleKey =>
      summaries.filter(summary => summary.key === moduleKey),
    ),
  })).filter(group => group.summaries.length > 0);
}
