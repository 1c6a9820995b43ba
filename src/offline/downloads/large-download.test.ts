import { createHash, randomBytes } from 'node:crypto';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { FILE_ROUTE, flushTransfers, openTestDownloadQueue } from '@dev/testing/download-fixtures';

const FILE_BYTES = 500_000_000;
const INTERRUPTION_OFFSET = 300_000_000;
const MAX_CHUNK_BYTES = 4_194_304;

// The file repeats a block of prime length, so a chunk at a wrong offset changes the checksum.
const block = randomBytes(1_000_003);
const repeatedBlock = Buffer.concat(Array(6).fill(block));

function readRange(offset, length) {
  const startIndex = offset % block.length;
  return repeatedBlock.subarray(startIndex, startIndex + Math.min(length, FILE_BYTES - offset));
}

function calculateExpectedMd5() {
  const hash = createHash('md5');
  for (let offset = 0; offset < FILE_BYTES; offset += block.length) {
    hash.update(readRange(offset, block.length));
  }
  return hash.digest('hex');
}

const expectedMd5 = calculateExpectedMd5();

const stallResponse = () => new Promise(() => undefined);

/** Downloads up to 60%, where `createFaultyResponse` replaces the response of one chunk. */
async function downloadUntilInterruption(
  { api, queue, video, getTarget },
  createFaultyResponse = stallResponse,
) {
  const traffic = { sentBytes: 0, isInterrupted: false };
  api.interceptRequests(FILE_ROUTE, ({ headers }) => {
    const [firstByte, lastByte] = headers.range.match(/\d+/g).map(Number);
    const bytes = readRange(firstByte, lastByte - firstByte + 1);
    traffic.sentBytes += bytes.length;
    const hash = createHash('sha256').update(bytes).digest('base64');
    const init = { status: 206, headers: { 'Content-Digest': `sha-256=:${hash}:` } };
    if (traffic.isInterrupted || firstByte < INTERRUPTION_OFFSET) return new Response(bytes, init);
    traffic.isInterrupted = true;
    return createFaultyResponse(bytes, init);
  });
  await queue.enqueueDownloads(getTarget({ ...video, sizeBytes: FILE_BYTES, md5: expectedMd5 }));
  await flushTransfers();
  return traffic;
}

async function dropConnection(fixture) {
  fixture.api.closeConnections();
  return fixture;
}

async function restartApp(fixture) {
  await fixture.session.close();
  return openTestDownloadQueue(fixture);
}

it.each([
  ['a dropped connection', dropConnection],
  ['a restart', restartApp],
])(
  'finishes 500 MB after %s at 60%%, repeating at most one chunk',
  async (_name, interruptDownload) => {
    const fixture = await openTestDownloadQueue();
    const traffic = await downloadUntilInterruption(fixture);
    expect(await fixture.readSavedMd5(fixture.video)).toBeNull();

    const { readSavedMd5 } = await interruptDownload(fixture);
    await jest.runAllTimersAsync();

    expect(await readSavedMd5(fixture.video)).toBe(expectedMd5);
    expect(traffic.sentBytes - FILE_BYTES).toBe(MAX_CHUNK_BYTES);
  },
);

it('repeats only a corrupt chunk, without hashing the whole file', async () => {
  const fixture = await openTestDownloadQueue();
  const calculateMd5 = jest.spyOn(fixture.device.fileSystem, 'calculateMd5');
  const createCorruptResponse = (bytes, init) => new Response(Buffer.alloc(bytes.length), init);

  const traffic = await downloadUntilInterruption(fixture, createCorruptResponse);
  await jest.runAllTimersAsync();

  expect(calculateMd5).not.toHaveBeenCalled();
  expect(await fixture.readSavedMd5(fixture.video)).toBe(expectedMd5);
  expect(traffic.sentBytes - FILE_BYTES).toBe(MAX_CHUNK_BYTES);
});

it('retains at most 2 of the 75 chunks that it has written', async () => {
  const fixture = await openTestDownloadQueue();
  const { fileSystem } = fixture.device;
  const { appendBytes } = fileSystem;
  const chunkReferences = [];
  // A Jest spy would itself retain its arguments.
  fileSystem.appendBytes = (path, bytes) => {
    chunkReferences.push(new WeakRef(bytes.buffer));
    return appendBytes(path, bytes);
  };

  await downloadUntilInterruption(fixture);
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();

  expect(chunkReferences).toHaveLength(75);
  expect(chunkReferences.filter((reference) => reference.deref()).length).toBeLessThanOrEqual(2);
});
