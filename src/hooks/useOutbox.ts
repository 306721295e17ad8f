import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import { countItems, type CountScope } from '../sync/counts';
import { filterByKind, isNewerThan, selectOutboxItems } from '../sync/selectors';
import type { ItemKind, OutboxItem } from '../sync/types';
import type { QueryResult } from './useApiQuery';

type ListQuery = Pick<
  QueryResult<{ items: { clientId: string }[] }>,
  'data' | 'fetchedAt' | 'isFetching'
>;

/** Returns the items of `kind` that data requested at `fetchedAt` may lack, newest first. */
export function useOutboxItems<Kind extends ItemKind>(kind: Kind, fetchedAt: number | undefined) {
  return useAppSelector(state => {
    const newerItems = selectOutboxItems(state).filter(item => isNewerThan(item, fetchedAt));
    return filterByKind(newerItems, kind);
  }, shallowEqual);
}

/** Returns the items of `kind` to show in addition to a list's `data.items`, newest first. */
export function useUnlistedItems<Kind extends ItemKind>(
  kind: Kind,
  { data, fetchedAt, isFetching }: ListQuery,
) {
  const items = useOutboxItems(kind, fetchedAt);
  const isFirstLoad = !data && isFetching;
  return useMemo(() => {
    if (isFirstLoad) {
      // The response will hold the sent items, in their current state.
      return items.filter(item => item.status !== 'sent');
    }
    const listedIds = new Set(data?.items.map(listedItem => listedItem.clientId));
    return items.filter(item => !listedIds.has(item.clientId));
  }, [items, data, isFirstLoad]);
}

/** Returns one item, which gains its `result` when it is sent. */
export function useOutboxItem<Kind extends ItemKind>(
  kind: Kind,
  clientId: string | undefined,
): OutboxItem<Kind> | undefined {
  return useAppSelector(state =>
    filterByKind(selectOutboxItems(state), kind).find(item => item.clientId === clientId),
  );
}

/** Returns a function that gives what this phone's items change in counts fetched at `fetchedAt`. */
export function useOutboxCounts(fetchedAt = 0) {
  const clockOffsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const items = useAppSelector(
    state => selectOutboxItems(state).filter(item => isNewerThan(item, fetchedAt)),
    shallowEqual,
  );
  return useCallback(
    (scope: CountScope = {}) => countItems(items, fetchedAt + clockOffsetMs, scope),
    [items, fetchedAt, clockOffsetMs],
  );
}
