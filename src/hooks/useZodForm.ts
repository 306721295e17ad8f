import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { isApiError } from '../api/errors';
import { t } from '../i18n';
import { useAsyncAction } from './useAsyncAction';
import { useIsOnline } from './useIsOnline';

/** What FormScreen and SubmitButton need from a form. */
export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** True while `submit` is disabled because the phone is offline. */
  lacksConnection: boolean;
  submitError: string | undefined;
}

interface ZodFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Keeps `submit` enabled while offline, as a form that saves on the phone requires. */
  canSubmitOffline?: boolean;
  /** A rejection is shown on the form, and the input is kept. */
  onSubmit(values: Output): Promise<unknown> | void;
}

/** A react-hook-form form that validates on blur and on submit, and shows the server's errors. */
export function useZodForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  canSubmitOffline = false,
  onSubmit,
}: ZodFormOptions<Input, Output>) {
  const isOnline = useIsOnline();
  const lacksConnection = !isOnline && !canSubmitOffline;
  const [submitError, setSubmitError] = useState<string>();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: () => t('common.validation.required') }),
    defaultValues,
    mode: 'onTouched',
  });

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = (isApiError(error) && error.fieldErrors) || {};
      for (const [fieldName, message] of Object.entries(fieldErrors)) {
        form.setError(fieldName as Path<Input>, { message });
      }
      throw error;
    }
  }

  const { run: submit, isBusy: isSubmitting } = useAsyncAction(() => {
    // The return key calls `submit` even while the submit button is disabled.
    if (lacksConnection) {
      return;
    }
    setSubmitError(undefined);
    return form.handleSubmit(submitValues)();
  }, setSubmitError);

  const submission: FormSubmission = {
    submit,
    isSubmitting,
    isDirty: form.formState.isDirty,
    lacksConnection,
    submitError,
  };
  return { ...form, ...submission };
}
