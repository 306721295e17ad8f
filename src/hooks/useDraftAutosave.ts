import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { DraftController } from '../sync/draftController';

/** Saves `draft` on each change of a react-hook-form form, without re-rendering it. */
export function useDraftAutosave<Values extends FieldValues>(
  draft: DraftController<Values>,
  { getValues, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
): void {
  useEffect(() => {
    draft.setDefaults(getValues());
    return subscribe({ formState: { values: true }, callback: ({ values }) => draft.save(values) });
  }, [draft, getValues, subscribe]);
}
