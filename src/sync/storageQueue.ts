import type { KeyValueStore } from '../services/Services';

// Keyed by storage, not by session, so that a new session reads after the previous one's writes.
const queueTails = new WeakMap<KeyValueStore, Promise<unknown>>();

/** Resolves when every operation enqueued for `storage` so far has settled. */
export async function flushStorageQueue(storage: KeyValueStore): Promise<void> {
  await queueTails.get(storage);
}

/** Runs `operation` after all earlier ones, so that no two read-modify-write steps interleave. */
export function enqueueOperation<Result>(
  storage: KeyValueStore,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = flushStorageQueue(storage).then(operation);
  queueTails.set(storage, Promise.allSettled([result]));
  return result;
}
