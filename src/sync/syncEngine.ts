import { api } from '../api/generatedApi';
import type { StoreContext } from '../store/context';
import { selectIsOnline } from '../store/selectors';
import {
  backoffElapsed,
  probeFinished,
  sendAnswered,
  sendFailed,
  sendStarted,
} from '../store/slices/outboxSlice';
import type { AppStore, RootState } from '../store/store';
import { getInvalidatedTags } from './itemRequests';
import { observeStore } from './observeStore';
import { sendItem } from './sendItem';
import { getRetryDelayMs, selectNextItem } from './sendOrder';
import { flushStorageQueue } from './storageQueue';
import type { ItemKind, OutboxItem } from './types';

function selectSendableItem(state: RootState): OutboxItem | undefined {
  return selectIsOnline(state) || state.outbox.hasProbeSucceeded
    ? selectNextItem(state)
    : undefined;
}

/** Sends one item at a time whenever the store has one that can be sent. Returns a stop function. */
export function startSyncEngine(store: AppStore, { services, signal }: StoreContext): () => void {
  const { dispatch, getState } = store;
  const backoffTimeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
  let isDraining = false;

  function startBackoff(clientId: string) {
    const failureCount = (getState().outbox.retries[clientId]?.failureCount ?? 0) + 1;
    dispatch(sendFailed({ clientId, failureCount }));
    clearTimeout(backoffTimeoutIds.get(clientId));
    backoffTimeoutIds.set(
      clientId,
      setTimeout(() => dispatch(backoffElapsed(clientId)), getRetryDelayMs(failureCount)),
    );
  }

  /** Resolves to false if the item must be tried again. */
  async function attemptSend(clientId: string): Promise<boolean> {
    dispatch(sendStarted(clientId));
    try {
      // A discard that began before `sendStarted` finishes first.
      await flushStorageQueue(services.outboxStorage);
      const item = getState().outbox.items[clientId];
      if (item) {
        await dispatch(sendItem(item));
      }
      dispatch(sendAnswered(clientId));
      return true;
    } catch {
      if (!signal.aborted) {
        startBackoff(clientId);
      }
      return false;
    }
  }

  async function drainQueue() {
    isDraining = true;
    const answeredKinds = new Set<ItemKind>();
    for (let item = selectSendableItem(getState()); item; item = selectSendableItem(getState())) {
      if (await attemptSend(item.clientId)) {
        answeredKinds.add(item.kind);
      }
      if (signal.aborted) {
        return;
      }
    }
    isDraining = false;
    dispatch(probeFinished(false));
    if (answeredKinds.size > 0) {
      dispatch(api.util.invalidateTags([...answeredKinds].flatMap(getInvalidatedTags)));
    }
  }

  const unsubscribe = observeStore(store, selectSendableItem, item => {
    if (item && !isDraining) {
      drainQueue();
    }
  });
  return () => {
    unsubscribe();
    backoffTimeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  };
}
