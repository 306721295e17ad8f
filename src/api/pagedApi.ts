import type { FetchArgs } from '@reduxjs/toolkit/query';
import { type addTagTypes, api } from './generatedApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedQueryArg {
  /** A generated list endpoint that takes `cursor`. */
  endpointName: string;
  args: object;
}

interface ListDefinition {
  query(args: object): FetchArgs;
  providesTags: (typeof addTagTypes)[number][];
}

/** `enhanceEndpoints` is the only public way to read a generated endpoint's definition. */
function getListDefinition(endpointName: string): ListDefinition {
  let listDefinition: unknown;
  api.enhanceEndpoints({
    endpoints: { [endpointName]: (definition: unknown) => (listDefinition = definition) },
  });
  return listDefinition as ListDefinition;
}

/** The generator emits no infinite queries, so this one runs any generated list page by page. */
export const { listPages } = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery<Page<unknown>, PagedQueryArg, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        getListDefinition(endpointName).query({ ...args, cursor: pageParam ?? undefined }),
      providesTags: (_data, _error, { endpointName }) =>
        getListDefinition(endpointName).providesTags,
    }),
  }),
}).endpoints;
