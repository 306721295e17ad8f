import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * With PostgreSQL's defaults, the planner assumes a spinning disk and scans whole tables, and it
 * spends half a second compiling a 60-park query that runs in a few milliseconds.
 */
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

// By default pg parses `date` as local midnight and `bigint` (counts) as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// Twice as fast as pg's parser, which dominates the cost of a list page. No column is infinite.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, value => new Date(value));

export function createPool(config: Config, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
  });
  // A dropped connection emits "error", which ends the process if nothing listens.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
