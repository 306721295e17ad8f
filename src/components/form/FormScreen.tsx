import type { ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useZodForm';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { Screen } from '../common/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';
import { FormBody } from './FormBody';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends ScreenHeaderProps {
  form: FormSubmission;
  submitLabel: string;
  background?: 'background' | 'surface';
  /** A notice to show while offline, besides the footer's hint that a connection is needed. */
  offlineMessage?: string;
  /** Replaces the submit button. */
  footer?: ReactNode;
}

/** A form that saves straight to the server. An outbox form composes Screen and FormBody itself. */
export function FormScreen({
  form,
  submitLabel,
  background = 'surface',
  offlineMessage,
  footer,
  children,
  ...headerProps
}: FormScreenProps) {
  return (
    <Screen background={background} header={<ScreenHeader exit="close" {...headerProps} />}>
      <FormBody footer={footer || <SubmitButton form={form} label={submitLabel} />}>
        {offlineMessage !== undefined && <ConnectionNotice message={offlineMessage} />}
        {children}
      </FormBody>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
