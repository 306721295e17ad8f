import { useMemo } from 'react';
import { listPages, type Page } from '../api/pagedApi';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { useSavedResponse } from './useSavedResponse';

export interface PagedQueryResult<Data> extends QueryResult<Data> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page or while a request is running. */
  fetchNextPage(): void;
}

/** Like useApiQuery, for a cursor list. `data` is the first page, with every loaded item. */
export function usePagedQuery<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args>,
): PagedQueryResult<Data> {
  const query = listPages.useInfiniteQuery({ endpointName: endpoint.name, args });
  const pages = query.currentData?.pages as Data[] | undefined;
  const { data: firstPage, ...result } = useSavedResponse(endpoint.name, args, pages?.[0], query);
  const data = useMemo(
    () => firstPage && { ...firstPage, items: (pages ?? [firstPage]).flatMap(page => page.items) },
    [firstPage, pages],
  );

  return {
    ...result,
    data,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    refetch: query.refetch,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
