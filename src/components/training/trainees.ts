import type { Trainee } from '../../api/generatedApi';

export function countCourses({ counts }: Trainee): number {
  return counts.expired + counts.expiring + counts.valid;
}
