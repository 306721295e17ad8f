import { api } from '../api/generatedApi';
import { useApiQuery } from './useApiQuery';

const POLLING_INTERVAL_MS = 60_000;

/** Shared with the list, so that the poll's saved response is its first page offline. */
export const NOTIFICATION_LIST_ARGS = { limit: 20 };

/** Returns the newest notifications and the unread count. All callers share one foreground poll. */
export function useLatestNotifications() {
  return useApiQuery(api.endpoints.listNotifications, NOTIFICATION_LIST_ARGS, {
    pollingInterval: POLLING_INTERVAL_MS,
  }).data;
}
