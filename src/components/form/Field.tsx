import { type PropsWithChildren, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';
import { FormScrollContext } from './FormScrollContext';

interface LabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that bind a field component to a form. */
export interface BoundFieldProps<Values extends FieldValues> extends LabelProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface FieldProps extends Partial<LabelProps>, PropsWithChildren {
  error?: string;
  /** Pass `field.ref`: react-hook-form calls `focus` on the first invalid field. */
  ref?: Ref<{ focus(): void }>;
}

/** A label, a control and its hint or error. */
export function Field({ label, hint, isOptional, error, ref, children }: FieldProps) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(FormScrollContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }),
    [scrollToField],
  );

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {label !== undefined && (
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="label" className="shrink">
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="foreground-muted">
              {t('common.optional')}
            </AppText>
          )}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="foreground-muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
