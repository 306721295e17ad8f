import type { FormSubmission } from '../../hooks/useZodForm';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: FormSubmission;
}

/** Submits `form`, and shows above itself why the last attempt failed. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
