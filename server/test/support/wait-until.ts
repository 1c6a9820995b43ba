import { vi } from 'vitest';

/** Returns the first truthy result of `getValue`. Unlike `expect.poll`, it works in `beforeAll`. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 20_000 });
}
