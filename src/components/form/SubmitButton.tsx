import { useIsOnline } from '../../hooks/useIsOnline';
import type { FormSubmission } from '../../hooks/useZodForm';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { ConnectionHint } from './ConnectionHint';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: FormSubmission;
  /** False for a form that saves on the phone. Otherwise the button is disabled while offline. */
  needsConnection?: boolean;
}

/** Submits `form`, and shows above itself why the last attempt failed. */
export function SubmitButton({
  form,
  needsConnection = true,
  isDisabled,
  ...buttonProps
}: SubmitButtonProps) {
  const isOnline = useIsOnline();
  const lacksConnection = needsConnection && !isOnline;
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      {lacksConnection && <ConnectionHint />}
      <Button
        isBusy={form.isSubmitting}
        isDisabled={isDisabled || lacksConnection}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
