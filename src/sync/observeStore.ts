import type { AppStore, RootState } from '../store/store';

/** Calls `listener` with the selected value now and on each change. Returns its unsubscriber. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
  listener(value);
  return unsubscribe;
}
