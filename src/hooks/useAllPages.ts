import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import type { Page } from '../api/pagedApi';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';
import { useRemainingPages } from './useRemainingPages';

/** A request's cost grows with its row count. Most parks' lists fit in one page. */
const DEFAULT_PAGE_SIZE = 150;

/** Loads every page of a cursor list. `data` is undefined unless it holds the whole list. */
export function useAllPages<
  Data extends Page<unknown>,
  Args extends { cursor?: string; limit?: number },
>(endpoint: QueryEndpoint<Data, Args>, args: NoInfer<Args> | SkipToken): QueryResult<Data> {
  const query = usePagedQuery(
    endpoint,
    args === skipToken ? skipToken : { limit: DEFAULT_PAGE_SIZE, ...args },
  );
  useRemainingPages(query);
  const { data, error, fetchedAt, isFetching, hasNextPage, refetch } = query;
  return {
    data: data?.nextCursor ? undefined : data,
    error,
    fetchedAt,
    isFetching: isFetching || (hasNextPage && !error),
    refetch,
  };
}
