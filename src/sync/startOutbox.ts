import type { StoreContext } from '../store/context';
import { backlogChanged } from '../store/slices/outboxSlice';
import type { AppStore } from '../store/store';
import { removeExpiredDrafts, removeOrphanedFiles } from './cleanUp';
import { restoreEntries } from './entryStorage';
import { observeStore } from './observeStore';
import { selectHasWaitingItems } from './selectors';
import { restoreSentItems } from './sentItems';
import { startSyncEngine } from './syncEngine';
import { startSyncTriggers } from './syncTriggers';

/** A send that finishes within this time never shows the banner. */
export const BACKLOG_DELAY_MS = 3000;

function startBacklogTracking(store: AppStore): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeStore(store, selectHasWaitingItems, hasWaitingItems => {
    clearTimeout(timeoutId);
    if (hasWaitingItems) {
      timeoutId = setTimeout(() => store.dispatch(backlogChanged(true)), BACKLOG_DELAY_MS);
    } else {
      store.dispatch(backlogChanged(false));
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/** Loads the user's drafts and items, and keeps sending until the session ends. */
export async function startOutbox(store: AppStore, context: StoreContext): Promise<void> {
  await store.dispatch(restoreEntries());
  await store.dispatch(removeExpiredDrafts());
  await store.dispatch(removeOrphanedFiles());
  await store.dispatch(restoreSentItems());
  if (!context.signal.aborted) {
    const stopFunctions = [
      startBacklogTracking(store),
      startSyncTriggers(store),
      startSyncEngine(store, context),
    ];
    context.signal.addEventListener('abort', () => stopFunctions.forEach(stop => stop()));
  }
}
