import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectWaitingItems } from './selectors';
import type { OutboxItem } from './types';

const BASE_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 120_000;
/** An incident keeps its priority over untried items for this many failures. */
const INCIDENT_FAILURE_ALLOWANCE = 2;
/** After this many failures of its source record, a job is sent ahead of it. */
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

/** The due item with the fewest failures, so that items that keep stalling cannot starve the rest. */
export const selectNextItem = createSelector(
  selectSendQueue,
  (state: RootState) => state.outbox.retries,
  (queue, retries): OutboxItem | undefined => {
    const getFailureCount = (clientId: string) => retries[clientId]?.failureCount ?? 0;
    const getRank = ({ clientId, kind }: OutboxItem) =>
      getFailureCount(clientId) - (kind === 'incident' ? INCIDENT_FAILURE_ALLOWANCE : 0);

    function isWaitingForSource(item: OutboxItem): boolean {
      const sourceId = item.kind === 'job' && item.body.sourceRecordClientId;
      if (!sourceId || !queue.some(({ clientId }) => clientId === sourceId)) {
        return false;
      }
      // The job gets one attempt after each further failure, so the source is first after an outage.
      return getFailureCount(sourceId) - getFailureCount(item.clientId) < MAX_SOURCE_FAILURE_COUNT;
    }

    return queue
      .filter(item => !retries[item.clientId]?.isBackingOff && !isWaitingForSource(item))
      .sort((first, second) => getRank(first) - getRank(second))[0];
  },
);
