import { expect, it, onTestFinished, vi } from 'vitest';
import { createLineSchema } from './line.schemas.ts';

it('refuses an oversized line without normalizing it', () => {
  const normalizeSpy = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalizeSpy.mockRestore());

  const { error } = createLineSchema({ max: 120 }).safeParse(`a${'\u0301\u0323'.repeat(5000)}`);

  expect(error.issues).toMatchObject([{ code: 'too_big' }]);
  expect(normalizeSpy).not.toHaveBeenCalled();
});
