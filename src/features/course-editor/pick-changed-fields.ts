/** Returns the parsed `fields` whose form values are in `changedValues`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  changedValues: Partial<Record<keyof Fields, unknown>>,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name]) => name in changedValues);
  return Object.fromEntries(entries) as Partial<Fields>;
}
