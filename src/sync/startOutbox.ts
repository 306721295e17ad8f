import type { StoreContext } from '../store/context';
import { backlogChanged } from '../store/slices/outboxSlice';
import type { AppStore } from '../store/store';
import { removeExpiredDrafts, removeOrphanedFiles } from './cleanUp';
import { restoreEntries } from './entryStorage';
import { observeStore } from './observeStore';
import { selectWaitingItems } from './selectors';
import { restoreSentItems } from './sentItems';
import { startSyncEngine } from './syncEngine';
import { startSyncTriggers } from './syncTriggers';

/** A send that finishes within this time never shows the banner. */
export const BACKLOG_DELAY_MS = 3000;

function trackBacklog(store: AppStore, { signal }: StoreContext) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  observeStore(
    store,
    signal,
    state => selectWaitingItems(state).length > 0,
    hasWaitingItems => {
      clearTimeout(timeoutId);
      if (hasWaitingItems) {
        timeoutId = setTimeout(() => store.dispatch(backlogChanged(true)), BACKLOG_DELAY_MS);
      } else {
        store.dispatch(backlogChanged(false));
      }
    },
  );
  signal.addEventListener('abort', () => clearTimeout(timeoutId));
}

/** Loads the user's drafts and items, and keeps sending until the session ends. */
export async function startOutbox(store: AppStore, context: StoreContext): Promise<void> {
  await store.dispatch(restoreEntries());
  await store.dispatch(removeExpiredDrafts());
  await store.dispatch(removeOrphanedFiles());
  await store.dispatch(restoreSentItems());
  if (!context.signal.aborted) {
    trackBacklog(store, context);
    startSyncTriggers(store, context);
    startSyncEngine(store, context);
  }
}
