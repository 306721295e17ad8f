import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ThemePreference = 'system' | 'light' | 'dark';

/** The Date header is truncated to seconds and arrives late, so smaller changes are noise. */
const CLOCK_OFFSET_TOLERANCE_MS = 30_000;

interface DeviceState {
  theme: ThemePreference;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: DeviceState = { theme: 'system', clockOffsetMs: 0 };

/** Persisted state that belongs to the phone, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      if (Math.abs(action.payload - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
        state.clockOffsetMs = action.payload;
      }
    },
  },
});

export const { themeSelected, clockOffsetMeasured } = deviceSlice.actions;
