import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SavedResponse {
  key: string;
  endpointName: string;
  data: unknown;
  /** Epoch milliseconds on the device clock. */
  fetchedAt: number;
}

/** The key does not depend on the order of the properties of `args`. */
export function getResponseKey(endpointName: string, args: unknown): string {
  const propertyNames = typeof args === 'object' && args ? Object.keys(args).sort() : [];
  return `${endpointName}(${JSON.stringify(args ?? {}, propertyNames)})`;
}

const initialState: Record<string, SavedResponse> = {};

/**
 * The last successful response of each query. RTK Query's own cache cannot serve offline reads,
 * because it drops unused entries whenever their tags are invalidated.
 */
export const responsesSlice = createSlice({
  name: 'responses',
  initialState,
  reducers: {
    responsesSaved(state, action: PayloadAction<SavedResponse[]>) {
      for (const response of action.payload) {
        state[response.key] = response;
      }
    },
    responsesRemoved(state, action: PayloadAction<string[]>) {
      for (const key of action.payload) {
        delete state[key];
      }
    },
  },
});

export const { responsesSaved, responsesRemoved } = responsesSlice.actions;
