import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../store/hooks';
import { createDraftController, type DraftController } from '../sync/draftController';
import type { DraftRoute } from '../sync/types';

export type { DraftController };

/**
 * Returns the draft of the form `key`, which is read once at mount. The current screen reopens it
 * for a correction or after the app was killed; a form in a sheet passes a `reopeningRoute` instead.
 */
export function useDraft<Values>(key: string, reopeningRoute?: DraftRoute) {
  const store = useAppStore();
  const route = useRoute();
  const [draft] = useState(() =>
    createDraftController<Values>(store, key, reopeningRoute ?? route),
  );
  const isScreen = !reopeningRoute;

  useEffect(() => {
    // A sheet is mounted while hidden, so it counts as open only after a change.
    if (isScreen) {
      draft.open();
    }
    return draft.close;
  }, [draft, isScreen]);

  return draft;
}

/** True once the form's values are stored, and false again if a later write fails. */
export function useIsDraftSaved({ clientId }: Pick<DraftController<unknown>, 'clientId'>): boolean {
  return useAppSelector(
    ({ outbox }) =>
      outbox.drafts[clientId]?.values !== undefined && outbox.unsavedDraftId !== clientId,
  );
}
