import fc from 'fast-check';

const index = fc.nat(7);

function defineStep(weight, name, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

export const stepsArbitrary = fc.array(
  fc.oneof(
    defineStep(10, 'makeEdit', {
      kind: fc.constantFrom(
        'addProject',
        'addItem',
        'addItem',
        'addItem',
        'rename',
        'replaceFile',
        'select',
        'delete',
      ),
      index,
    }),
    defineStep(6, 'settleRequest', { outcome: fc.constant('success'), index }),
    defineStep(5, 'settleRequest', {
      outcome: fc.constantFrom(
        'lostRequest',
        'lostResponse',
        'delayedResponse',
        'serverError',
        'captivePortal',
      ),
      index,
    }),
    defineStep(2, 'setNetwork', { isOnline: fc.constantFrom(true, true, false) }),
    defineStep(2, 'advanceTime', { delayMs: fc.constantFrom(2000, 8000, 130_000) }),
    defineStep(2, 'refetchState'),
    defineStep(1, 'expireAccessToken'),
    defineStep(1, 'revokeSession'),
    defineStep(2, 'killApp', { writeCount: fc.nat(4) }),
  ),
  { maxLength: 40, size: 'max' },
);

/** The edit that a `makeEdit` step means in `state`. It adds a project when it has no target. */
export function planEdit({ records }, { kind, index }, version) {
  const items = records.filter((record) => record.projectId);
  const projects = records.filter((record) => !record.projectId);
  const candidates =
    { addProject: [], addItem: projects, replaceFile: items, select: items }[kind] ?? records;
  const target = candidates[index % candidates.length];
  const newId = `record-${version}`;
  if (!target) return { type: 'create', id: newId };

  const { id, projectId } = target;
  const itemIds = items.slice(items.indexOf(target)).map((item) => item.id);
  return {
    addItem: { type: 'create', id: newId, projectId: id, hasFile: true },
    rename: { type: 'update', id, projectId },
    replaceFile: { type: 'update', id, projectId, hasFile: true },
    select: { type: 'select', id: 'portfolio', itemIds },
    delete: { type: 'delete', id, projectId },
  }[kind];
}
