const MAX_LOW_SCORE = 6;
const MAX_MEDIUM_SCORE = 12;
const RATINGS = [1, 2, 3, 4, 5];

type RiskLevel = 'low' | 'medium' | 'high';

export function getRiskLevel(score: number): RiskLevel {
  if (score <= MAX_LOW_SCORE) {
    return 'low';
  }
  return score <= MAX_MEDIUM_SCORE ? 'medium' : 'high';
}

/** True if `score` is the product of two ratings from 1 to 5. */
export function isMatrixScore(score: number): boolean {
  return RATINGS.some(rating => RATINGS.includes(score / rating));
}
