import { sumField } from '../../utils/collections.js';
import type { ComplianceCounts, ComplianceScore, ComplianceSummary } from './schemas.js';

export type ScoredCounts = Pick<ComplianceCounts, 'doneCount' | 'overdueCount' | 'skippedCount'>;

type RankedScore = Pick<ComplianceSummary, 'compliancePercent' | 'overdueCount'>;

/** Returns done ÷ (done + overdue + skipped) × 100, rounded, over the summed counts of `rows`. */
export function calculateScore(rows: ScoredCounts[]): ComplianceScore {
  let doneCount = 0;
  let scoredCount = 0;
  for (const row of rows) {
    doneCount += row.doneCount;
    scoredCount += row.doneCount + row.overdueCount + row.skippedCount;
  }
  const compliancePercent = scoredCount === 0 ? null : Math.round((100 * doneCount) / scoredCount);
  return { doneCount, scoredCount, compliancePercent };
}

/** Returns the summed counts of `rows` with their score. */
export function summarizeCounts(rows: ComplianceCounts[]): ComplianceSummary {
  const score = calculateScore(rows);
  const lateCount = sumField(rows, 'lateCount');
  return {
    ...score,
    onTimeCount: score.doneCount - lateCount,
    lateCount,
    failedCount: sumField(rows, 'failedCount'),
    overdueCount: sumField(rows, 'overdueCount'),
    skippedCount: sumField(rows, 'skippedCount'),
  };
}

/** Orders by ascending percentage, with null last, then by descending `overdueCount`. */
export function compareWorstFirst(first: RankedScore, second: RankedScore): number {
  const getRank = (score: RankedScore) => score.compliancePercent ?? Number.MAX_SAFE_INTEGER;
  return getRank(first) - getRank(second) || second.overdueCount - first.overdueCount;
}
