import type { Services } from '../../src/services/Services';
import { createKeyValueStore } from './keyValueStore';
import { tokenStore } from './tokenStore';

export const browserServices = {
  apiUrl: `${location.origin}/api`,
  outboxStorage: createKeyValueStore('outbox'),
  cacheStorage: createKeyValueStore('cache'),
  tokenStore,
  networkMonitor: {
    subscribe(listener) {
      listener(true);
      return () => {};
    },
  },
} as Services;
