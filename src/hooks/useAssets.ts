import { api, type Asset, type ModuleKey } from '../api/generatedApi';
import { useAllPages } from './useAllPages';
import type { QueryResult } from './useApiQuery';

/** Loads every asset of a park, or of one of its modules, by name. */
export function useAssets(parkId: string, moduleKey?: ModuleKey): QueryResult<Asset[]> {
  const query = useAllPages(api.endpoints.listAssets, { parkId, moduleKey });
  return { ...query, data: query.data?.items };
}
