import { isAccessError } from '../api/errors';
import type { ExpiryCounts, ExpiryStatus } from '../api/generatedApi';
import type { Page } from '../api/pagedApi';
import { type ExpiringItem, filterByExpiry } from '../utils/expiry';
import type { QueryEndpoint } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { useFilteredList } from './useFilteredList';
import { useIsOnline } from './useIsOnline';
import type { PagedQueryResult } from './usePagedQuery';

type ExpiryPage<Item> = Page<Item> & { counts?: ExpiryCounts };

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

/** Like useFilteredList, for a list that is counted by expiry status unless it is searched. */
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

  function filterPage(page: ExpiryPage<Item>): ExpiryPage<Item> {
    const matches = filterByExpiry(page.items.filter(matchesFilters), filters.expiryStatus, today);
    // Counting part of a list would understate what has expired.
    const counts = page.nextCursor ? page.counts : matches.counts;
    return { ...page, items: matches.items, counts: filters.search ? undefined : counts };
  }

  const query = useFilteredList(endpoint, { scope, filters: { ...filters, search }, filterPage });
  const isUnavailable = !isOnline || (Boolean(query.error) && !isAccessError(query.error));
  const isIncomplete = query.data ? query.isTruncated : isUnavailable;
  if (!isIncomplete || savedItems.length === 0) {
    return query;
  }
  const listedItems = query.data?.items ?? [];
  const addedItems = savedItems.filter(({ id }) => !listedItems.some(item => item.id === id));
  const items = [...listedItems, ...addedItems];
  return { ...query, data: filterPage({ nextCursor: null, ...query.data, items }) };
}
