import { millisecondsInWeek } from 'date-fns/constants';
import { readCacheEntries, writeCacheEntry } from '../store/cacheEntries';
import { entriesChanged, itemAcknowledged } from '../store/slices/outboxSlice';
import type { AppThunk } from '../store/store';
import { groupBy } from '../utils/collections';
import { runExclusively, writeEntry } from './entryStorage';
import { isNewerThan, selectSentItems } from './selectors';
import { removeStagedFiles } from './stagedFiles';
import { findStagedNames } from './stagedNames';
import type { OutboxItem } from './types';

// A sent item stays in the cache, so that lists saved before its acknowledgement still show it.
const NAMESPACE = 'sentItems';
const MAX_COUNT_PER_KIND = 100;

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

export function restoreSentItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const sentItems = await readCacheEntries<OutboxItem>(context, NAMESPACE);
    const entries = sentItems
      .filter(item => !getState().outbox.items[item.clientId])
      .map(item => [item.clientId, { item }]);
    dispatch(entriesChanged(Object.fromEntries(entries)));
  };
}

/** Removes those of `clientIds` that are sent, so that no saved list shows a deleted record. */
export function removeSentItems(clientIds: string[]): AppThunk {
  return (dispatch, getState, context) => {
    const sentIds = clientIds.filter(
      clientId => getState().outbox.items[clientId]?.status === 'sent',
    );
    dispatch(entriesChanged(Object.fromEntries(sentIds.map(clientId => [clientId, {}]))));
    sentIds.forEach(clientId => writeCacheEntry(context, NAMESPACE, clientId, null));
  };
}

/** Removes old sent items, except those that the tasks saved on the phone do not reflect yet. */
export function evictSentItems(): AppThunk {
  return (dispatch, getState) => {
    const { parkWork } = getState();
    const minAcknowledgedAt = Date.now() - millisecondsInWeek;
    const clientIds = groupBy(selectSentItems(getState()), item => item.kind)
      .flatMap(([, items]) =>
        items.filter(
          (item, index) => index >= MAX_COUNT_PER_KIND || !isNewerThan(item, minAcknowledgedAt),
        ),
      )
      .filter(item => !isNewerThan(item, parkWork[item.parkId]?.fetchedAt ?? Infinity))
      .map(item => item.clientId);
    dispatch(removeSentItems(clientIds));
  };
}
