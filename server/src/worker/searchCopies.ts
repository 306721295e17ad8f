import { z } from 'zod';
import { refreshTaskSearchEntries } from '../features/tasks/searchEntries.js';
import type { BackgroundJob } from './backgroundJob.js';

const payloadSchema = z.object({ parkId: z.guid().optional() });

const NAME_COPIES = [
  { table: 'maintenance_jobs', column: 'asset_search_name', source: 'assets', key: 'asset_id' },
  { table: 'documents', column: 'asset_search_name', source: 'assets', key: 'asset_id' },
  { table: 'task_search_entries', column: 'asset_search_name', source: 'assets', key: 'asset_id' },
  { table: 'incidents', column: 'park_search_name', source: 'parks', key: 'park_id' },
];

/**
 * Updates the names and tasks that are copied for search. A rename enqueues it for its
 * `parkId`. It skips locked rows, so that it cannot deadlock with a request; the scheduled run
 * repairs those, and any row that was inserted during a rename.
 */
export const refreshSearchCopiesJob: BackgroundJob = {
  name: 'refresh_search_copies',
  schedule: '*/10 * * * *',
  async run({ pool, clock }, payload = {}) {
    const { parkId } = payloadSchema.parse(payload);
    for (const { table, column, source, key } of NAME_COPIES) {
      await pool.query(
        `WITH outdated AS (
           SELECT ${table}.id, search_name FROM ${table} JOIN ${source} ON ${source}.id = ${key}
           WHERE ${column} <> search_name AND ($1::uuid IS NULL OR ${table}.park_id = $1)
           FOR NO KEY UPDATE OF ${table} SKIP LOCKED
         )
         UPDATE ${table} SET ${column} = search_name FROM outdated WHERE ${table}.id = outdated.id`,
        [parkId],
      );
    }
    if (!parkId) {
      await refreshTaskSearchEntries(pool, clock.getNow());
    }
  },
};
