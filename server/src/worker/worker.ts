import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { enqueueBackgroundJob } from './backgroundJob.js';
import { BACKGROUND_JOBS } from './registry.js';

const WORKER_CONCURRENCY = 3;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { pool, logger } = dependencies;
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Only with batching does shutdown wait until each job's outcome has been written.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      BACKGROUND_JOBS.map(job => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
    ),
  };
}

export async function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = [];
  for (const job of BACKGROUND_JOBS) {
    if (job.schedule) {
      cronItems.push({ task: job.name, match: job.schedule });
      await enqueueBackgroundJob(dependencies.pool, job);
    }
  }
  return run({ ...createWorkerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
