import type { FetchArgs } from '@reduxjs/toolkit/query';
import { type addTagTypes, api } from './generatedApi';

export type CacheTag = (typeof addTagTypes)[number];

interface EndpointDefinition {
  query(args: object): FetchArgs;
  /** Defined for a query. */
  providesTags: CacheTag[];
  /** Defined for a mutation. */
  invalidatesTags: CacheTag[];
}

/** `enhanceEndpoints` is the only public way to read a generated endpoint's definition. */
export function getEndpointDefinition(endpointName: string): EndpointDefinition {
  let endpointDefinition: unknown;
  api.enhanceEndpoints({
    endpoints: { [endpointName]: (definition: unknown) => (endpointDefinition = definition) },
  });
  return endpointDefinition as EndpointDefinition;
}
