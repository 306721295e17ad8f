import { millisecondsInDay } from 'date-fns/constants';
import { getServerNow } from '../store/selectors';
import { entriesChanged } from '../store/slices/outboxSlice';
import type { AppThunk } from '../store/store';
import { updateDraft } from './drafts';
import { listStoredIds, writeEntry } from './entryStorage';
import { listStagedFiles, removeStagedFiles } from './stagedFiles';
import { findStagedNames } from './stagedNames';
import { enqueueOperation } from './storageQueue';

export const MAX_DRAFT_AGE_MS = 90 * millisecondsInDay;

/** Removes drafts that were never submitted and have not been opened for MAX_DRAFT_AGE_MS. */
export function removeExpiredDrafts(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { drafts, items } = getState().outbox;
    const minUpdatedAt = getServerNow(getState()).getTime() - MAX_DRAFT_AGE_MS;
    return Promise.allSettled(
      Object.entries(drafts)
        .filter(([clientId, draft]) => !items[clientId] && draft.updatedAt < minUpdatedAt)
        .map(([clientId]) => dispatch(updateDraft(clientId, () => undefined))),
    );
  };
}

/**
 * Removes the user's staged files that no draft or item names. It is safe only before any form is
 * open, and does nothing if an entry is unreadable, because that entry may name any of them.
 */
export function removeOrphanedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const names = await listStagedFiles(context);
    const { drafts, items, hasUnreadableEntries } = getState().outbox;
    if (names.length === 0 || hasUnreadableEntries || context.signal.aborted) {
      return;
    }
    const referencedNames = new Set(findStagedNames([drafts, items]));
    await removeStagedFiles(
      context,
      names.filter(name => !referencedNames.has(name)),
    );
  };
}

/** Deletes all of the user's drafts, items and staged files, for a deleted account. Never rejects. */
export function eraseOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    // Not `updateEntry`, which rejects if another request's 401 has already ended the session.
    await enqueueOperation(context.services.outboxStorage, async () => {
      const clientIds = await listStoredIds(context).catch(() => []);
      await Promise.allSettled(clientIds.map(clientId => writeEntry(context, clientId, {})));
      dispatch(entriesChanged(Object.fromEntries(clientIds.map(clientId => [clientId, {}]))));
    });
    await removeStagedFiles(context, await listStagedFiles(context));
  };
}
