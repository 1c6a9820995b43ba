import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Work that a test left in flight can still write, so the files stay until the suite ends.
const SUITE_DIRECTORY = path.join(tmpdir(), `croquis-test-${randomUUID()}`);
afterAll(() => rmSync(SUITE_DIRECTORY, { force: true, recursive: true }));

export function createTemporaryDirectory() {
  const directory = path.join(SUITE_DIRECTORY, randomUUID());
  mkdirSync(directory, { recursive: true });
  return directory;
}
