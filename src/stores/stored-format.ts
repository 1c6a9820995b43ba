/**
 * The version of every value that the app persists. A release that changes a stored shape raises it
 * and converts older values in `parseStoredValue`.
 */
const FORMAT_VERSION = 1;

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

export function parseStoredValue(text: string): unknown {
  const { version, value } = JSON.parse(text) as { version: number; value: unknown };
  if (version > FORMAT_VERSION) {
    throw new Error(
      `stored format version ${version} is newer than supported version ${FORMAT_VERSION}`,
    );
  }
  return value;
}
