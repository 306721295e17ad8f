import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { enqueueBackgroundJob } from './backgroundJob.js';
import { BACKGROUND_JOBS } from './registry.js';

const WORKER_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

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

/**
 * graphile-worker's runner ends if it loses its connection while writing a job's outcome. Without
 * a new one the process would go on serving requests, but send no reminder or e-mail.
 */
async function runUntilAborted(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const abortEvent = once(signal, 'abort');
  const parsedCronItems = parseCronItems(
    BACKGROUND_JOBS.flatMap(({ name, schedule }) =>
      schedule ? { task: name, match: schedule } : [],
    ),
  );
  while (!signal.aborted) {
    try {
      const runner = await run({ ...createWorkerOptions(dependencies), parsedCronItems });
      await Promise.race([runner.promise, abortEvent]);
      if (signal.aborted) {
        return await runner.stop();
      }
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Background worker failed');
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}

/** `stop` resolves once the running jobs have finished. */
export async function startWorker(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  for (const job of BACKGROUND_JOBS.filter(({ schedule }) => schedule)) {
    await enqueueBackgroundJob(dependencies.pool, job);
  }
  const controller = new AbortController();
  const completion = runUntilAborted(dependencies, controller.signal);
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
