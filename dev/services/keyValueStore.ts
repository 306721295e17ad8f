import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/Services';

export function createKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
