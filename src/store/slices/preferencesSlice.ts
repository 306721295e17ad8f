import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_RECENT_PARK_COUNT = 5;

interface AlertPreferences {
  /** Alerts scheduled on the phone an hour before a check is due. */
  hasReminderAlerts: boolean;
  /** Alerts for every other kind of notification. */
  hasActivityAlerts: boolean;
}

interface PreferencesState extends AlertPreferences {
  /** Null for "All parks". */
  selectedParkId: string | null;
  /** Most recently used first. */
  recentParkIds: string[];
}

const initialState: PreferencesState = {
  selectedParkId: null,
  recentParkIds: [],
  hasReminderAlerts: true,
  hasActivityAlerts: true,
};

/** Persisted state that belongs to one user on this phone. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    parkSelected(state, action: PayloadAction<string | null>) {
      state.selectedParkId = action.payload;
    },
    parkUsed(state, { payload: parkId }: PayloadAction<string>) {
      const otherParkIds = state.recentParkIds.filter(recentId => recentId !== parkId);
      state.recentParkIds = [parkId, ...otherParkIds].slice(0, MAX_RECENT_PARK_COUNT);
    },
    alertPreferencesChanged(state, action: PayloadAction<Partial<AlertPreferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { parkSelected, parkUsed, alertPreferencesChanged } = preferencesSlice.actions;
