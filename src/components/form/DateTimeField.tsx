import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeInput, type DateTimeMode } from './DateTimeInput';
import { type BoundFieldProps, Field } from './Field';

interface DateTimeFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  mode: DateTimeMode;
  placeholder?: string;
}

/** An optional field can be cleared, which sets its value to null. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  placeholder,
  ...labelProps
}: DateTimeFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string | null) {
    field.onChange(value);
    field.onBlur();
  }

  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...labelProps}>
      <DateTimeInput
        label={labelProps.label}
        mode={mode}
        value={field.value}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onChange={changeValue}
        onClear={labelProps.isOptional ? () => changeValue(null) : undefined}
      />
    </Field>
  );
}
