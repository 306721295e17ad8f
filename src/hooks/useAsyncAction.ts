import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import { showErrorToast } from '../utils/toast';

/**
 * Wraps `action` so that it cannot run twice at once. The message of a rejection goes to
 * `onError`, which defaults to a toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown> | void,
  onError: (message: string) => void = showErrorToast,
) {
  const [isBusy, setIsBusy] = useState(false);
  // State updates too late to block a second tap in the same frame.
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      onError(getErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
