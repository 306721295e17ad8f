import { selectIsOnline } from '../store/selectors';
import type { RootState } from '../store/store';
import { selectAttentionItems, selectUnsentCount } from './selectors';

interface SyncStatus {
  name: 'unreadable' | 'offline' | 'attention' | 'sending';
  /** Records, not photos. */
  count: number;
}

/** Returns what the banner reports, or undefined if it is hidden. */
export function selectSyncStatus(state: RootState): SyncStatus | undefined {
  const unsentCount = selectUnsentCount(state);
  const attentionCount = selectAttentionItems(state).length;
  if (!selectIsOnline(state) && unsentCount > 0) {
    return { name: 'offline', count: unsentCount };
  }
  if (attentionCount > 0) {
    return { name: 'attention', count: attentionCount };
  }
  if (state.outbox.hasBacklog && unsentCount > 0) {
    return { name: 'sending', count: unsentCount };
  }
  if (state.outbox.hasUnreadableEntries) {
    return { name: 'unreadable', count: 0 };
  }
  return selectIsOnline(state) ? undefined : { name: 'offline', count: 0 };
}
