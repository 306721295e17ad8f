import { isAccessError } from '../api/errors';
import { api, type Asset, type ModuleKey } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { selectParkWork } from '../sync/parkWork/selectors';
import { useAllPages } from './useAllPages';
import { type QueryResult, useApiQuery } from './useApiQuery';

/** Substitutes the copy held for offline work while `query` has no response. */
function applyFallback<Data>(
  query: QueryResult<Data>,
  fallback: Pick<QueryResult<Data>, 'data' | 'fetchedAt'>,
): QueryResult<Data> {
  return query.data || isAccessError(query.error) ? query : { ...query, ...fallback };
}

/** Loads every asset of a park, or of one of its modules, by name. */
export function useAssets(parkId: string, moduleKey?: ModuleKey): QueryResult<Asset[]> {
  const query = useAllPages(api.endpoints.listAssets, { parkId, moduleKey });
  const work = useAppSelector(state => selectParkWork(state, parkId));
  const data = work?.assets.filter(asset => !moduleKey || asset.moduleKey === moduleKey);
  return applyFallback({ ...query, data: query.data?.items }, { data, fetchedAt: work?.fetchedAt });
}

export function useAsset(assetId: string): QueryResult<Asset> {
  const query = useApiQuery(api.endpoints.getAsset, { id: assetId });
  const hasAssetId = (asset: Asset) => asset.id === assetId;
  const work = useAppSelector(state =>
    Object.values(state.parkWork).find(({ assets }) => assets.some(hasAssetId)),
  );
  return applyFallback(query, { data: work?.assets.find(hasAssetId), fetchedAt: work?.fetchedAt });
}
