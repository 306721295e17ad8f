import { api } from '../api/generatedApi';
import { useApiQuery } from './useApiQuery';

const POLLING_INTERVAL_MS = 60_000;
const PAGE_SIZE = 20;

/** Returns the newest notifications and the unread count. All callers share one foreground poll. */
export function useLatestNotifications() {
  return useApiQuery(
    api.endpoints.listNotifications,
    { limit: PAGE_SIZE },
    { pollingInterval: POLLING_INTERVAL_MS },
  ).data;
}
