/** Converts a stored value, or returns it unchanged. `location` is its storage key or file path. */
export type Migration = (value: unknown, location: string) => unknown;

/** Converts each value under `users/<id>/<scope>`, such as `uploads` or `downloads/materials`. */
export function defineRecordMigration<Value>(
  scope: string,
  convertValue: (value: Value) => unknown,
): Migration {
  const pattern = new RegExp(`^users/[^/]+/${scope}($|[/.])`);
  return (value, location) => (pattern.test(location) ? convertValue(value as Value) : value);
}

/**
 * Converts each saved response, row or file, whose query key has `queryName` as its first part.
 * Version 2 also stores parts of a response, under `page.<index>.<key>` and `patch.<key>`, which
 * this does not match.
 */
export function defineQueryMigration<Data>(
  queryName: string,
  convertData: (data: Data) => unknown,
): Migration {
  return defineRecordMigration(`queries/${queryName}`, convertData);
}

/** Converts the payload of each queued edit of `type`. */
export function definePayloadMigration<Payload>(
  type: string,
  convertPayload: (payload: Payload) => unknown,
): Migration {
  return defineRecordMigration<{ type: string; payload: Payload }>('mutations', (entry) =>
    entry.type === type ? { ...entry, payload: convertPayload(entry.payload) } : entry,
  );
}
