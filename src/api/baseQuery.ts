import { type BaseQueryFn, type FetchArgs, fetchBaseQuery } from '@reduxjs/toolkit/query';
import type { StoreContext } from '../store/context';
import { clockOffsetMeasured } from '../store/slices/deviceSlice';
import { type ApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export function getAuthHeaders({ session }: StoreContext): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (request, api) => {
  const context = api.extra as StoreContext;
  // Android sets no timeout of its own, and this one also covers reading the response body.
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const sendRequest = fetchBaseQuery({
    baseUrl: context.services.apiUrl,
    headers: getAuthHeaders(context),
  });
  const result = await sendRequest(request, { ...api, signal: abortController.signal }, {});
  clearTimeout(timeoutId);

  if (result.error) {
    const error = toApiError(result.meta?.response?.status, result.error.data);
    if (error.code === 'unauthenticated') {
      context.session?.end('expired');
    }
    return { error };
  }

  const serverDate = result.meta?.response?.headers.get('Date');
  if (serverDate) {
    api.dispatch(clockOffsetMeasured(Date.parse(serverDate) - Date.now()));
  }
  return { data: result.data };
};
