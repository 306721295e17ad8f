import type { Database } from '../../db/query.js';
import { calculateScore, compareWorstFirst, type ScoredCounts } from '../compliance/score.js';
import { COMPLIANCE_WINDOW_DAYS } from '../compliance/window.js';
import { listParkCounts, type ParkCounts } from './queries.js';
import type { Dashboard, ParkSummary } from './schemas.js';

const TODAY_INDEX = COMPLIANCE_WINDOW_DAYS - 1;

interface DayCounts extends ScoredCounts {
  dayIndex: number;
}

function toDayCounts({ dayRows, overdueTodayCount }: ParkCounts): DayCounts[] {
  const days = (dayRows ?? []).map(([dayIndex, doneCount, skippedCount, openCount]) => ({
    dayIndex,
    doneCount,
    skippedCount,
    overdueCount: dayIndex < TODAY_INDEX ? openCount : 0,
  }));
  days.push({
    dayIndex: TODAY_INDEX,
    doneCount: 0,
    skippedCount: 0,
    overdueCount: overdueTodayCount,
  });
  return days;
}

function calculateScoreWithTrend(days: DayCounts[]) {
  const countsByDay = Array.from({ length: COMPLIANCE_WINDOW_DAYS }, (): DayCounts[] => []);
  for (const day of days) {
    countsByDay[day.dayIndex]?.push(day);
  }
  const trend = countsByDay.map(counts => calculateScore(counts).compliancePercent);
  return { trend, ...calculateScore(days) };
}

function toParkSummary(park: ParkCounts): ParkSummary {
  return {
    overdueCount: park.overdueBeforeTodayCount + park.overdueTodayCount,
    dueTodayCount: park.openTodayCount - park.overdueTodayCount,
    ...park,
    ...calculateScoreWithTrend(toDayCounts(park)),
  };
}

export async function getDashboard(db: Database, parkIds: string[], now: Date): Promise<Dashboard> {
  const parks = await listParkCounts(db, parkIds, now);
  return {
    parks: parks.map(toParkSummary).sort(compareWorstFirst),
    ...calculateScoreWithTrend(parks.flatMap(toDayCounts)),
  };
}
