import { setImmediate } from 'node:timers/promises';
import { hash, verify } from '@node-rs/argon2';
import { expect, it, vi } from 'vitest';
import { hashPassword, verifyPassword } from './passwords.ts';

vi.mock('@node-rs/argon2', () => ({ hash: vi.fn(), verify: vi.fn() }));

it('runs one Argon2 operation at a time', async () => {
  const activeCounts = [];
  let activeCount = 0;
  async function recordActiveCount() {
    activeCounts.push(++activeCount);
    await setImmediate();
    activeCount--;
  }
  hash.mockImplementation(recordActiveCount);
  verify.mockImplementation(recordActiveCount);

  await Promise.all([
    hashPassword('password1'),
    verifyPassword('stored hash', 'password2'),
    verifyPassword(undefined, 'password3'),
  ]);

  expect(activeCounts).toEqual([1, 1, 1]);
});
