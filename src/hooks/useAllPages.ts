import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import type { Page } from '../api/pagedApi';
import type { QueryEndpoint, QueryResult } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';
import { useRemainingPages } from './useRemainingPages';

const MAX_PAGE_SIZE = 500;

/** Like usePagedQuery, but loads every page without waiting for the user to scroll. */
export function useAllPages<
  Data extends Page<unknown>,
  Args extends { cursor?: string; limit?: number },
>(endpoint: QueryEndpoint<Data, Args>, args: NoInfer<Args> | SkipToken): QueryResult<Data> {
  const query = usePagedQuery(
    endpoint,
    args === skipToken ? skipToken : { ...args, limit: MAX_PAGE_SIZE },
  );
  useRemainingPages(query);
  return query;
}
