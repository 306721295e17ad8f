import type { Me } from '../api/generatedApi';
import { observeStore } from '../sync/observeStore';
import type { StoreContext } from './context';
import { discardResponses, selectSavedMe } from './responseCache';
import { DOWNLOADS_DIRECTORY } from './storageKeys';
import type { AppStore } from './store';

const ROLE_RANKS = { staff: 0, manager: 1, admin: 2 };

/** True if `previous` could read a record that `current` cannot. */
function hasLostAccess(previous: Me, current: Me): boolean {
  if (!previous.member) {
    return false;
  }
  return (
    current.member?.id !== previous.member.id ||
    ROLE_RANKS[current.member.role] < ROLE_RANKS[previous.member.role] ||
    previous.parks.some(({ id }) => !current.parks.some(park => park.id === id))
  );
}

/**
 * Erases saved responses and downloads when the user loses a park, a role or their organisation.
 * All are erased, because one list can cover several parks and a file does not name its park.
 */
export function eraseCacheOnAccessLoss(store: AppStore, { services, signal }: StoreContext): void {
  let latestMe: Me | undefined;
  observeStore(store, selectSavedMe, me => {
    const previousMe = latestMe;
    latestMe = me;
    if (previousMe && me && hasLostAccess(previousMe, me) && !signal.aborted) {
      store.dispatch(discardResponses());
      services.fileStore.removePath(DOWNLOADS_DIRECTORY).catch(() => undefined);
    }
  });
}
