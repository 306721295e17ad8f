import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ItemKind, OutboxItem } from './types';

/** Waiting, refused and recently sent items, newest first. */
export const selectOutboxItems = createSelector(
  (state: RootState) => state.outbox.items,
  items =>
    Object.values(items)
      .sort((first, second) => first.submittedAt - second.submittedAt)
      .reverse(),
);

export const selectWaitingItems = createSelector(selectOutboxItems, items =>
  items.filter(item => item.status === 'waiting'),
);

export const selectHasWaitingItems = (state: RootState) => selectWaitingItems(state).length > 0;

export const selectAttentionItems = createSelector(selectOutboxItems, items =>
  items.filter(needsAttention),
);

export const selectSentItems = createSelector(selectOutboxItems, items =>
  items.filter(item => item.status === 'sent' && !needsAttention(item)),
);

export const selectUnsentCount = createSelector(
  selectOutboxItems,
  items => items.filter(item => item.status !== 'sent').length,
);

/** True if the server certainly lacks `item`, so that the user can discard it. */
export function selectIsDiscardable({ outbox }: RootState, item: OutboxItem): boolean {
  const isSending = outbox.activeSend?.clientId === item.clientId;
  return (
    item.status === 'refused' || (item.status === 'waiting' && !item.isOutcomeUnknown && !isSending)
  );
}

function needsAttention(item: OutboxItem): boolean {
  return item.status === 'refused' || Boolean(item.missingPhotoCount);
}

/** True if only its task stops `item` from being stored, which no correction can change. */
export function canKeepAsExtraRecord({ kind, refusal }: OutboxItem): boolean {
  return (
    kind === 'checkRecord' &&
    (refusal?.code === 'task_already_completed' || refusal?.fieldErrors?.completedAt !== undefined)
  );
}

export function filterByKind<Kind extends ItemKind>(items: OutboxItem[], kind: Kind) {
  return items.filter(item => item.kind === kind) as OutboxItem<Kind>[];
}

/** True if data requested at `fetchedAt` may lack `item`. */
export function isNewerThan({ acknowledgedAt = Infinity }: OutboxItem, fetchedAt = 0): boolean {
  return acknowledgedAt > fetchedAt;
}
