import type { Database } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';

/** A job is retried after a failure and may run in two processes, so `run` must be idempotent. */
export interface BackgroundJob {
  name: string;
  /** A crontab schedule in UTC. A scheduled job also runs at start-up, to make up for downtime. */
  schedule?: string;
  run(dependencies: Dependencies, payload?: unknown): Promise<void>;
}

export async function enqueueBackgroundJob(
  db: Database,
  job: BackgroundJob,
  payload: object = {},
): Promise<void> {
  await db.query('SELECT graphile_worker.add_job($1, $2)', [job.name, JSON.stringify(payload)]);
}
