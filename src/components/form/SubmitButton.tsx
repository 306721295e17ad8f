import type { FormSubmission } from '../../hooks/useZodForm';
import { Button, type ButtonProps } from '../common/Button';
import { SubmitFeedback } from './SubmitFeedback';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: FormSubmission;
}

/** Submits `form`, and shows above itself why the last attempt failed. */
export function SubmitButton({ form, isDisabled, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <SubmitFeedback form={form} />
      <Button
        isBusy={form.isSubmitting}
        isDisabled={isDisabled || form.lacksConnection}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
