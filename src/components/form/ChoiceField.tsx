import { type FieldValues, useController } from 'react-hook-form';
import type { Choice } from './ChoiceButton';
import { ChoiceGroup } from './ChoiceGroup';
import { type BoundFieldProps, Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  choices: Choice<unknown>[];
  isTiled?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  choices,
  isTiled,
  ...labelProps
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...labelProps}>
      <ChoiceGroup
        label={labelProps.label}
        choices={choices}
        isTiled={isTiled}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
