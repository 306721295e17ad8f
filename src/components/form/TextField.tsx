import { type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { type BoundFieldProps, Field } from './Field';
import { Input, type InputProps } from './Input';

const NEXT_FIELD_PROPS: Partial<InputProps> = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Omit<InputProps, 'aria-label'>;

/** With `enterKeyHint="next"`, the return key moves to the following text field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <Input
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        // Passing through an empty field is not yet an error.
        onBlur={() => field.value && field.onBlur()}
        hasError={fieldState.invalid}
        {...(inputProps.enterKeyHint === 'next' && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}
