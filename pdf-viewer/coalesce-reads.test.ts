import { coalesceReads } from './coalesce-reads';

/** Each byte of the file is its offset modulo 256. */
function createReader() {
  const requestRange = jest.fn(
    async (start, end) => new Uint8Array(end - start).map((_, index) => start + index).buffer,
  );
  return { requests: requestRange.mock.calls, readRange: coalesceReads(requestRange) };
}

it('sends one request for nearby reads', async () => {
  const { requests, readRange } = createReader();

  await Promise.all([readRange(10, 12), readRange(50_000, 50_002)]);

  expect(requests).toEqual([[10, 50_002]]);
});

it('gives each read its own bytes, in any order', async () => {
  const { readRange } = createReader();

  const buffers = await Promise.all([10, 40, 20, 5].map((start) => readRange(start, start + 2)));

  expect(buffers.map((buffer) => new Uint8Array(buffer).join())).toEqual([
    '10,11',
    '40,41',
    '20,21',
    '5,6',
  ]);
});

it('skips the bytes between distant reads', async () => {
  const { requests, readRange } = createReader();

  await Promise.all([readRange(0, 2), readRange(500_000, 500_002)]);

  expect(requests).toEqual([
    [0, 2],
    [500_000, 500_002],
  ]);
});

it('starts another request after 2 MB', async () => {
  const { requests, readRange } = createReader();

  await Promise.all([readRange(0, 2_000_000), readRange(2_000_000, 2_200_000)]);

  expect(requests).toEqual([
    [0, 2_000_000],
    [2_000_000, 2_200_000],
  ]);
});

it('does not extend a request that was already sent', async () => {
  const { requests, readRange } = createReader();
  await readRange(0, 2);

  await readRange(2, 4);

  expect(requests).toEqual([
    [0, 2],
    [2, 4],
  ]);
});
