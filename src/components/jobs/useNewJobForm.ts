import { useDefaultParkId } from '../../hooks/useDefaultParkId';
import type { DraftController } from '../../hooks/useDraft';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useZodForm } from '../../hooks/useZodForm';
import { createJobValues, type JobPrefill, jobSchema, type JobValues } from './jobForm';

/** A form that saves to `draft` as it changes, and submits to the outbox. */
export function useNewJobForm(
  draft: DraftController<JobValues>,
  prefill: JobPrefill,
  onSaved: () => void,
) {
  const initialValues = draft.initialValues ?? createJobValues(prefill);
  const defaultParkId = useDefaultParkId(initialValues.parkId || prefill.parkId);
  const form = useZodForm({
    schema: jobSchema,
    defaultValues: { ...initialValues, parkId: defaultParkId },
    canSubmitOffline: true,
    async onSubmit(values) {
      const { parkId, moduleKey, title } = values;
      const body = { ...values, clientId: draft.clientId };
      await draft.submit({ kind: 'job', parkId, moduleKey, title, body });
      onSaved();
    },
  });
  useDraftAutosave(draft, form);
  return form;
}
