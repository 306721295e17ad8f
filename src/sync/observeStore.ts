import type { AppStore, RootState } from '../store/store';

/** Calls `listener` with the selected value now and on each change, until `signal` aborts. */
export function observeStore<Value>(
  store: AppStore,
  signal: AbortSignal,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
  signal.addEventListener('abort', unsubscribe);
  listener(value);
}
