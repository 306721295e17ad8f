import { useEffect, useEffectEvent } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` when the user changes one of `fieldNames`. `setValue` does not trigger it. */
export function useFieldChange<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  fieldNames: FieldPath<Values>[],
  onChange: () => void,
): void {
  const handleChange = useEffectEvent((changedName: string | undefined) => {
    if (fieldNames.some(fieldName => fieldName === changedName)) {
      onChange();
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && handleChange(name),
      }),
    [subscribe],
  );
}
