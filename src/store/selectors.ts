import type { RootState } from './store';

export const selectIsOnline = (state: RootState): boolean => state.api.config.online;

export const selectIsForeground = (state: RootState): boolean => state.api.config.focused;

/** Returns the current time, corrected by the offset from the server's clock. */
export function getServerNow(state: RootState): Date {
  return new Date(Date.now() + state.device.clockOffsetMs);
}
