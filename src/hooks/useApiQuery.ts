import type { SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { baseQuery } from '../api/baseQuery';
import { useSavedResponse } from './useSavedResponse';

export interface QueryResult<Data> {
  /** The latest response, or the one saved on the phone. */
  data: Data | undefined;
  error: unknown;
  /** When `data` was requested, in epoch milliseconds on the device clock. */
  fetchedAt: number | undefined;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export interface QueryEndpoint<Data, Args> {
  name: string;
  useQuery: TypedUseQuery<NoInfer<Data>, NoInfer<Args>, typeof baseQuery>;
  Types: { ResultType: Data; QueryArg: Args };
}

/** Reads `endpoint` (from `api.endpoints`): saved data first, then the server's. */
export function useApiQuery<Data, Args>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args> | SkipToken,
  { pollingInterval }: { pollingInterval?: number } = {},
): QueryResult<Data> {
  const query = endpoint.useQuery(args, { pollingInterval, skipPollingIfUnfocused: true });
  const result = useSavedResponse<Data>(endpoint.name, args, query.currentData, query);
  return { ...result, refetch: query.refetch };
}
