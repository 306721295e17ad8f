import { shallowEqual } from 'react-redux';
import type { StoreContext } from '../../store/context';
import type { AppStore } from '../../store/store';
import { subscribeToParkWork } from './parkWorkApi';
import { selectHeldParkIds } from './selectors';
import { replaceParkWork, restoreParkWork } from './storage';

const BACKGROUND_POLLING_INTERVAL_MS = 5 * 60_000;

/** Restores the stored work, then keeps that of the held parks fresh until the store is replaced. */
export async function startParkWork(store: AppStore, { signal }: StoreContext): Promise<void> {
  await store.dispatch(restoreParkWork());
  if (signal.aborted) {
    return;
  }
  let subscribedParkIds: string[] | undefined;
  let unsubscribeFromParks = () => {};

  function updateSubscriptions() {
    const parkIds = selectHeldParkIds(store.getState());
    if (!parkIds || shallowEqual(parkIds, subscribedParkIds)) {
      return;
    }
    // Set first, because each dispatch below calls this listener again.
    subscribedParkIds = parkIds;
    const unsubscribeFromPreviousParks = unsubscribeFromParks;
    unsubscribeFromParks = store.dispatch(
      subscribeToParkWork(parkIds, BACKGROUND_POLLING_INTERVAL_MS),
    );
    unsubscribeFromPreviousParks();
    Object.keys(store.getState().parkWork)
      .filter(parkId => !parkIds.includes(parkId))
      .forEach(parkId => store.dispatch(replaceParkWork(parkId)));
  }

  const unsubscribeFromStore = store.subscribe(updateSubscriptions);
  updateSubscriptions();
  signal.addEventListener('abort', () => {
    unsubscribeFromStore();
    unsubscribeFromParks();
  });
}
