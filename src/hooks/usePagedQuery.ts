import { useMemo } from 'react';
import { listPages, type Page } from '../api/pagedApi';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { useSavedResponse } from './useSavedResponse';

export const MAX_SAVED_ITEM_COUNT = 100;

export interface PagedQueryResult<Data> extends QueryResult<Data> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page or while a request is running. */
  fetchNextPage(): void;
}

/** Returns the first page with the items of all `pages`, and the cursor of the last. */
function mergePages<Data extends Page<unknown>>(pages: Data[] = []): Data | undefined {
  const items = pages.flatMap(page => page.items);
  return pages[0] && { ...pages[0], items, nextCursor: pages[pages.length - 1]?.nextCursor };
}

/** Merges the first page, and each later one that ends within MAX_SAVED_ITEM_COUNT. */
function mergeSavedPages<Data extends Page<unknown>>(pages: Data[] = []): Data | undefined {
  const pageSize = pages[0]?.items.length ?? 1;
  return mergePages(pages.slice(0, Math.max(1, Math.floor(MAX_SAVED_ITEM_COUNT / pageSize))));
}

/** Like useApiQuery, for a cursor list. `data` merges the pages that have been loaded. */
export function usePagedQuery<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args>,
): PagedQueryResult<Data> {
  const query = listPages.useInfiniteQuery({ endpointName: endpoint.name, args });
  const pages = query.currentData?.pages as Data[] | undefined;
  const loadedData = useMemo(() => mergePages(pages), [pages]);
  const dataToSave = useMemo(() => mergeSavedPages(pages), [pages]);
  const result = useSavedResponse(endpoint.name, args, dataToSave, query);

  return {
    ...result,
    data: result.data && (loadedData ?? result.data),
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
