import { concatenateBytes } from './concatenate-bytes';

it('joins chunks in order', () => {
  expect([...concatenateBytes([Uint8Array.of(1, 2), Uint8Array.of(3)])]).toEqual([1, 2, 3]);
});
