import { millisecondsInDay } from 'date-fns/constants';
import { t } from '../i18n';
import { getServerNow } from '../store/selectors';
import { draftSaveFailed } from '../store/slices/outboxSlice';
import type { AppThunk, RootState } from '../store/store';
import { showErrorToast } from '../utils/toast';
import { updateEntry } from './entryStorage';
import type { Draft, DraftRoute, OutboxItem } from './types';

/** A form that was interrupted longer ago than this keeps its draft but does not reopen itself. */
const MAX_RECOVERY_AGE_MS = millisecondsInDay;

function isEditable(item: OutboxItem | undefined): boolean {
  return !item || item.status === 'refused';
}

/** Returns the route that reopens `draft` in its form. */
export function getReopeningRoute(clientId: string, { route }: Draft): Required<DraftRoute> {
  return { name: route.name, params: { ...route.params, draftClientId: clientId } };
}

/** Returns the `clientId` of the draft that `route` reopens, or of the unsubmitted one for `key`. */
export function findDraftId({ outbox }: RootState, key: string, { params = {} }: DraftRoute) {
  const reopenedId = 'draftClientId' in params ? params.draftClientId : undefined;
  const clientIds = Object.keys(outbox.drafts);
  return (
    clientIds.find(clientId => clientId === reopenedId && isEditable(outbox.items[clientId])) ??
    clientIds.find(clientId => outbox.drafts[clientId]?.key === key && !outbox.items[clientId])
  );
}

/** Replaces a draft with the result of `update`, unless its item is waiting or sent. */
export function updateDraft(clientId: string, update: (draft?: Draft) => Draft | undefined) {
  return updateEntry(clientId, entry =>
    isEditable(entry.item) ? { ...entry, draft: update(entry.draft) } : entry,
  );
}

/** Tells the user once that the draft `clientId` is not being stored. */
export function reportDraftFailure(clientId: string): AppThunk {
  return (dispatch, getState, { signal }) => {
    if (!signal.aborted && getState().outbox.unsavedDraftId !== clientId) {
      dispatch(draftSaveFailed(clientId));
      showErrorToast(t('sync.errors.draftFailed'));
    }
  };
}

/** Marks a draft as closed, or removes it if it has no values. */
export function closeDraft(clientId: string): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      updateDraft(clientId, draft =>
        draft?.values === undefined ? undefined : { ...draft, isOpen: false },
      ),
      // If this write fails, the form reopens at the next launch.
    ).catch(() => undefined);
}

/** Closes the drafts that the previous run left open, and resolves to the latest one's route. */
export function closeInterruptedDrafts(): AppThunk<Promise<Required<DraftRoute> | undefined>> {
  return async (dispatch, getState) => {
    const { drafts, items } = getState().outbox;
    const minUpdatedAt = getServerNow(getState()).getTime() - MAX_RECOVERY_AGE_MS;
    const openDrafts = Object.entries(drafts)
      .filter(([clientId, draft]) => draft.isOpen && isEditable(items[clientId]))
      .sort(([, first], [, second]) => second.updatedAt - first.updatedAt);
    await Promise.all(openDrafts.map(([clientId]) => dispatch(closeDraft(clientId))));

    const latest = openDrafts.find(([, draft]) => draft.updatedAt >= minUpdatedAt);
    return latest && getReopeningRoute(...latest);
  };
}
