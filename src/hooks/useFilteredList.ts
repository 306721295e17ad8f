import type { Page } from '../api/pagedApi';
import type { QueryEndpoint } from './useApiQuery';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';

interface FilteredListOptions<Data, Args> {
  scope: Args;
  filters: Args;
  /** Applies `filters` on the phone. */
  filterPage(page: Data): Data;
}

/** Filters on the phone, at once and offline, if it has the whole list. Otherwise the server does. */
export function useFilteredList<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  { scope, filters, filterPage }: NoInfer<FilteredListOptions<Data, Args>>,
): PagedQueryResult<Data> {
  const unfiltered = usePagedQuery(endpoint, scope);
  const hasMorePages = Boolean(unfiltered.data?.nextCursor);
  const query = usePagedQuery(endpoint, hasMorePages ? { ...scope, ...filters } : scope);
  return hasMorePages ? query : { ...query, data: query.data && filterPage(query.data) };
}
