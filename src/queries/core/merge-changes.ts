/** The `mergePayloads` of an update that sends only its changed fields. */
export function mergeChanges<Payload extends { changes: object }>(
  earlier: Payload,
  later: Payload,
): Payload {
  return { ...later, changes: { ...earlier.changes, ...later.changes } };
}
