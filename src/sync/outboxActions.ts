import { t } from '../i18n';
import { getServerNow } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { DeviceError } from './DeviceError';
import { updateEntry } from './entryStorage';
import { selectIsDiscardable } from './selectors';
import type { Draft, OutboxItem, Submission } from './types';

/**
 * Queues `submission`, or replaces the refused item with its `clientId`. Resolves only after the
 * storage write. Repeating the same submission does nothing.
 */
export function submitItem(submission: Submission, draft?: Draft): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { clientId } = submission.body;
    const item: OutboxItem = {
      // The store freezes what it holds, and a form may still mutate its values.
      ...(JSON.parse(JSON.stringify(submission)) as Submission),
      clientId,
      status: 'waiting',
      submittedAt: getServerNow(getState()).getTime(),
      clockOffsetMs: getState().device.clockOffsetMs,
      fileIds: {},
      isOutcomeUnknown: false,
    };
    return dispatch(
      updateEntry(clientId, entry => {
        if (!entry.item || entry.item.status === 'refused') {
          return { draft, item };
        }
        if (JSON.stringify(entry.item.body) !== JSON.stringify(item.body)) {
          throw new DeviceError(t('sync.errors.locked'), 'conflict');
        }
        return entry;
      }),
    );
  };
}

function requeueItem(clientId: string, amendItem: (item: OutboxItem) => OutboxItem) {
  return updateEntry(clientId, entry =>
    entry.item?.status === 'refused'
      ? { ...entry, item: { ...amendItem(entry.item), status: 'waiting', refusal: undefined } }
      : entry,
  );
}

/** Queues a refused item again, unchanged. */
export function retryItem(clientId: string) {
  return requeueItem(clientId, item => item);
}

/** Queues a refused second completion as a record that completes no task. */
export function keepAsExtraRecord(clientId: string) {
  return requeueItem(clientId, item =>
    item.kind === 'checkRecord'
      ? { ...item, task: undefined, body: { ...item.body, isExtra: true } }
      : item,
  );
}

/** Deletes an unsent item. Rejects if the server may already have it. */
export function discardItem(clientId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      updateEntry(clientId, ({ item }) => {
        if (item && !selectIsDiscardable(getState(), item)) {
          throw new DeviceError(t('sync.errors.locked'), 'conflict');
        }
        return {};
      }),
    );
}
