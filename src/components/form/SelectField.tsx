import { type FieldValues, useController } from 'react-hook-form';
import { useSheet } from '../../hooks/useSheet';
import type { Option } from '../common/OptionRow';
import { SelectSheet } from '../common/SelectSheet';
import { type BoundFieldProps, Field } from './Field';
import { PickerButton } from './PickerButton';

export interface SelectFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  options: Option<unknown>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder,
  ...labelProps
}: SelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useSheet();
  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...labelProps}>
      <PickerButton
        label={labelProps.label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      <SelectSheet
        sheet={sheet}
        title={labelProps.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
      />
    </Field>
  );
}
