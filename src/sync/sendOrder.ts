import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectWaitingItems } from './selectors';
import type { OutboxItem } from './types';

const BASE_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 120_000;
/** After this many failures of its source record, a job is sent without the link. */
const MAX_SOURCE_FAILURE_COUNT = 6;

/** Returns the delay after `failureCount` consecutive failures of one item. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Waiting items in the order of sending: incidents, then the rest, oldest first. */
export const selectSendQueue = createSelector(selectWaitingItems, waitingItems => {
  const items = [...waitingItems].reverse();
  return [
    ...items.filter(item => item.kind === 'incident'),
    ...items.filter(item => item.kind !== 'incident'),
  ];
});

/** The first queued item that is neither backing off nor waiting for its source record. */
export const selectNextItem = createSelector(
  selectSendQueue,
  (state: RootState) => state.outbox.retries,
  (queue, retries) => {
    function isWaitingForSource(item: OutboxItem): boolean {
      const sourceId = item.kind === 'job' && item.body.sourceRecordClientId;
      if (!sourceId || (retries[sourceId]?.failureCount ?? 0) >= MAX_SOURCE_FAILURE_COUNT) {
        return false;
      }
      return queue.some(({ clientId }) => clientId === sourceId);
    }
    return queue.find(item => !retries[item.clientId]?.isBackingOff && !isWaitingForSource(item));
  },
);
