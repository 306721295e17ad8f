import { isAccessError } from '../api/errors';
import type { ExpiryCounts, ExpiryStatus } from '../api/generatedApi';
import type { Page } from '../api/pagedApi';
import { type ExpiringItem, filterByExpiry } from '../utils/expiry';
import type { QueryEndpoint } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { MAX_SAVED_ITEM_COUNT, type PagedQueryResult, usePagedQuery } from './usePagedQuery';
import { useRemainingPages } from './useRemainingPages';

type ExpiryPage<Item> = Page<Item> & { counts: ExpiryCounts };

interface ListArgs {
  cursor?: string;
  search?: string;
  expiryStatus?: ExpiryStatus;
}

interface ExpiryListOptions<Item, Args> {
  scope: Args;
  filters: Args;
  today: string;
  /** Applies `filters`, other than `expiryStatus`, on the phone. */
  matchesFilters(item: Item): boolean;
  /** Items in `scope` that are saved outside the list. Added if the list cannot be loaded in full. */
  savedItems?: Item[];
}

/**
 * Filters the unfiltered list on the phone, so that filters respond at once and work offline.
 * A list that is short enough to save is loaded in full. For any other the server filters too, and
 * its result takes over.
 */
export function useExpiryList<Item extends ExpiringItem & { id: string }, Args extends ListArgs>(
  endpoint: QueryEndpoint<ExpiryPage<Item>, Args>,
  {
    scope,
    filters,
    today,
    matchesFilters,
    savedItems = [],
  }: NoInfer<ExpiryListOptions<Item, Args>>,
): PagedQueryResult<ExpiryPage<Item>> {
  const isOnline = useIsOnline();
  const search = useDebouncedValue(filters.search?.trim() || undefined);
  const unfiltered = usePagedQuery(endpoint, scope);
  const { expired = 0, expiring = 0, valid = 0 } = unfiltered.data?.counts ?? {};
  const minItemCount = Math.max(expired + expiring + valid, unfiltered.data?.items.length ?? 0);
  useRemainingPages(unfiltered, minItemCount <= MAX_SAVED_ITEM_COUNT);
  const hasMorePages = Boolean(unfiltered.data?.nextCursor);
  const query = usePagedQuery(endpoint, hasMorePages ? { ...scope, ...filters, search } : scope);

  const isUnavailable = !isOnline || (Boolean(query.error) && !isAccessError(query.error));
  const isComplete = unfiltered.data?.nextCursor === null;
  const listedItems = (query.data ?? unfiltered.data)?.items;
  const listedIds = new Set(listedItems?.map(item => item.id));
  const addedItems =
    isUnavailable && !isComplete ? savedItems.filter(item => !listedIds.has(item.id)) : [];
  if (addedItems.length === 0 && (!listedItems || (hasMorePages && query.data))) {
    return query;
  }
  const items = [...(listedItems ?? []), ...addedItems].filter(matchesFilters);
  return {
    ...query,
    fetchedAt: unfiltered.fetchedAt,
    data: { nextCursor: null, ...filterByExpiry(items, filters.expiryStatus, today) },
  };
}
