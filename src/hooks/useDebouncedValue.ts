import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** An empty `value` applies at once, so that a cleared search never shows its last result. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  if (!value && debouncedValue !== value) {
    setDebouncedValue(value);
  }
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
