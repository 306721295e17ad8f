import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { listPages, type Page } from '../api/pagedApi';
import type { QueryEndpoint } from './useApiQuery';

/** Returns the first page with the items of all `pages`, and the cursor of the last. */
export function mergePages<Data extends Page<unknown>>(pages: Data[] = []): Data | undefined {
  const items = pages.flatMap(page => page.items);
  return pages[0] && { ...pages[0], items, nextCursor: pages[pages.length - 1]?.nextCursor };
}

/** Requests a cursor list page by page. It saves nothing, so screens use the hooks built on it. */
export function usePages<Data extends Page<unknown>, Args extends { cursor?: string }>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args> | SkipToken,
) {
  const query = listPages.useInfiniteQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
  );
  const pages = query.currentData?.pages as Data[] | undefined;
  const loadedData = useMemo(() => mergePages(pages), [pages]);

  function fetchNextPage() {
    // A list asks for the next page on each render at its end, which would repeat a failure for ever.
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage();
    }
  }

  return { ...query, pages, loadedData, fetchNextPage };
}
