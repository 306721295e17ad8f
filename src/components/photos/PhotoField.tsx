import { type FieldValues, useController } from 'react-hook-form';
import { type BoundFieldProps, Field } from '../form/Field';
import { PhotoInput } from './PhotoInput';

/** Binds PhotoInput to a `string[]` value. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  ...labelProps
}: BoundFieldProps<Values> & { maxCount?: number }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...labelProps}>
      <PhotoInput photoIds={field.value} onChange={field.onChange} maxCount={maxCount} />
    </Field>
  );
}
