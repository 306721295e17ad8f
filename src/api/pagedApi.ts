import { getEndpointDefinition } from './endpointDefinitions';
import { api } from './generatedApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryArg {
  /** A generated list endpoint that takes `cursor`. */
  endpointName: string;
  args: object;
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
        getEndpointDefinition(endpointName).query({ ...args, cursor: pageParam ?? undefined }),
      providesTags: (_data, _error, { endpointName }) =>
        getEndpointDefinition(endpointName).providesTags,
    }),
  }),
}).endpoints;
