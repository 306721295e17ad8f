import { runInTransaction } from '../../db/transaction.js';
import type { BackgroundJob } from '../../worker/backgroundJob.js';
import { listScheduledParkIds } from './queries.js';
import { reconcileTasks } from './service.js';

/** Extends every park's tasks to the horizon. A failure in one park does not block the others. */
export const generateTasksJob: BackgroundJob = {
  name: 'generate_tasks',
  // Midnight in London is 23:00 UTC in summer and 00:00 UTC in winter.
  schedule: '1 0,23 * * *',
  async run({ pool, clock }) {
    const errors: unknown[] = [];
    for (const parkId of await listScheduledParkIds(pool)) {
      try {
        await runInTransaction(pool, db => reconcileTasks(db, parkId, clock.getNow()));
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `Task generation failed for ${errors.length} parks; first error: ${String(errors[0])}`,
      );
    }
  },
};

export const schedulingBackgroundJobs = [generateTasksJob];
