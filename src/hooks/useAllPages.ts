import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import type { Page } from '../api/pagedApi';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { usePages } from './usePages';
import { useRemainingPages } from './useRemainingPages';
import { useSavedResponse } from './useSavedResponse';

/** A request's cost grows with its row count. Most parks' lists fit in one page. */
const WHOLE_LIST_PAGE_SIZE = 150;

/** Like useApiQuery, for every page of a cursor list. It never returns or saves part of the list. */
export function useAllPages<
  Data extends Page<unknown>,
  Args extends { cursor?: string; limit?: number },
>(endpoint: QueryEndpoint<Data, Args>, args: NoInfer<Args> | SkipToken): QueryResult<Data> {
  const query = usePages(
    endpoint,
    args === skipToken ? skipToken : { limit: WHOLE_LIST_PAGE_SIZE, ...args },
  );
  useRemainingPages(query);
  const isPartial = Boolean(query.loadedData?.nextCursor);
  const result = useSavedResponse(endpoint.name, args, isPartial ? undefined : query.loadedData, {
    ...query,
    isFetching: query.isFetching || (isPartial && !query.error),
  });
  return { ...result, refetch: query.refetch };
}
