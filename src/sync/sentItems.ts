import { millisecondsInWeek } from 'date-fns/constants';
import { readCacheEntries, writeCacheEntry } from '../store/cacheEntries';
import { entriesChanged, itemAcknowledged } from '../store/slices/outboxSlice';
import type { AppThunk } from '../store/store';
import { groupBy } from '../utils/collections';
import { runExclusively, writeEntry } from './entryStorage';
import { isNewerThan, needsAttention } from './selectors';
import { removeStagedFiles } from './stagedFiles';
import { findStagedNames } from './stagedNames';
import type { OutboxItem } from './types';

// A sent item stays in the cache, so that lists saved before its acknowledgement still show it.
const NAMESPACE = 'sentItems';
const MAX_RESTORED_COUNT_PER_KIND = 250;

/** Moves `sentItem` from the outbox to the cache, and removes its staged photos. */
export function acknowledgeItem(sentItem: OutboxItem): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    runExclusively(context, async () => {
      const { clientId } = sentItem;
      const stagedNames = findStagedNames(getState().outbox.items[clientId]?.body);
      dispatch(itemAcknowledged(sentItem));
      await writeCacheEntry(context, NAMESPACE, clientId, sentItem);
      await writeEntry(context, clientId, {}).then(
        () => removeStagedFiles(context, stagedNames),
        // The next launch posts the remaining entry again, which the server ignores.
        () => undefined,
      );
    });
}

export function dismissMissingPhotos(sentItem: OutboxItem): AppThunk {
  return (dispatch, _getState, context) => {
    const item = { ...sentItem, missingPhotoCount: 0 };
    dispatch(entriesChanged({ [item.clientId]: { item } }));
    writeCacheEntry(context, NAMESPACE, item.clientId, item);
  };
}

/** Loads the last week's sent items, and evicts the rest. */
export function restoreSentItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const sentItems = await readCacheEntries<OutboxItem>(context, NAMESPACE);
    sentItems.sort((first, second) => second.submittedAt - first.submittedAt);

    const entries: Record<string, { item: OutboxItem }> = {};
    for (const [, items] of groupBy(sentItems, item => item.kind)) {
      items.forEach((item, index) => {
        const isRecent =
          index < MAX_RESTORED_COUNT_PER_KIND && isNewerThan(item, Date.now() - millisecondsInWeek);
        if (!isRecent && !needsAttention(item)) {
          writeCacheEntry(context, NAMESPACE, item.clientId, null);
        } else if (!getState().outbox.items[item.clientId]) {
          entries[item.clientId] = { item };
        }
      });
    }
    dispatch(entriesChanged(entries));
  };
}
