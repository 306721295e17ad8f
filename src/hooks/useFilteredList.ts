import type { Page } from '../api/pagedApi';
import type { QueryEndpoint } from './useApiQuery';
import { type PagedQueryResult, usePagedQuery } from './usePagedQuery';

interface FilteredListOptions<Data, Args> {
  scope: Args;
  filters: Args;
  /** Applies `filters` on the phone. */
  filterPage(page: Data): Data;
}

/**
 * Preloads the list and filters it on the phone, so that filters respond at once and work offline.
 * If the phone has only part of the list, the server filters too, and its result takes over.
 */
export function useFilteredList<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  { scope, filters, filterPage }: NoInfer<FilteredListOptions<Data, Args>>,
): PagedQueryResult<Data> {
  const unfiltered = usePagedQuery(endpoint, scope, { shouldPreload: true });
  const needsServer = Boolean(unfiltered.data?.nextCursor) && Object.values(filters).some(Boolean);
  const query = usePagedQuery(endpoint, needsServer ? { ...scope, ...filters } : scope, {
    shouldPreload: !needsServer,
  });
  if (needsServer && query.data) {
    return query;
  }
  return {
    ...query,
    data: unfiltered.data && filterPage(unfiltered.data),
    fetchedAt: unfiltered.fetchedAt,
    isTruncated: unfiltered.isTruncated || (needsServer && Boolean(query.error)),
  };
}
