import { secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';

/** Counts one request against `key`, and throws a 429 once `hourlyLimit` is exceeded. */
export async function consumeRateLimit(
  { pool }: Dependencies,
  key: string,
  hourlyLimit: number,
): Promise<void> {
  const rateLimiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: hourlyLimit,
    duration: secondsInHour,
  });
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new ApiError('rate_limited', 'That’s too many requests. Please try again in an hour.');
    }
    throw rejection;
  }
}
