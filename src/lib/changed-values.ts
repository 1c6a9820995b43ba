/** Returns the fields of `values` that differ from `initialValues`. */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
