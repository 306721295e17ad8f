import type { ActorContext } from '../auth/actor.js';
import { calculateScore, compareWorstFirst, type ScoredCounts } from '../compliance/score.js';
import { COMPLIANCE_WINDOW_DAYS } from '../compliance/window.js';
import { listParkCounts, type ParkCounts } from './queries.js';
import type { Dashboard, ParkSummary } from './schemas.js';

interface DayCounts extends ScoredCounts {
  dayIndex: number;
}

function toDayCounts({ dayRows }: ParkCounts): DayCounts[] {
  return (dayRows ?? []).map(([dayIndex, doneCount, skippedCount, overdueCount]) => ({
    dayIndex,
    doneCount,
    skippedCount,
    overdueCount,
  }));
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
  return { ...park, ...calculateScoreWithTrend(toDayCounts(park)) };
}

export async function getDashboard(context: ActorContext, parkIds: string[]): Promise<Dashboard> {
  const parks = await listParkCounts(context, parkIds);
  return {
    parks: parks.map(toParkSummary).sort(compareWorstFirst),
    ...calculateScoreWithTrend(parks.flatMap(toDayCounts)),
  };
}
