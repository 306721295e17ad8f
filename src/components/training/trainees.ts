import type { Trainee } from '../../api/generatedApi';

export function countCourses({ counts }: Trainee): number {
  return counts.expired + counts.expiring + counts.valid;
}

/** Orders trainees by their number of expired courses, then of expiring ones, highest first. */
export function compareByUrgency({ counts: first }: Trainee, { counts: second }: Trainee): number {
  return second.expired - first.expired || second.expiring - first.expiring;
}
