import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const FRESH_RESPONSE_SECONDS = 10;

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: FRESH_RESPONSE_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
