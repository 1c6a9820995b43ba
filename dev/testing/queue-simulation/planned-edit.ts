// A planner builds the payload that a screen would queue for one type of edit. `planEdit` takes the
// record that the step selected, and `{ state, id, text, index, enqueueFile }`, where `state` is what
// the phone shows and `id` and `text` are unique to the edit.

/** `listTargets` returns the records in a state that the edit can apply to. */
export function definePlanner(listTargets, planEdit) {
  return { listTargets, planEdit };
}

export function buildFieldEdit(record, changes) {
  const entries = Object.keys(changes).map((field) => [field, record[field]]);
  return { changes, expectedValues: Object.fromEntries(entries) };
}

export const listIds = (records) => records.map(({ id }) => id);
