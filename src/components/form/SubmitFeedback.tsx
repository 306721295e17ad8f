import type { FormSubmission } from '../../hooks/useZodForm';
import { Notice } from '../common/Notice';
import { ConnectionHint } from './ConnectionHint';

/** Says why the last submission of `form` failed, or why it cannot be submitted now. */
export function SubmitFeedback({ form }: { form: FormSubmission }) {
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      {form.lacksConnection && <ConnectionHint />}
    </>
  );
}
