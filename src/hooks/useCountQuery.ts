import { isAccessError } from '../api/errors';
import { type QueryEndpoint, useApiQuery } from './useApiQuery';
import { useNow } from './useNow';
import { useOutboxCounts } from './useOutbox';

/** Tasks become overdue, and colleagues complete them, without any write from this phone. */
const POLLING_INTERVAL_MS = 60_000;
const MAX_RESPONSE_AGE_MS = 2 * POLLING_INTERVAL_MS;

/** Polls an endpoint of task counts, and returns what a caller needs to bring them up to date. */
export function useCountQuery<Data, Args>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args>,
) {
  const query = useApiQuery(endpoint, args, { pollingInterval: POLLING_INTERVAL_MS });
  const getOutboxCounts = useOutboxCounts(query.fetchedAt);
  const now = useNow();
  const responseAgeMs = Date.now() - (query.fetchedAt ?? 0);
  // The response may already reflect these. Held tasks match by id, so they cannot count twice.
  const { closedOverdueCount, closedDueTodayCount } = getOutboxCounts();
  const hasClosedTasks = closedOverdueCount + closedDueTodayCount > 0;
  return {
    query,
    now,
    getOutboxCounts,
    /** True if the tasks held on the phone give better counts than the response, if there is one. */
    isOutdated:
      (hasClosedTasks || responseAgeMs > MAX_RESPONSE_AGE_MS) && !isAccessError(query.error),
  };
}
