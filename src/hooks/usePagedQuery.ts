import type { SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { isAccessError } from '../api/errors';
import type { Page } from '../api/pagedApi';
import { useAppSelector } from '../store/hooks';
import { getResponseKey } from '../store/slices/responsesSlice';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { useIsOnline } from './useIsOnline';
import { mergePages, usePages } from './usePages';
import { useRemainingPages } from './useRemainingPages';
import { useSavedResponse } from './useSavedResponse';

const MAX_SAVED_ITEM_COUNT = 100;

export interface PagedQueryResult<Data> extends QueryResult<Data> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** True if the list has more items than `data`, and they cannot be loaded now. */
  isTruncated: boolean;
  /** Does nothing on the last page, during a request, or after an error until a refetch succeeds. */
  fetchNextPage(): void;
}

/** Merges the first page, and each later one that ends within MAX_SAVED_ITEM_COUNT. */
function mergeSavedPages<Data extends Page<unknown>>(pages: Data[] = []): Data | undefined {
  const pageSize = pages[0]?.items.length ?? 1;
  return mergePages(pages.slice(0, Math.max(1, Math.floor(MAX_SAVED_ITEM_COUNT / pageSize))));
}

/**
 * Like useApiQuery, for a cursor list. `data` merges the pages that have been loaded. With
 * `shouldPreload`, as many pages as can be saved are loaded without waiting for a scroll.
 */
export function usePagedQuery<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args> | SkipToken,
  { shouldPreload = false } = {},
): PagedQueryResult<Data> {
  const isOnline = useIsOnline();
  const query = usePages(endpoint, args);
  const { pages, loadedData, error, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const dataToSave = useMemo(() => mergeSavedPages(pages), [pages]);

  const key = getResponseKey(endpoint.name, args);
  const loadedCount = loadedData?.items.length ?? 0;
  const isPreloading = shouldPreload && hasNextPage && loadedCount < MAX_SAVED_ITEM_COUNT;
  // An unfinished preload must not replace the longer list that an earlier one saved.
  const hasLongerSavedList = useAppSelector(({ responses }) => {
    const savedData = responses[key]?.data as Data | undefined;
    return isPreloading && loadedCount < (savedData?.items.length ?? 0);
  });
  const saved = useSavedResponse(
    endpoint.name,
    args,
    hasLongerSavedList ? undefined : dataToSave,
    query,
  );
  const data = hasLongerSavedList && error ? saved.data : (loadedData ?? saved.data);

  const result = {
    ...saved,
    data: isAccessError(error) ? undefined : data,
    hasNextPage,
    isFetchingNextPage,
    isTruncated: Boolean(data?.nextCursor) && (!isOnline || Boolean(error)),
    refetch: query.refetch,
    fetchNextPage,
  };
  useRemainingPages(result, isPreloading);
  return result;
}
