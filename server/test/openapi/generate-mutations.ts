import fc from 'fast-check';
import {
  BAD_HEADERS,
  listBadValues,
  MALFORMED_BODIES,
  RAW_URL_VALUES,
  WRONG_TYPES,
} from './bad-values.ts';

function createFieldMutation({ location, name, schema }, recordIds) {
  const value = fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...listBadValues(name, schema, recordIds)) },
    fc.constantFrom(...WRONG_TYPES, ...(location === 'body' ? [] : RAW_URL_VALUES)),
  );
  return value.map((badValue) => ({ location, name, value: badValue }));
}

/** The same `seed` gives the same mutations, apart from the ids of `records`. */
export function generateMutations(operation, records, seed) {
  const mutation = fc.oneof(
    ...operation.fields.map((field) => ({
      weight: 3,
      arbitrary: createFieldMutation(field, Object.values(records.ids)),
    })),
    fc.constantFrom(...BAD_HEADERS).map(([name, value]) => ({ location: 'header', name, value })),
    fc.constantFrom(...MALFORMED_BODIES).map((value) => ({ location: 'raw', name: 'body', value })),
  );
  const mutations = fc.array(mutation, { minLength: 1, maxLength: 2 });
  return fc.sample(mutations, {
    seed: fc.hash(`${operation.id}:${seed}`),
    numRuns: 1,
    unbiased: true,
  })[0];
}
