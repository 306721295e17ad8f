import { subMinutes } from 'date-fns';
import type { BackgroundJob } from './backgroundJob.js';

/** Far longer than any job runs. */
const LOCK_TIMEOUT_MINUTES = 10;

/** graphile-worker retries a crashed process's jobs after four hours, too late for an alert. */
export const unlockAbandonedJobsJob: BackgroundJob = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async run({ pool, clock }) {
    await pool.query(
      `SELECT graphile_worker.force_unlock_workers(
         ARRAY(SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < $1))`,
      [subMinutes(clock.getNow(), LOCK_TIMEOUT_MINUTES)],
    );
  },
};
