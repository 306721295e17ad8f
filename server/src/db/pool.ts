import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg parses `date` as local midnight and `bigint` (counts) as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(config: Config, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits "error", which ends the process if nothing listens.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
