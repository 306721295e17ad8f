import type { ActorContext } from '../auth/actor.js';
import { calculateScore, compareWorstFirst, type ScoredCounts } from '../compliance/score.js';
import { WINDOW_DAY_INDEXES } from '../compliance/window.js';
import { type DailyCounts, listParkCounts } from './queries.js';
import type { Dashboard } from './schemas.js';

/** Returns the total of `parks` on each day of the compliance window. */
function sumByDay(parks: DailyCounts[]): ScoredCounts[] {
  const days = WINDOW_DAY_INDEXES.map(() => ({ doneCount: 0, skippedCount: 0, overdueCount: 0 }));
  for (const { dayIndexes, doneCounts, skippedCounts, overdueCounts } of parks) {
    dayIndexes.forEach((dayIndex, rowIndex) => {
      const day = days[dayIndex];
      if (day) {
        day.doneCount += doneCounts[rowIndex] ?? 0;
        day.skippedCount += skippedCounts[rowIndex] ?? 0;
        day.overdueCount += overdueCounts[rowIndex] ?? 0;
      }
    });
  }
  return days;
}

function calculateScoreWithTrend(parks: DailyCounts[]) {
  const days = sumByDay(parks);
  const trend = days.map(day => calculateScore([day]).compliancePercent);
  return { trend, ...calculateScore(days) };
}

export async function getDashboard(context: ActorContext, parkIds: string[]): Promise<Dashboard> {
  const parks = await listParkCounts(context, parkIds);
  // Extends each row in place, because V8 is slow to merge two spreads into a new object.
  const summaries = parks.map(park => Object.assign(park, calculateScoreWithTrend([park])));
  return { parks: summaries.sort(compareWorstFirst), ...calculateScoreWithTrend(parks) };
}
