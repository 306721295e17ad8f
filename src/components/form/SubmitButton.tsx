import type { FormSubmission } from '../../hooks/useZodForm';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { ConnectionHint } from './ConnectionHint';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: FormSubmission;
}

/** Submits `form`, and shows above itself why the last attempt failed. */
export function SubmitButton({ form, isDisabled, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      {form.lacksConnection && <ConnectionHint />}
      <Button
        isBusy={form.isSubmitting}
        isDisabled={isDisabled || form.lacksConnection}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
