import { type addTagTypes, api } from '../api/generatedApi';
import { useAppDispatch } from '../store/hooks';
import type { QueryResult } from './useApiQuery';

/** Returns a pull-to-refresh handler that awaits `query` and also refetches every query of `tags`. */
export function useTagRefresh(query: QueryResult<unknown>, tags: (typeof addTagTypes)[number][]) {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(tags));
    return query.refetch();
  };
}
