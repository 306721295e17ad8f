import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../common/SwitchRow';
import type { BoundFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} description={hint} value={field.value} onChange={field.onChange} />
  );
}
