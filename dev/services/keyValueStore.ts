import type { KeyValueStore } from '../../src/services/Services';

/** Returns a store over the localStorage keys that start with `namespace`. */
export function createKeyValueStore(namespace: string): KeyValueStore {
  const prefix = `${namespace}:`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
