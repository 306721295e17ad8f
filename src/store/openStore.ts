import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import { api } from '../api/generatedApi';
import { startParkWork } from '../sync/parkWork/startParkWork';
import { startOutbox } from '../sync/startOutbox';
import { eraseCacheOnAccessLoss } from './accessLoss';
import type { StoreContext } from './context';
import { restoreResponses } from './responseCache';
import { selectIsOnline } from './selectors';
import { type AppStore, createAppStore } from './store';

/** Mirrors connectivity and foreground state into `store` until `signal` is aborted. */
function trackDeviceState(store: AppStore, { services, signal }: StoreContext) {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(isOnline => {
    if (isOnline !== selectIsOnline(store.getState())) {
      store.dispatch(isOnline ? onOnline() : onOffline());
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    store.dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  });
}

/** Creates a store and loads what the phone holds for it. Never waits on the network. */
export async function openStore(context: StoreContext): Promise<AppStore> {
  const store = createAppStore(context);
  trackDeviceState(store, context);
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  if (context.session) {
    eraseCacheOnAccessLoss(store, context);
    await Promise.all([
      store.dispatch(restoreResponses()),
      startOutbox(store, context),
      startParkWork(store, context),
    ]);
  }
  return store;
}
