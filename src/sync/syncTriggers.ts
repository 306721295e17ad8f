import { api } from '../api/generatedApi';
import type { StoreContext } from '../store/context';
import { selectIsForeground, selectIsOnline } from '../store/selectors';
import { backoffsReset, probeFinished } from '../store/slices/outboxSlice';
import type { AppStore, AppThunk } from '../store/store';
import { restoreEntries } from './entryStorage';
import { observeStore } from './observeStore';
import { selectWaitingItems } from './selectors';

export const PROBE_INTERVAL_MS = 30_000;

/** Checks what no event reports: storage that is readable again, and a wrong "offline" state. */
function probeStorageAndServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getState().outbox.hasUnreadableEntries) {
      await dispatch(restoreEntries());
    }
    if (selectIsOnline(getState()) || selectWaitingItems(getState()).length === 0) {
      return true;
    }
    // Probing with an item would make its outcome unknown, and so read-only.
    const { isSuccess } = await dispatch(
      api.endpoints.getHealth.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    dispatch(probeFinished(isSuccess));
    return isSuccess;
  };
}

/** Makes every waiting item due at once. Resolves to false if there is no connection to send on. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(backoffsReset());
    return dispatch(probeStorageAndServer());
  };
}

/** Syncs now, on each return to the foreground, on each reconnection, and on a timer. */
export function startSyncTriggers(store: AppStore, { signal }: StoreContext): void {
  for (const selectTrigger of [selectIsForeground, selectIsOnline]) {
    observeStore(store, signal, selectTrigger, isTriggered => {
      if (isTriggered) {
        store.dispatch(syncNow());
      }
    });
  }
  const intervalId = setInterval(() => store.dispatch(probeStorageAndServer()), PROBE_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(intervalId));
}
