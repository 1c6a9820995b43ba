import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

export interface FormEdit<Values> {
  changes: Partial<Values>;
  /** The values on which `changes` are based. */
  expectedValues: Partial<Values>;
}

export function listChangedFields<Values extends object>(
  baseValues: Values,
  values: Values,
): (keyof Values)[] {
  const names = Object.keys(values) as (keyof Values)[];
  return names.filter((name) => !isEqual(values[name], baseValues[name]));
}

/** Returns the edit that turns `baseValues` into `values`, or null when they are equal. */
export function createEdit<Values extends object>(
  baseValues: Values,
  values: Values,
  isIncluded: (name: keyof Values) => boolean = () => true,
): FormEdit<Values> | null {
  const names = listChangedFields(baseValues, values).filter(isIncluded);
  if (names.length === 0) return null;
  return { changes: pick(values, names), expectedValues: pick(baseValues, names) };
}
