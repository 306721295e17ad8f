import { selectIsForeground, selectIsOnline } from '../store/selectors';
import { backoffsReset, probeFinished } from '../store/slices/outboxSlice';
import type { AppStore, AppThunk } from '../store/store';
import { restoreEntries } from './entryStorage';
import { requestHealth } from './itemRequests';
import { observeStore } from './observeStore';
import { selectHasWaitingItems } from './selectors';
import { evictSentItems } from './sentItems';

export const PROBE_INTERVAL_MS = 30_000;

/** Checks what no event reports: storage that is readable again, and a wrong "offline" state. */
function probeStorageAndServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getState().outbox.hasUnreadableEntries) {
      await dispatch(restoreEntries());
    }
    if (selectIsOnline(getState()) || !selectHasWaitingItems(getState())) {
      return true;
    }
    // Probing with an item would make its outcome unknown, and so read-only.
    const { isSuccess } = await dispatch(requestHealth());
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

/** Syncs at launch, on foregrounding, on reconnection and on a timer. Returns a stop function. */
export function startSyncTriggers(store: AppStore): () => void {
  const syncIfTrue = (isTriggered: boolean) => isTriggered && store.dispatch(syncNow());
  const unsubscribeFromForeground = observeStore(store, selectIsForeground, syncIfTrue);
  const unsubscribeFromNetwork = observeStore(store, selectIsOnline, syncIfTrue);
  const intervalId = setInterval(() => {
    store.dispatch(probeStorageAndServer());
    store.dispatch(evictSentItems());
  }, PROBE_INTERVAL_MS);
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    clearInterval(intervalId);
  };
}
