import { api } from '../api/generatedApi';
import type { ModuleCounts } from '../utils/moduleFilters';
import { type QueryResult, useApiQuery } from './useApiQuery';
import { COUNT_QUERY_OPTIONS } from './useDashboard';

export function useModuleSummaries(parkId: string): QueryResult<ModuleCounts[]> {
  const query = useApiQuery(api.endpoints.listModules, { parkId }, COUNT_QUERY_OPTIONS);
  return { ...query, data: query.data?.items };
}
