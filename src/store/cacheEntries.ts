import type { StoreContext } from './context';
import { getCacheKeyPrefix } from './storageKeys';

/** Android can write a value of about 2 MB but cannot read it back. */
const MAX_VALUE_LENGTH = 500_000;

// Every entry can be fetched again, so a storage failure here is a cache miss and never an error.

/** Returns the signed-in user's readable entries in `namespace`. */
export async function readCacheEntries<Entry>(
  { services: { cacheStorage }, session }: StoreContext,
  namespace: string,
): Promise<Entry[]> {
  if (!session) {
    return [];
  }
  const prefix = getCacheKeyPrefix(session.userId, namespace);
  const storageKeys = await cacheStorage.getAllKeys().catch(() => []);
  const results = await Promise.allSettled(
    storageKeys
      .filter(storageKey => storageKey.startsWith(prefix))
      .map(async storageKey => JSON.parse((await cacheStorage.getItem(storageKey)) ?? '') as Entry),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}

/** Stores `entry`, or removes the stored one if `entry` is null or oversized. */
export async function writeCacheEntry(
  { services: { cacheStorage }, session, signal }: StoreContext,
  namespace: string,
  key: string,
  entry: object | null,
): Promise<void> {
  if (!session || signal.aborted) {
    return;
  }
  const storageKey = getCacheKeyPrefix(session.userId, namespace) + key;
  const value = JSON.stringify(entry);
  const write =
    entry && value.length <= MAX_VALUE_LENGTH
      ? cacheStorage.setItem(storageKey, value)
      : cacheStorage.removeItem(storageKey);
  await write.catch(() => undefined);
}
