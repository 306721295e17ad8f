import { subDays, subMilliseconds } from 'date-fns';
import type { Database } from '../db/query.js';
import { IDLE_TIMEOUT_MS } from '../features/auth/sessions.js';
import type { BackgroundJob } from './backgroundJob.js';

const RETENTION_DAYS = 90;

/** Deletes expired credentials and counters, and notifications older than RETENTION_DAYS. */
async function purgeExpiredRows(db: Database, now: Date): Promise<void> {
  const retentionCutoff = subDays(now, RETENTION_DAYS);
  const idleCutoff = subMilliseconds(now, IDLE_TIMEOUT_MS);
  await db.query('DELETE FROM sessions WHERE last_used_at < $1', [idleCutoff]);
  // A row with failures outlives its code, because a code's expiry must not reset the count.
  await db.query(
    `DELETE FROM sign_in_codes
     WHERE coalesce(locked_until, '-infinity') < $1
       AND coalesce(expires_at, '-infinity') < CASE WHEN failure_count = 0 THEN $1 ELSE $2 END`,
    [now, retentionCutoff],
  );
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
  await db.query('DELETE FROM notifications WHERE created_at < $1', [retentionCutoff]);
  await db.query('DELETE FROM support_links WHERE expires_at < $1', [retentionCutoff]);
}

export const purgeExpiredRowsJob: BackgroundJob = {
  name: 'purge_expired_rows',
  schedule: '40 3 * * *',
  run: ({ pool, clock }) => purgeExpiredRows(pool, clock.getNow()),
};
