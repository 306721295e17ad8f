import type { Cell } from '../../pdf/table.js';
import { formatDateAtTime } from '../../utils/time.js';
import type { Job } from '../maintenanceJobs/schemas.js';

export interface JobOutcome extends Pick<Job, 'title' | 'status' | 'completedByName'> {
  /** ISO 8601. */
  completedAt: string | null;
  isDeleted: boolean;
}

/** Selects a JSON array of JobOutcome, or NULL for none. Append the WHERE clause. */
export const SELECT_JOB_OUTCOMES = `
  SELECT json_agg(
    json_build_object('title', title, 'status', status, 'completedByName', completed_by_name,
      'completedAt', completed_at, 'isDeleted', deleted_at IS NOT NULL)
    ORDER BY created_at) AS jobs
  FROM maintenance_jobs`;

function describeStatus({ status, completedAt, completedByName, isDeleted }: JobOutcome): string {
  if (completedAt) {
    const completion = `done by ${completedByName} on ${formatDateAtTime(new Date(completedAt))}`;
    return isDeleted ? `${completion}, then deleted` : completion;
  }
  if (isDeleted) {
    return 'deleted before it was done';
  }
  return status === 'open' ? 'still open' : 'in progress';
}

export function describeJobOutcome(job: JobOutcome): Cell {
  return {
    text: `Job “${job.title}”: ${describeStatus(job)}.`,
    tone: job.completedAt ? 'success' : 'warning',
  };
}
