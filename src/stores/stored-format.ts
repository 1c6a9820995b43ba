import { VERSION_1_MIGRATIONS } from './migrations/version-1';

/** The version of every value that the app persists. A release that changes a shape raises it. */
const FORMAT_VERSION = 2;

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns the value in the current format. `location` is the storage key or file path of `text`. */
export function parseStoredValue(text: string, location: string): unknown {
  const { version, value } = JSON.parse(text) as { version: number; value: unknown };
  if (version > FORMAT_VERSION) {
    throw new Error(
      `stored format version ${version} is newer than supported version ${FORMAT_VERSION}`,
    );
  }
  const migrations = version === 1 ? VERSION_1_MIGRATIONS : [];
  return migrations.reduce((result, migrateValue) => migrateValue(result, location), value);
}
