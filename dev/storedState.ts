interface StoredState<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

/** Returns state that survives a reload and is shared by the dev panel and the phone's iframe. */
export function createStoredState<State>(key: string, defaultState: State): StoredState<State> {
  let cachedJson: string | null = null;
  let cachedState = defaultState;

  function getState(): State {
    const json = localStorage.getItem(key);
    if (json !== cachedJson) {
      cachedJson = json;
      cachedState = { ...defaultState, ...JSON.parse(json ?? '{}') };
    }
    return cachedState;
  }

  return {
    getState,
    updateState(changes) {
      localStorage.setItem(key, JSON.stringify({ ...getState(), ...changes }));
      // The browser sends `storage` events to other windows only.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      function handleStorage(event: StorageEvent) {
        if (event.key === key) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}
