import { useCallback, useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../store/hooks';
import { getServerNow, selectIsForeground } from '../store/selectors';
import { getParkDate } from '../utils/time';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns a stable function that reads the server-corrected time, for handlers and validation. */
export function useGetNow(): () => Date {
  const store = useAppStore();
  return useCallback(() => getServerNow(store.getState()), [store]);
}

/** Returns the server-corrected time for display. Call it once per screen, not per row. */
export function useNow(): Date {
  const getNow = useGetNow();
  const clockOffsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getNow()), UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      // Also runs when the offset changes or the app returns from the background.
      setNow(getNow());
    };
  }, [getNow, clockOffsetMs, isForeground]);

  return now;
}

/** Returns the current calendar date at the parks: "2027-07-16". */
export function useToday(): string {
  return getParkDate(useNow());
}
