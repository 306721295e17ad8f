import { useEffect } from 'react';
import type { PagedQueryResult } from './usePagedQuery';

/** While `isEnabled`, loads the pages of `query` in turn until the last one or an error. */
export function useRemainingPages(query: PagedQueryResult<unknown>, isEnabled = true): void {
  useEffect(() => {
    if (isEnabled) {
      query.fetchNextPage();
    }
  }, [query, isEnabled]);
}
