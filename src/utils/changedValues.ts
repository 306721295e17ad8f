/** Returns the entries of `values` that differ from `initialValues`, for a PATCH body. */
export function getChangedValues<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const key in values) {
    if (JSON.stringify(values[key]) !== JSON.stringify(initialValues[key])) {
      changedValues[key] = values[key];
    }
  }
  return changedValues;
}
