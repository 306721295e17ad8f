import type { Database } from '../db/query.js';
import { runInTransaction } from '../db/transaction.js';
import type { BackgroundJob } from './backgroundJob.js';

interface Rollup {
  table: string;
  keyColumns: string[];
  countColumns: string[];
}

const ROLLUPS: Rollup[] = [
  {
    table: 'task_counts',
    keyColumns: ['scope_id', 'due_on', 'module_key'],
    countColumns: [
      'open_count',
      'alerted_count',
      'skipped_count',
      'done_count',
      'late_count',
      'failed_count',
    ],
  },
  {
    table: 'document_counts',
    keyColumns: ['scope_id', 'module_key', 'category', 'expires_on'],
    countColumns: ['document_count'],
  },
];

/** Replaces the rows of each changed key with their sum, or with none if every count is 0. */
async function mergeRollup(db: Database, { table, keyColumns, countColumns }: Rollup) {
  const keys = keyColumns.join();
  const sums = countColumns.map(column => `sum(${column})`);
  // Two processes that merged at once could deadlock.
  await db.query('SELECT pg_advisory_xact_lock(hashtext($1))', [table]);
  await db.query(
    `WITH replaced AS (
       DELETE FROM ${table} WHERE (${keys}) IN (SELECT ${keys} FROM ${table} WHERE NOT is_merged)
       RETURNING *
     )
     INSERT INTO ${table} (${keys}, ${countColumns.join()}, is_merged)
     SELECT ${keys}, ${sums.join()}, true FROM replaced
     GROUP BY ${keys} HAVING ${sums.map(sum => `${sum} <> 0`).join(' OR ')}`,
  );
}

/** Keeps the rollups quick to read. Their sums are the same whether or not it runs. */
export const mergeRollupsJob: BackgroundJob = {
  name: 'merge_rollups',
  schedule: '* * * * *',
  async run({ pool }) {
    for (const rollup of ROLLUPS) {
      await runInTransaction(pool, db => mergeRollup(db, rollup));
    }
  },
};
