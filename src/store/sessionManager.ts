import type { Credentials, Services } from '../services/Services';
import type { Session, SessionEndReason } from './context';
import { openStore } from './openStore';
import { DOWNLOADS_DIRECTORY, SESSION_CACHE_PREFIX } from './storageKeys';
import type { AppStore } from './store';

export interface SessionState {
  store: AppStore;
  session: Session | null;
  /** Why the previous session ended, if it ended while the app was running. */
  endReason?: SessionEndReason;
}

/** Runs every step even if another fails, so that signing out always completes. */
async function eraseSessionData({ tokenStore, cacheStorage, fileStore, notifier }: Services) {
  async function eraseCache() {
    const keys = await cacheStorage.getAllKeys();
    const sessionKeys = keys.filter(key => key.startsWith(SESSION_CACHE_PREFIX));
    await Promise.all(sessionKeys.map(key => cacheStorage.removeItem(key)));
  }
  await Promise.allSettled([
    tokenStore.clearCredentials(),
    eraseCache(),
    fileStore.removePath(DOWNLOADS_DIRECTORY),
    notifier.register(null),
  ]);
}

/** Replaces the store at launch, sign-in and sign-out, and reports each one to `onChange`. */
export function createSessionManager(services: Services, onChange: (state: SessionState) => void) {
  let abortController = new AbortController();

  async function replaceStore(credentials: Credentials | null, endReason?: SessionEndReason) {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;

    async function endSession(reason: SessionEndReason) {
      // A late 401 for an earlier session must not end the current one.
      if (signal.aborted) {
        return;
      }
      abortController.abort();
      await eraseSessionData(services);
      await replaceStore(null, reason);
    }

    const session = credentials && { ...credentials, end: endSession };
    const store = await openStore({ services, session, signal });
    if (!signal.aborted) {
      onChange({ store, session, endReason });
    }
  }

  return {
    async start() {
      await replaceStore(await services.tokenStore.loadCredentials().catch(() => null));
    },
    async signIn(credentials: Credentials) {
      await services.tokenStore.saveCredentials(credentials);
      await replaceStore(credentials);
    },
    stop: () => abortController.abort(),
  };
}
