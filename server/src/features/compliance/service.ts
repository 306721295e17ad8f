import type { Database } from '../../db/query.js';
import { addCalendarDays } from '../../utils/time.js';
import { MODULE_KEYS } from '../modules/moduleKeys.js';
import { type GroupedCounts, listGroupedCounts } from './queries.js';
import type { ComplianceBreakdown, ModuleCompliance } from './schemas.js';
import { calculateScore, compareWorstFirst, summarizeCounts } from './score.js';
import { getComplianceWindow, WINDOW_DAY_INDEXES } from './window.js';

/** Returns the modules that have a scored task in `rows`, worst first. */
function summarizeModules(rows: GroupedCounts[]): ModuleCompliance[] {
  return MODULE_KEYS.map(moduleKey => ({
    moduleKey,
    ...summarizeCounts(rows.filter(row => row.moduleKey === moduleKey)),
  }))
    .filter(summary => summary.scoredCount > 0)
    .sort(compareWorstFirst);
}

export async function getComplianceBreakdown(
  db: Database,
  parkIds: string[],
  now: Date,
): Promise<ComplianceBreakdown> {
  const range = getComplianceWindow(now);
  const rows = await listGroupedCounts(db, parkIds, range, now);
  const days = WINDOW_DAY_INDEXES.map(dayIndex => {
    const date = addCalendarDays(range.startsOn, dayIndex);
    return { date, ...calculateScore(rows.filter(row => row.dueOn === date)) };
  });
  const modules = summarizeModules(rows);
  return { ...range, total: summarizeCounts(modules), days, modules };
}
