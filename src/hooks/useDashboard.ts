import { api, type Dashboard } from '../api/generatedApi';
import { type QueryResult, useApiQuery } from './useApiQuery';

/** Tasks become overdue, and colleagues complete them, without any write from this phone. */
export const COUNT_QUERY_OPTIONS = { pollingInterval: 60_000 };

export function useDashboard(): QueryResult<Dashboard> {
  return useApiQuery(api.endpoints.getDashboard, {}, COUNT_QUERY_OPTIONS);
}
