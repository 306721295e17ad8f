import { useEffect } from 'react';

/** While `isEnabled`, loads the pages of `query` in turn until the last one or an error. */
export function useRemainingPages(query: { fetchNextPage(): void }, isEnabled = true): void {
  useEffect(() => {
    if (isEnabled) {
      query.fetchNextPage();
    }
  }, [query, isEnabled]);
}
