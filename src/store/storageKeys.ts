/** Increase when a cached response changes shape. Entries of other versions are never read. */
const CACHE_VERSION = 2;

/** Every `cacheStorage` key with this prefix is erased when a session ends. */
export const SESSION_CACHE_PREFIX = 'session:';

/** The FileStore directory that is erased when a session ends. */
export const DOWNLOADS_DIRECTORY = 'downloads';

export function getCacheKeyPrefix(userId: string, namespace: string): string {
  return `${SESSION_CACHE_PREFIX}v${CACHE_VERSION}:${userId}:${namespace}:`;
}
